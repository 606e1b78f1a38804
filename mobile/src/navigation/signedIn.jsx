// All that the navigator needs once someone is signed in. On the web it arrives with the second part.
import { useGlossaryRefresh } from '../api/translations';
import { WaitingWorkContext } from '../components/staff/WaitingWork';
import { InboxButton } from '../screens/inbox/InboxButton';
import { ForOwnStay } from '../screens/shell/ForOwnStay';
import { Notifications } from '../screens/shell/notifications/Notifications';
import { OnceResortIsKnown } from '../screens/shell/OnceResortIsKnown';
import { useKeptFocus } from '../screens/shell/useKeptFocus';
import { usePerson } from '../stores/session';
import { layerLayout } from './layers';

export { GuestTabs } from './GuestTabs';
export * from './routes';

const waitingWork = <InboxButton />;

/** Screens below may count on a person: they are gone in the render that signs one out. */
function SignedInScreen({ children }) {
  const person = usePerson();
  if (!person) return null;
  const screen = (
    <OnceResortIsKnown>
      <WaitingWorkContext value={waitingWork}>{children}</WaitingWorkContext>
    </OnceResortIsKnown>
  );
  return person.role === 'guest' ? <ForOwnStay id={person.id}>{screen}</ForOwnStay> : screen;
}

export const screenLayout = ({ children }) =>
  layerLayout({ children: <SignedInScreen>{children}</SignedInScreen> });

/** Mounted once, over whichever screen is open. */
export function Overlay() {
  useKeptFocus();
  useGlossaryRefresh();
  return <Notifications />;
}

// All that the navigator needs once someone is signed in. On the web it arrives with the second part.
import { useGlossaryRefresh } from '../api/translations';
import { SavedCopyContext } from '../components/Banners';
import { ForOwnStay } from '../screens/shell/ForOwnStay';
import { KeptRecord } from '../screens/shell/KeptRecord';
import { Notifications } from '../screens/shell/notifications/Notifications';
import { OnceResortIsKnown } from '../screens/shell/OnceResortIsKnown';
import { PrivacyCover } from '../screens/shell/PrivacyCover';
import { SavedCopy } from '../screens/shell/SavedCopy';
import { OwnLanguage } from '../screens/shell/OwnLanguage';
import { useKeptFocus } from '../screens/shell/useKeptFocus';
import { usePerson } from '../stores/session';

export { deliverToTag } from '../screens/orders/cart/deliverToTag';
export { GuestTabs } from './GuestTabs';
export * from './routes';

const savedCopy = <SavedCopy />;

/** Screens below may count on a person: they are gone in the render that signs one out. */
function SignedInScreen({ route, children }) {
  const person = usePerson();
  if (!person) return null;
  const screen = <OnceResortIsKnown>{children}</OnceResortIsKnown>;
  if (person.role !== 'guest') return screen;
  return (
    <ForOwnStay id={person.id}>
      <SavedCopyContext value={savedCopy}>
        <PrivacyCover route={route}>{screen}</PrivacyCover>
      </SavedCopyContext>
    </ForOwnStay>
  );
}

export const screenLayout = ({ route, children }) => (
  <SignedInScreen route={route}>{children}</SignedInScreen>
);

/** Mounted once, over whichever screen is open. */
export function Overlay() {
  const isGuest = usePerson()?.role === 'guest';
  useKeptFocus();
  useGlossaryRefresh();
  const person = usePerson();
  return (
    <>
      <Notifications />
      {isGuest && <OwnLanguage />}
      {person?.role === 'guest' && <KeptRecord key={person.id} />}
    </>
  );
}

import { Stack } from 'expo-router';
import { WaitingWorkContext } from '../../components/staff/WaitingWork';
import { usePerson } from '../../stores/session';
import { InboxButton } from '../inbox/InboxButton';
import { ForOwnStay } from './ForOwnStay';
import { layerLayout, layerPresentation } from './layers';
import { Notifications } from './notifications/Notifications';
import { OnceResortIsKnown } from './OnceResortIsKnown';
import { useKeptFocus } from './useKeptFocus';
import { useStackOptions } from './useStackOptions';

/** Screens below may count on a person: they are gone in the render that signs one out. */
export function SignedInLayout() {
  const stackOptions = useStackOptions();
  useKeptFocus();
  const person = usePerson();
  if (!person) return null;
  const screens = (
    <OnceResortIsKnown>
      <WaitingWorkContext value={<InboxButton />}>
        <Stack
          screenOptions={{ ...stackOptions, presentation: layerPresentation }}
          screenLayout={layerLayout}
        />
      </WaitingWorkContext>
      <Notifications />
    </OnceResortIsKnown>
  );
  return person.role === 'guest' ? <ForOwnStay id={person.id}>{screens}</ForOwnStay> : screens;
}

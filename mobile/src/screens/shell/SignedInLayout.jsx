import { Stack } from 'expo-router';
import { usePerson } from '../../stores/session';
import { layerLayout, layerPresentation } from './layers';
import { Notifications } from './notifications/Notifications';
import { OnceResortIsKnown } from './OnceResortIsKnown';
import { useKeptFocus } from './useKeptFocus';
import { useStackOptions } from './useStackOptions';

/** Screens below may count on a person: they are gone in the render that signs one out. */
export function SignedInLayout() {
  const stackOptions = useStackOptions();
  useKeptFocus();
  if (!usePerson()) return null;
  return (
    <OnceResortIsKnown>
      <Stack
        screenOptions={{ ...stackOptions, presentation: layerPresentation }}
        screenLayout={layerLayout}
      />
      <Notifications />
    </OnceResortIsKnown>
  );
}

import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

// A device with no haptic engine rejects, and the tap has still worked.
const ignore = () => {};

export const haptics = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  /** Long enough to feel in a pocket. */
  call: () => Vibration.vibrate(),
};

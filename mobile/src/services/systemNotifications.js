import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

const CHANNEL = 'updates';

export const systemNotifications = {
  async prepare(channelName) {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android asks for permission only once the app has a channel.
    await setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted && canAskAgain) await requestPermissionsAsync();
  },

  /** Resolves with false if the phone does not allow it. One with the same `id` is replaced. */
  async show({ id, title, body, path }) {
    if (!(await getPermissionsAsync()).granted) return false;
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { channelId: CHANNEL },
    });
    return true;
  },

  /** Calls `listener(path)`. Returns the function that stops listening. */
  onTap(listener) {
    const subscription = addNotificationResponseReceivedListener(({ notification }) =>
      listener(notification.request.content.data.path),
    );
    return () => subscription.remove();
  },

  clear: dismissAllNotificationsAsync,
};

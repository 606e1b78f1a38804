// expo-notifications cannot raise one in a browser, so there the app shows its own banner.
export const systemNotifications = {
  async prepare() {},
  show: async () => false,
  onTap: () => () => {},
  async clear() {},
};

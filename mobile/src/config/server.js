/** Expo writes EXPO_PUBLIC_API_URL into the bundle when the app is built. A release has no default. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000').replace(
  /\/$/,
  '',
);

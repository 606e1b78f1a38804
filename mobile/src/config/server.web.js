/** The server that serves the web app is its API. Only Expo's development server needs telling. */
export const serverUrl = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;

/** React Navigation reads a browser's address by itself. */
export const launchLink = undefined;

// A browser has no keychain. The server's content policy keeps other scripts away from this.
export const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, text) => localStorage.setItem(key, text),
  removeItem: async (key) => localStorage.removeItem(key),
};

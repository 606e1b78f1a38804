// A browser has no keychain. The server's content policy keeps other scripts away from this.
export const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, text) => localStorage.setItem(key, text),
  removeItem: async (key) => localStorage.removeItem(key),

  // Only this event is sure to follow the write; a message between tabs can overtake it.
  watch(key, listener) {
    window.addEventListener('storage', (event) => [key, null].includes(event.key) && listener());
    document.addEventListener('visibilitychange', listener);
  },
};

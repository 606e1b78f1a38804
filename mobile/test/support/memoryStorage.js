/** One app's or tab's view of `disk`, in the shape of services/storage. It hears of no other. */
export const memoryStorage = (disk = new Map()) => ({
  getItem: async (key) => disk.get(key) ?? null,
  update: async (key, change) => disk.set(key, change(disk.get(key) ?? null)),
  watch: () => () => {},
});

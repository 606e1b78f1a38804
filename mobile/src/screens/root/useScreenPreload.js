/** A phone's app has all its screens with it. */
export function useScreenPreload() {}

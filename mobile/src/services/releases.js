/** A phone's app is updated by its store, so it never has a release of its own to offer. */
export const watchReleases = () => () => {};

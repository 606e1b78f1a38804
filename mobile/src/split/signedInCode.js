import '../api/shell/sync';

/** A phone's app has all its code with it. */
export function prefetchSignedInCode() {}

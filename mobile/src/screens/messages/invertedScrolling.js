/** Props for an inverted list. A phone scrolls one the right way by itself. */
export const invertedScrolling = {};

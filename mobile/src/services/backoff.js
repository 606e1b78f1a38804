/** Doubles with each failure. The jitter keeps a resort's phones from all returning at once. */
export function backoffMs(failures, { firstMs, longestMs }) {
  const ceiling = Math.min(firstMs * 2 ** (failures - 1), longestMs);
  return ceiling * (0.5 + Math.random() / 2);
}

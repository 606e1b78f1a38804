/** An unsent order as the guest should see it: at the new prices, if it was refused for its total. */
export function unsentPayload({ payload, error }) {
  if (error?.error !== 'price_changed') return payload;

  // A refusal that 1.1.0 saved has only the total.
  const lines = payload.lines.map((line, index) => ({
    ...line,
    seenPriceIdr: line.unitPriceIdr,
    unitPriceIdr: error.unitPricesIdr?.[index] ?? line.unitPriceIdr,
  }));
  return { ...payload, lines, totalIdr: error.totalIdr };
}

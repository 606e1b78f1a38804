// Times of day are "HH:mm" on the resort's clock, which sort as text.

/** From `from` up to, but not including, `to`, across midnight if need be. */
const isWithin = (time, from, to) =>
  from <= to ? from <= time && time < to : from <= time || time < to;

export const isOpenAt = ({ open, close, breaks }, time) =>
  (open === close || isWithin(time, open, close)) &&
  !breaks.some(({ from, to }) => isWithin(time, from, to));

/**
 * `{isOpen, changesAt}`: the time for "Open until" or "Opens at". `changesAt` is null for an outlet
 * that is always open, or whose breaks fill its whole day.
 */
export function hoursAt(outlet, time) {
  const isOpen = isOpenAt(outlet, time);
  const changes = [
    outlet.open,
    outlet.close,
    ...outlet.breaks.flatMap(({ from, to }) => [from, to]),
  ]
    .filter((edge) => isOpenAt(outlet, edge) !== isOpen)
    .sort();
  return { isOpen, changesAt: changes.find((edge) => edge > time) ?? changes[0] ?? null };
}

// The resort keeps one fixed UTC offset, so its calendar is plain arithmetic and needs no zone
// database, which Hermes lacks. A `time` is milliseconds since the epoch.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (time) => new Date(time).toISOString();

/** The time at which the resort's clocks show `timeOfDay` ("18:30") on `date` ("2027-03-10"). */
export const resortMoment = (date, timeOfDay, utcOffset) =>
  Date.parse(`${date}T${timeOfDay}:00${utcOffset}`);

const onResortClock = (time, utcOffset) =>
  toInstant(time - resortMoment('1970-01-01', '00:00', utcOffset));

export const resortDate = (time, utcOffset) => onResortClock(time, utcOffset).slice(0, 10);

export const resortTimeOfDay = (time, utcOffset) => onResortClock(time, utcOffset).slice(11, 16);

export const shiftDate = (date, days) => toInstant(Date.parse(date) + days * DAY).slice(0, 10);

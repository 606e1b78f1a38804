import { formatIdr } from '@concierge/rules/money';
import { DAY, resortDate, resortTimeOfDay } from '@concierge/rules/resortTime';
import { format } from 'date-fns/format';
import { now } from '../services/clock';

const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

const timeOf = (instant) => new Date(instant).getTime();
const isDate = (value) => typeof value === 'string' && value.length === 10;

/** A date-fns locale made of a language's strings, so that it comes and goes with them. */
const localeOf = (t) => ({
  localize: {
    day: (day) => t('format.weekdays').split(' ')[day],
    month: (month, { width }) =>
      t(width === 'wide' ? 'format.months' : 'format.shortMonths').split(' ')[month],
  },
});

/** Formatters for instants and `YYYY-MM-DD` dates, in resort time whatever the device's zone. */
export function createFormat({ utcOffset, language, t }) {
  const dateOf = (value) => (isDate(value) ? value : resortDate(timeOf(value), utcOffset));
  // Noon on the device's own clock is that same calendar day in every zone.
  const calendar = (patternKey) => (value) =>
    format(new Date(`${dateOf(value)}T12:00:00`), t(patternKey), { locale: localeOf(t) });

  const day = calendar('format.day');
  const time = (instant) => resortTimeOfDay(timeOf(instant), utcOffset);

  function relativeDay(value) {
    const near = NEAR_DAYS[(Date.parse(dateOf(value)) - Date.parse(dateOf(now()))) / DAY];
    return near ? t(near) : day(value);
  }

  return {
    money: (amount) => formatIdr(amount, language),
    today: () => dateOf(now()),
    time,
    day,
    date: calendar('format.date'),
    month: calendar('format.month'),
    weekday: calendar('format.weekday'),
    dateTime: (instant) => t('format.dateTime', { day: day(instant), time: time(instant) }),
    relativeDay,
    relativeTime: (instant) => `${relativeDay(instant)} ${time(instant)}`,
    duration(totalMinutes) {
      if (totalMinutes < 120) return t('common.minutes', { minutes: totalMinutes });
      const hours = t('common.hours', { hours: Math.floor(totalMinutes / 60) });
      const minutes = totalMinutes % 60;
      return minutes ? `${hours} ${t('common.minutes', { minutes })}` : hours;
    },
  };
}

export const withQuantitiesUnbroken = (text) => text.replaceAll(' × ', '\u00A0×\u00A0');

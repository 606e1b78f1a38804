import { formatIdr } from '@concierge/rules/money';
import { DAY, resortDate, resortTimeOfDay } from '@concierge/rules/resortTime';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { now } from '../services/clock';

const LOCALES = { en: enUS, id };
const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

const timeOf = (instant) => new Date(instant).getTime();
const isDate = (value) => typeof value === 'string' && value.length === 10;

/** Formatters for instants and `YYYY-MM-DD` dates, in resort time whatever the device's zone. */
export function createFormat({ utcOffset, language, t }) {
  const dateOf = (value) => (isDate(value) ? value : resortDate(timeOf(value), utcOffset));
  // Noon on the device's own clock is that same calendar day in every zone.
  const calendar = (pattern) => (value) =>
    format(new Date(`${dateOf(value)}T12:00:00`), pattern, { locale: LOCALES[language] });

  const day = calendar('EEE d\u00A0MMM');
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
    date: calendar('d\u00A0MMM yyyy'),
    month: calendar('MMMM yyyy'),
    weekday: calendar('EEE'),
    dateTime: (instant) => `${day(instant)}, ${time(instant)}`,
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

import { resortDate } from '@concierge/rules/resortTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResort } from '../../api/resort';
import { ChipRow, Notice, SectionHeading } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { joined } from './words';

/**
 * A day, then one of its `times`: `{value, start, detail?}`. It opens on the day of `around`, or
 * else of the first time. Only a tap changes the day, and that clears the choice.
 */
export function TimePicker({ times, around, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { utcOffset } = useResort();
  // A mouse cannot swipe a row sideways, and the day that it opens on must be in sight.
  const wrapsDays = useLayout().isWide || Boolean(around);

  const dayOf = (start) => resortDate(Date.parse(start), utcOffset);
  const [day, setDay] = useState(() => {
    const start = times.find((time) => time.value === value)?.start ?? around ?? times[0]?.start;
    return start && dayOf(start);
  });
  const days = [...new Set(times.map(({ start }) => dayOf(start)))];
  const timesOfDay = times.filter(({ start }) => dayOf(start) === day);

  const whyNoTimes = () =>
    days.length === 0
      ? t('bookings.noTimesForChoice')
      : joined(day && t('bookings.dayIsFull', { day: format.day(day) }), t('bookings.chooseDay'));

  return (
    <>
      <SectionHeading title={t('bookings.when')} detail={t('bookings.islandTime')} />
      <ChipRow
        wrap={wrapsDays}
        options={days.map((each) => ({ value: each, label: format.relativeDay(each) }))}
        value={day}
        onChange={(each) => {
          setDay(each);
          if (each !== day) onChange(null);
        }}
      />
      {timesOfDay.length > 0 ? (
        <ChipRow
          wrap
          options={timesOfDay.map((time) => ({
            value: time.value,
            label: joined(format.time(time.start), time.detail),
          }))}
          value={value}
          onChange={onChange}
        />
      ) : (
        <Notice role="status" icon="information-outline" message={whyNoTimes()} />
      )}
    </>
  );
}

import { resortDate } from '@concierge/rules/resortTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResort } from '../../api/resort';
import { ChipRow, SectionHeading } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';

/** A day, then one of its `times`: `{value, start, detail?}`. Changing the day clears the choice. */
export function TimePicker({ times, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { utcOffset } = useResort();
  // A mouse cannot swipe a row sideways.
  const { isWide } = useLayout();
  const [chosenDay, setChosenDay] = useState(null);

  const dayOf = ({ start }) => resortDate(Date.parse(start), utcOffset);
  const days = [...new Set(times.map(dayOf))];
  const chosenTime = times.find((time) => time.value === value);
  const day = chosenTime ? dayOf(chosenTime) : (days.find((each) => each === chosenDay) ?? days[0]);

  return (
    <>
      <SectionHeading title={t('bookings.day')} />
      <ChipRow
        wrap={isWide}
        options={days.map((each) => ({ value: each, label: format.relativeDay(each) }))}
        value={day}
        onChange={(each) => {
          setChosenDay(each);
          if (each !== day) onChange(null);
        }}
      />
      <SectionHeading title={t('bookings.time')} detail={t('bookings.islandTime')} />
      <ChipRow
        wrap
        options={times
          .filter((time) => dayOf(time) === day)
          .map((time) => ({
            value: time.value,
            label: [format.time(time.start), time.detail].filter(Boolean).join(' · '),
          }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

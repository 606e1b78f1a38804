import { placesLeft } from '@concierge/rules/bookings';
import { useTranslation } from 'react-i18next';
import { ChipRow, Inline, Notice, SectionHeading, Stepper, Text } from '../../components';
import { TextField, useField } from '../../components/form';
import { TimePicker } from './TimePicker';

const GENDERS = ['', 'female', 'male'];
const FEW_PLACES = 3;

export function BookingChoices({ form: { control }, resource, slots, times }) {
  const { t } = useTranslation();
  const partySize = useField(control, 'partySize');
  const gender = useField(control, 'gender');
  const start = useField(control, 'start');
  const mostPlaces = Math.max(...slots.map(placesLeft));

  const toOption = (time) => {
    const left = Math.max(...time.slots.map(placesLeft));
    const isScarce = left <= FEW_PLACES && left < time.slots[0].capacity;
    return {
      value: time.start,
      start: time.start,
      detail: isScarce && t('bookings.left', { left }),
    };
  };

  return (
    <>
      {Math.max(mostPlaces, partySize.value) > 1 && (
        <Inline spread>
          <Text variant="strong">{t('bookings.partySize')}</Text>
          <Stepper
            label={t('bookings.partySize')}
            max={mostPlaces}
            value={partySize.value}
            onChange={partySize.onChange}
          />
        </Inline>
      )}
      {resource.type === 'treatment' && slots.some((slot) => slot.therapistGender) && (
        <>
          <SectionHeading title={t('bookings.therapist')} detail={t('bookings.optional')} />
          <ChipRow
            wrap
            options={GENDERS.map((value) => ({
              value,
              label: t(`bookings.gender.${value || 'any'}`),
            }))}
            value={gender.value}
            onChange={gender.onChange}
          />
        </>
      )}
      {times.length > 0 ? (
        <TimePicker times={times.map(toOption)} value={start.value} onChange={start.onChange} />
      ) : (
        <Notice icon="information-outline" message={t('bookings.noTimesForChoice')} />
      )}
      <TextField control={control} name="note" label={t('bookings.note')} multiline />
    </>
  );
}

import { GENDERS, placesLeft } from '@concierge/rules/bookings';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Inline, SectionHeading, Stepper, Text } from '../../components';
import { TextField, useField } from '../../components/form';
import { useGuest } from '../../stores/guest';
import { givenName } from '../../utils/givenName';
import { TimePicker } from './TimePicker';

const FEW_PLACES = 3;

function WhoIsGoing({ control, goingIds, mostPlaces }) {
  const { t } = useTranslation();
  const { party } = useGuest();
  const chosen = useField(control, 'attendeeIds');
  const others = useField(control, 'others');

  const toggle = (id) =>
    chosen.onChange(
      goingIds.includes(id) ? goingIds.filter((each) => each !== id) : [...goingIds, id],
    );
  const isShared = (name) => party.filter((each) => givenName(each.name) === name).length > 1;

  return (
    <>
      {party.length > 1 && (
        <>
          <SectionHeading title={t('bookings.who')} />
          <ChipRow wrap>
            {party.map(({ id, name }) => (
              <Chip
                key={id}
                label={isShared(givenName(name)) ? name : givenName(name)}
                selected={goingIds.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </ChipRow>
        </>
      )}
      {(mostPlaces > 1 || others.value > 0) && (
        <Inline spread>
          <Text variant="strong">{t('bookings.others')}</Text>
          <Stepper
            label={t('bookings.others')}
            min={0}
            max={mostPlaces - goingIds.length}
            value={others.value}
            onChange={others.onChange}
          />
        </Inline>
      )}
    </>
  );
}

export function BookingChoices({ control, resource, slots, times, goingIds, around, onTime }) {
  const { t } = useTranslation();
  const gender = useField(control, 'gender');
  const start = useField(control, 'start');

  const toOption = (time) => {
    const offered = time.ways.flat();
    const left = Math.max(...offered.map(placesLeft));
    const isScarce = left <= FEW_PLACES && left < offered[0].capacity;
    return {
      value: time.start,
      start: time.start,
      detail: isScarce && t('bookings.left', { left }),
    };
  };

  return (
    <>
      <WhoIsGoing
        control={control}
        goingIds={goingIds}
        mostPlaces={Math.max(...slots.map(placesLeft))}
      />
      {resource.type === 'treatment' &&
        (gender.value || slots.some((slot) => slot.therapistGender)) && (
          <>
            <SectionHeading title={t('bookings.therapist')} />
            <ChipRow
              wrap
              options={['', ...GENDERS].map((value) => ({
                value,
                label: t(`bookings.gender.${value || 'any'}`),
              }))}
              value={gender.value}
              onChange={gender.onChange}
            />
          </>
        )}
      <TimePicker
        times={times.map(toOption)}
        around={around}
        value={start.value}
        onChange={(value) => {
          start.onChange(value);
          onTime();
        }}
      />
      <TextField control={control} name="note" label={t('bookings.note')} multiline />
    </>
  );
}

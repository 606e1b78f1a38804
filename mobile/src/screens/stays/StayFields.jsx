import { isLive, nightsAhead, shareANight } from '@concierge/rules/guests/stay';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStays, useVillaChoices } from '../../api/stays';
import { QueryState } from '../../components';
import { SelectField, TextField } from '../../components/form';
import { DateField } from '../../components/form/DateField';
import { useFormat } from '../../hooks/useFormat';
import { datesOf } from './stayViews';

/** The resort's villas, each saying who has it on the nights that the form asks for. */
function VillaField({ control, stayId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [checkIn, checkOut, villaId] = useWatch({
    control,
    name: ['checkIn', 'checkOut', 'villaId'],
  });
  const nights = nightsAhead({ checkIn, checkOut }, format.today());
  const inTheWay = (useStays().data ?? []).filter(
    (stay) => stay.id !== stayId && isLive(stay) && shareANight(stay, nights),
  );

  function takenBy(id) {
    const stay = inTheWay.find((each) => each.villaId === id);
    return stay && t('stays.form.takenBy', { name: stay.lastName, dates: datesOf(stay, format) });
  }

  return (
    <QueryState query={useVillaChoices()}>
      {(villas) => (
        <SelectField
          control={control}
          name="villaId"
          label={t('stays.form.villa')}
          hint={villas.length === 0 ? t('stays.form.noVillas') : takenBy(villaId)}
          options={villas.map(({ id, number }) => ({
            value: id,
            label: t('common.villa', { number }),
            hint: takenBy(id),
          }))}
        />
      )}
    </QueryState>
  );
}

export function WhenAndWhereFields({ control, stayId }) {
  const { t } = useTranslation();
  return (
    <>
      <DateField control={control} name="checkIn" label={t('stays.form.checkIn')} />
      <DateField control={control} name="checkOut" label={t('stays.form.checkOut')} />
      <VillaField control={control} stayId={stayId} />
    </>
  );
}

export function NameField(props) {
  return <TextField autoCapitalize="words" autoComplete="off" autoCorrect={false} {...props} />;
}

export function LastNameField(props) {
  const { t } = useTranslation();
  return (
    <NameField
      name="lastName"
      label={t('signIn.guest.lastName')}
      hint={t('stays.form.lastNameHint')}
      {...props}
    />
  );
}

export function ReferenceField({ control }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="reference"
      label={t('stays.form.reference')}
      hint={t('stays.form.referenceHint')}
      autoCorrect={false}
    />
  );
}

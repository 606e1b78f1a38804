import { COMMON_OTHER_ALLERGIES } from '@concierge/rules/dietary/otherAllergies';
import { union, without } from '@concierge/rules/dietary/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { TextField } from '../form/TextField';
import { useField } from '../form/useField';
import { Stack } from '../Layout';
import { otherFoodName } from './words';

/** Allergies outside the fourteen. Until more are asked for, it shows only those `saved`. */
export function OtherAllergiesField({ control, saved }) {
  const { t } = useTranslation();
  const { value: chosen = [], onChange } = useField(control, 'otherAllergies');
  const [isOpen, setOpen] = useState(false);
  const offered = union(saved, isOpen ? COMMON_OTHER_ALLERGIES : []);

  const chip = (entry) => {
    const selected = chosen.includes(entry);
    return (
      <Chip
        key={entry}
        label={otherFoodName(t, entry)}
        selected={selected}
        onPress={() => onChange(selected ? without(chosen, [entry]) : [...chosen, entry].sort())}
      />
    );
  };

  return (
    <Stack role="group" aria-label={t('dietary.other.title')}>
      {offered.length > 0 && <ChipRow wrap>{offered.map(chip)}</ChipRow>}
      {isOpen ? (
        <TextField
          control={control}
          name="typedAllergies"
          label={t('dietary.other.typed')}
          hint={t('dietary.other.typedHint')}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t('dietary.other.add')}
          onPress={() => setOpen(true)}
        />
      )}
    </Stack>
  );
}

import { toOtherAllergy } from '@concierge/rules/dietary/otherAllergies';
import { MOST_OTHER_ALLERGIES } from '@concierge/rules/dietary/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Input } from '../../../components';
import { otherFoodName } from '../../../components/dietary/words';
import { useField } from '../../../components/form';

const entriesIn = (text) => [
  ...new Set(
    text
      .split(/[,;\n]/)
      .map(toOtherAllergy)
      .filter(Boolean),
  ),
];

/** What a dish has outside the fourteen allergens, typed as a list. */
export function OtherIngredientsField({ control, name }) {
  const { t } = useTranslation();
  const { value = [], onChange, onBlur, ref, error } = useField(control, name);
  const [typed, setTyped] = useState('');
  const isAsTyped = entriesIn(typed).join() === value.join();

  function type(text) {
    setTyped(text);
    onChange(entriesIn(text));
  }

  return (
    <Input
      ref={ref}
      multiline
      label={t('catalogue.fields.otherIngredients')}
      hint={t('catalogue.fields.otherIngredientsHint')}
      value={isAsTyped ? typed : value.map((entry) => otherFoodName(t, entry)).join(', ')}
      onChangeText={type}
      onBlur={onBlur}
      error={error && t('catalogue.faults.otherIngredients', { most: MOST_OTHER_ALLERGIES })}
    />
  );
}

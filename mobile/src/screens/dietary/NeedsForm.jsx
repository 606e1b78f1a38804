import { editOf, formValuesOf } from '@concierge/rules/dietary/edits';
import { needsFormSchema } from '@concierge/rules/dietary/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsField, OtherAllergiesField } from '../../components/dietary';
import { TextField, useLeaveGuard, useZodForm } from '../../components/form';
import { now } from '../../services/clock';

/**
 * The form follows the live record until it is touched. From then on it keeps the record that the
 * editor saw, so that saving never removes what someone else added meanwhile.
 */
export function useNeedsForm(person) {
  const [seen, setSeen] = useState(person);
  const form = useZodForm(needsFormSchema(seen.dietaryNote), undefined, {
    values: formValuesOf(seen),
  });
  const { isDirty } = form.formState;
  const markSaved = useLeaveGuard(isDirty);
  if (!isDirty && seen !== person) setSeen(person);

  const { dietaryUpdatedAt } = person;
  const onEdit = (save) =>
    form.handleSubmit((values) => save(editOf({ ...seen, dietaryUpdatedAt }, values, now())));
  return { form, isDirty, onEdit, markSaved };
}

export function NeedsFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <NeedsField control={form.control} name="dietary">
        <OtherAllergiesField
          control={form.control}
          saved={form.formState.defaultValues?.otherAllergies ?? []}
        />
      </NeedsField>
      <TextField
        multiline
        control={form.control}
        name="dietaryNote"
        label={t('dietary.note')}
        hint={t('dietary.noteHint')}
      />
    </>
  );
}

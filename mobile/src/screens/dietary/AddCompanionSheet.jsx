import { companionSchema } from '@concierge/rules/dietarySchemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddCompanion } from '../../api/dietary';
import { Button, Sheet, Text } from '../../components';
import {
  FormError,
  showServerError,
  TextField,
  ToggleField,
  useZodForm,
} from '../../components/form';
import { newId } from '../../services/ids';

export function AddCompanionSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(companionSchema, { name: '', isChild: true });
  const add = useAddCompanion();
  // Kept across retries, so that a lost reply never adds the same person twice.
  const [clientId] = useState(newId);

  const submit = form.handleSubmit(async (companion) => {
    try {
      const { id } = await add.mutateAsync({ ...companion, clientId });
      onClose();
      router.push(`/dietary/${id}`);
    } catch (error) {
      showServerError(form, error);
    }
  });

  return (
    <Sheet
      visible
      title={t('dietary.companion.add')}
      onClose={onClose}
      footer={
        <Button label={t('dietary.companion.save')} loading={add.isPending} onPress={submit} />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('dietary.companion.name')}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <ToggleField control={form.control} name="isChild" label={t('dietary.companion.child')} />
      <Text variant="small">{t('dietary.companion.hint')}</Text>
      <FormError form={form} />
    </Sheet>
  );
}

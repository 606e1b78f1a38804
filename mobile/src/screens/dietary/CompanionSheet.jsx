import { companionSchema } from '@concierge/rules/dietary/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParty, useSaveCompanion } from '../../api/dietary/guest';
import { Button, Notice, Sheet, Text } from '../../components';
import {
  FormError,
  showServerError,
  TextField,
  ToggleField,
  useZodForm,
} from '../../components/form';
import { router } from '../../navigation';
import { newId } from '../../services/ids';

const NEW_COMPANION = { name: '', isChild: true };

/** Adds someone to the stay, or corrects the `companion` given. */
export function CompanionSheet({ companion: { id, name, isChild } = NEW_COMPANION, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(companionSchema, { name, isChild });
  const save = useSaveCompanion(id);
  const twin = useParty().find((person) => person.id === save.error?.guestId);
  // Kept across retries, so that a lost reply never adds the same person twice.
  const [clientId] = useState(newId);

  const openNeeds = (person) => {
    onClose();
    if (person.id !== id) router.push(`/dietary/${person.id}`);
  };
  const submit = form.handleSubmit(async (values) => {
    try {
      openNeeds(await save.mutateAsync({ ...values, clientId }));
    } catch (error) {
      if (!error.guestId) showServerError(form, error);
    }
  });

  return (
    <Sheet
      visible
      title={t(id ? 'dietary.companion.rename' : 'dietary.companion.add')}
      onClose={onClose}
      footer={
        <Button
          label={t(id ? 'common.save' : 'dietary.companion.save')}
          loading={save.isPending}
          onPress={submit}
        />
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
      {twin && (
        <Notice
          role="alert"
          tone="warning"
          icon="account-check-outline"
          title={t('dietary.companion.twin', { name: twin.name })}
          message={t('dietary.companion.twinHint')}
          action={{ label: t('dietary.companion.openTwin'), onPress: () => openNeeds(twin) }}
        />
      )}
      <ToggleField control={form.control} name="isChild" label={t('dietary.companion.child')} />
      <Text variant="small">{t('dietary.companion.hint')}</Text>
      <FormError form={form} />
    </Sheet>
  );
}

import { unlockSchema } from '@concierge/rules/signIn';
import { useTranslation } from 'react-i18next';
import { unlockSignIn } from '../../api/stays';
import { Button, Sheet, Text, toast } from '../../components';
import { FormError, showServerError, TextField, useZodForm } from '../../components/form';

export function UnlockSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(unlockSchema, { who: '' });

  const submit = form.handleSubmit(async ({ who }) => {
    try {
      await unlockSignIn(who);
      onClose();
      toast(t('stays.desk.unlock.done'));
    } catch (error) {
      showServerError(form, error);
    }
  });

  return (
    <Sheet visible title={t('stays.desk.unlock.title')} onClose={onClose}>
      <Text color="muted">{t('stays.desk.unlock.message')}</Text>
      <TextField
        control={form.control}
        name="who"
        label={t('stays.desk.unlock.who')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button
        label={t('stays.desk.unlock.submit')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}

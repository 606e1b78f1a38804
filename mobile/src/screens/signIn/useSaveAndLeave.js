import { goBack, toast } from '../../components';
import { showServerError, useLeaveGuard } from '../../components/form';
import { i18n } from '../../locales';

/**
 * The props of a form's save button. `save(values, changed)` is also given just the fields that were
 * edited, so that it need not undo what someone else changed meanwhile. It resolves with null to
 * say that the person thought better of it.
 */
export function useSaveAndLeave(form, { save, leave = () => goBack(), onError = showServerError }) {
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);

  const onPress = form.handleSubmit(async (values) => {
    const changed = Object.entries(values).filter(([name]) => dirtyFields[name]);
    try {
      const saved = await save(values, Object.fromEntries(changed));
      if (saved === null) return;
      allowLeaving();
      toast(i18n.t('common.saved'));
      leave(saved);
    } catch (error) {
      onError(form, error);
    }
  });

  return { label: i18n.t('common.save'), loading: isSubmitting, onPress };
}

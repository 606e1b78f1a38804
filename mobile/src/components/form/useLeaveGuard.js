import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { answerQuestion, confirm } from '../../stores/feedback';

/** Asks before leaving a screen with unsaved text. Call the result once it is saved, then leave. */
export function useLeaveGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  const isAsking = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.discard'),
      cancelLabel: t('common.leave.keep'),
      destructive: true,
    };
    isAsking.current = !saved.current;
    const mayLeave = saved.current || (await confirm(question));
    isAsking.current = false;
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    // Back was pressed while the save was on its way.
    if (isAsking.current) answerQuestion(false);
  };
}

import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';

/** Warns staff before they write to a guest whose app no longer receives anything. */
export function CannotReadNotice({ thread }) {
  const { t } = useTranslation();
  if (thread?.canGuestRead !== false) return null;
  return <Notice tone="warning" icon="cellphone-off" message={t('stays.cannotRead')} />;
}

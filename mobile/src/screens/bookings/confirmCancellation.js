import { confirm } from '../../components';
import { i18n } from '../../locales';

export const confirmCancellation = ({ resourceName }, message) =>
  confirm({
    title: i18n.t('bookings.cancel.question', { name: resourceName }),
    message,
    confirmLabel: i18n.t('bookings.cancel.yes'),
    cancelLabel: i18n.t('bookings.cancel.no'),
    destructive: true,
  });

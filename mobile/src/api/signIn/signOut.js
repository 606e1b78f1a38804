import { i18n } from '../../locales';
import { confirm } from '../../stores/feedback';
import { outbox } from '../../stores/outbox';
import { currentToken, endSession } from '../../stores/session';
import { revoke } from './revoke';

export async function signOut() {
  const count = outbox.unsentCount();
  if (count > 0) {
    const discard = await confirm({
      title: i18n.t('common.signOut.unsentTitle', { count }),
      message: i18n.t('common.signOut.unsentMessage'),
      confirmLabel: i18n.t('common.signOut.anyway'),
      cancelLabel: i18n.t('common.signOut.stay'),
      destructive: true,
    });
    if (!discard) return;
  }

  const token = currentToken();
  await endSession({ wipe: true });
  await revoke(token);
}

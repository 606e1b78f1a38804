import { i18n } from '../../locales';
import { confirm } from '../../stores/feedback';
import { outbox } from '../../stores/outbox';
import { currentToken, endSession } from '../../stores/session';
import { api } from '../client';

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

  const headers = { Authorization: `Bearer ${currentToken()}` };
  await endSession({ wipe: true });
  // Offline the server is not told, but this device held the only copy of the token.
  await api.delete('/auth/session', { headers }).catch(() => {});
}

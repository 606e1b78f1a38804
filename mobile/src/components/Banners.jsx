import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../api/signIn/signOut';
import { useOnline } from '../stores/connection';
import { useInstallRelease } from '../stores/feedback';
import { useOutboxSaveFailed } from '../stores/outbox';
import { useStayEnded } from '../stores/session';
import { Button } from './Button';
import { Stack } from './Layout';
import { Notice } from './Notice';

/** What the shell says of a guest's saved record, while that is all that they can see. */
export const SavedCopyContext = createContext(null);

/** What is true of the whole app just now, shown under every screen's header. */
export function Banners({ style }) {
  const { t } = useTranslation();
  const stayEnded = useStayEnded();
  const offline = !useOnline() && !stayEnded;
  const saveFailed = useOutboxSaveFailed();
  const installRelease = useInstallRelease();
  const savedCopy = useContext(SavedCopyContext);
  if (!stayEnded && !offline && !saveFailed && !installRelease) return null;

  return (
    <Stack gap="sm" role="status" style={style}>
      {stayEnded && (
        <Notice
          icon="hand-wave-outline"
          title={t('common.stayEnded.title')}
          action={{ label: t('common.stayEnded.newStay'), variant: 'link', onPress: signOut }}
        >
          {savedCopy}
        </Notice>
      )}
      {offline && (
        <Notice tone="warning" icon="wifi-off" message={t('common.offline.banner')}>
          {savedCopy}
        </Notice>
      )}
      {saveFailed && <Notice tone="danger" icon="alert-outline" message={t('common.saveFailed')} />}
      {installRelease && (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('common.newRelease')}
          onPress={installRelease}
        />
      )}
    </Stack>
  );
}

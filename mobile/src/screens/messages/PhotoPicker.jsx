import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  Inline,
  Picture,
  Row,
  RowGroup,
  Sheet,
  Text,
  toastError,
} from '../../components';
import { pickPhoto } from '../../services/photos';

/** `children({ open, busy })` draws the button that opens it. */
export function PhotoPicker({ onPick, children }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [busy, setBusy] = useState(false);

  async function pick(options) {
    setAsking(false);
    setBusy(true);
    const photo = await pickPhoto(options).catch(toastError);
    setBusy(false);
    if (photo) onPick(photo);
  }

  return (
    <>
      {children({ open: () => setAsking(true), busy })}
      <Sheet visible={asking} onClose={() => setAsking(false)} title={t('messages.photo.add')}>
        <RowGroup>
          <Row
            icon="camera-outline"
            title={t('messages.photo.take')}
            onPress={() => pick({ camera: true })}
          />
          <Row icon="image-outline" title={t('messages.photo.choose')} onPress={() => pick()} />
        </RowGroup>
      </Sheet>
    </>
  );
}

export function AttachedPhoto({ photo, onRemove }) {
  const { t } = useTranslation();
  return (
    <Inline gap="md">
      <Picture uri={photo.uri} size={64} />
      <Inline grow>
        <Text variant="small">{t('messages.photo.attached')}</Text>
      </Inline>
      <IconButton icon="close" label={t('messages.photo.remove')} onPress={onRemove} />
    </Inline>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Inline, Picture, Row, RowGroup, Sheet, Text } from '../../components';
import { pickPhoto } from '../../services/photos';

/** `children(open)` draws the button that opens it. `onPick` gets the promise of a photo. */
export function PhotoPicker({ onPick, children }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function pick(options) {
    setAsking(false);
    onPick(pickPhoto(options));
  }

  return (
    <>
      {children(() => setAsking(true))}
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

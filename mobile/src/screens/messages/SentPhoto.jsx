import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture, Sheet, Touchable } from '../../components';
import { keptPhotoUri } from '../../services/photoFiles';
import { colors, radii } from '../../theme';

/** A thumbnail that opens the whole photo. */
export function SentPhoto({ photoId }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const caption = t('messages.photo.caption');

  return (
    <>
      <Touchable aria-label={t('messages.photo.view')} onPress={() => setOpen(true)}>
        <Picture secured photoId={photoId} label={caption} style={styles.thumbnail} />
      </Touchable>
      {open && (
        <Sheet visible onClose={() => setOpen(false)} title={caption}>
          <Picture secured photoId={photoId} label={caption} fit="contain" style={styles.whole} />
        </Sheet>
      )}
    </>
  );
}

export function QueuedPhoto({ entryId }) {
  const { t } = useTranslation();
  const [uri, setUri] = useState(null);
  useEffect(() => void keptPhotoUri(entryId).then(setUri), [entryId]);
  return <Picture uri={uri} label={t('messages.photo.caption')} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 200, maxWidth: '100%', height: 150, borderRadius: radii.md },
  whole: { width: '100%', aspectRatio: 0.85, backgroundColor: colors.navyDeep },
});

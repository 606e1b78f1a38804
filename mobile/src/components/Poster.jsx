import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { washes } from '../theme/pictures';
import { gradient } from './gradient';
import { Picture } from './Picture';

/**
 * White words at the foot of a photograph, or of plain navy if there is none. The scrim grows with
 * the words, and fades out over up to `fade` points above them. `top` is drawn on the bare picture.
 */
export function Poster({ photoId, width, fade = 48, top, style, wordsStyle, children }) {
  return (
    <View style={[styles.poster, style]}>
      {photoId ? <Picture photoId={photoId} width={width} icon={null} style={styles.fill} /> : null}
      {top}
      <View style={styles.space} />
      {photoId ? <View style={[styles.fade, { maxHeight: fade }]} /> : null}
      <View style={photoId ? styles.scrim : null}>
        <View style={[styles.words, wordsStyle]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.navy,
    ...gradient(washes.noPicture),
  },
  fill: {
    ...StyleSheet.absoluteFill,
    borderRadius: 0,
    backgroundColor: colors.clear,
  },
  space: { flexGrow: 1 },
  fade: { flexGrow: 100, minHeight: spacing.xxl, ...gradient(washes.aboveWords) },
  scrim: gradient(washes.underWords),
  words: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

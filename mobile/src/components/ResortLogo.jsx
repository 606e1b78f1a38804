import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../theme';
import { Picture } from './Picture';

/** On white, since a logo is drawn for paper and would be lost on a photograph. */
export function ResortLogo({ logoPhotoId, size }) {
  if (!logoPhotoId) return null;
  const padding = Math.round(size / 10);
  return (
    <View style={[styles.plate, { padding }]}>
      <Picture
        photoId={logoPhotoId}
        size={size - 2 * padding}
        fit="contain"
        icon="island"
        style={styles.logo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: radii.md, backgroundColor: colors.surface, ...shadows.card },
  logo: { borderRadius: 0, backgroundColor: colors.clear },
});

import { BLUR_WIDTH, pictureWidthFor } from '@concierge/rules/photos';
import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useOnline } from '../stores/connection';
import { currentToken } from '../stores/session';
import { colors, radii } from '../theme';
import { photoAddress } from '../utils/photoAddress';
import { Icon } from './Icon';
import { PictureImage } from './PictureImage';

// In a photograph the eye gains little beyond this, and a weak signal loses much.
const MOST_PIXELS_A_POINT = 2;
// A square is cut from the middle of a wider picture.
const WIDER_THAN_SQUARE = 1.5;

/** `size` makes it a square. With any other shape, `width` is the points that it must fill. */
export function Picture({
  photoId,
  uri,
  secured,
  size,
  width = size && size * WIDER_THAN_SQUARE,
  fit = 'cover',
  icon = 'image-outline',
  label = '',
  style,
}) {
  const pixels = width && pictureWidthFor(width * Math.min(PixelRatio.get(), MOST_PIXELS_A_POINT));
  const address = uri ?? (photoId && photoAddress(photoId, pixels));
  // A picture that failed offline gets another try when the connection returns.
  const attempt = `${address} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState(null);

  return (
    <View style={[styles.frame, size && { width: size, height: size }, style]}>
      {address && attempt !== failedAttempt ? (
        <PictureImage
          uri={address}
          blurUri={photoId && width && !size ? photoAddress(photoId, BLUR_WIDTH) : undefined}
          token={secured && !uri ? currentToken() : null}
          fit={fit}
          label={label}
          onError={() => setFailedAttempt(attempt)}
        />
      ) : (
        icon && <Icon name={icon} size={size ? Math.round(size * 0.42) : 40} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.tint,
  },
});

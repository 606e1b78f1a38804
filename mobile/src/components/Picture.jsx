import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../config/server';
import { useOnline } from '../stores/connection';
import { currentToken } from '../stores/session';
import { colors, radii } from '../theme';
import { Icon } from './Icon';
import { PictureImage } from './PictureImage';

export function Picture({
  photoId,
  uri,
  secured,
  size,
  fit = 'cover',
  icon = 'image-outline',
  label = '',
  style,
}) {
  const address = uri ?? (photoId && `${serverUrl}/photos/${photoId}`);
  // A picture that failed offline gets another try when the connection returns.
  const attempt = `${address} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState(null);

  return (
    <View style={[styles.frame, size && { width: size, height: size }, style]}>
      {address && attempt !== failedAttempt ? (
        <PictureImage
          uri={address}
          token={secured && !uri ? currentToken() : null}
          fit={fit}
          label={label}
          onError={() => setFailedAttempt(attempt)}
        />
      ) : (
        <Icon name={icon} size={size ? Math.round(size * 0.42) : 40} color="orangeText" />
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
    backgroundColor: colors.orangeTint,
  },
});

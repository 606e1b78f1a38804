import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../config/server';
import { currentToken } from '../stores/session';
import { colors, radii } from '../theme';
import { Icon } from './Icon';

function photoSource(photoId, secured) {
  const uri = `${serverUrl}/photos/${photoId}`;
  return secured ? { uri, headers: { Authorization: `Bearer ${currentToken()}` } } : { uri };
}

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
  const key = uri ?? photoId;
  const [failedKey, setFailedKey] = useState(null);

  return (
    <View style={[styles.frame, size && { width: size, height: size }, style]}>
      {key && key !== failedKey ? (
        <Image
          source={uri ? { uri } : photoSource(photoId, secured)}
          recyclingKey={key}
          contentFit={fit}
          // A guest's own photo must not outlive their session on the phone's disk.
          cachePolicy={secured ? 'memory' : 'disk'}
          accessibilityLabel={label}
          onError={() => setFailedKey(key)}
          style={StyleSheet.absoluteFill}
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

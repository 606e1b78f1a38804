import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export function PictureImage({ uri, blurUri, token, fit, label, onError }) {
  return (
    <Image
      source={token ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri }}
      placeholder={blurUri && { uri: blurUri }}
      placeholderContentFit={fit}
      recyclingKey={uri}
      contentFit={fit}
      // A guest's own photo must not outlive their session on the phone's disk.
      cachePolicy={token ? 'memory' : 'disk'}
      accessibilityLabel={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

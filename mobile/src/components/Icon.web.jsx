import fontFile from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { inks } from '../theme/paint';

const FAMILY = 'Icons';
const RETRY_AFTER_MS = 3_000;

// The library's own component throws when the font's download fails, and never asks for it again.
function loadFont() {
  const font = new FontFace(FAMILY, `url(${fontFile})`, { display: 'block' });
  document.fonts.add(font);
  font.loaded.catch(() =>
    setTimeout(() => {
      document.fonts.delete(font);
      loadFont();
    }, RETRY_AFTER_MS),
  );
}

loadFont();

export const Icon = memo(function Icon({ name, size = 22, color = 'navy', style }) {
  return (
    <Text aria-hidden style={[styles.icon, { fontSize: size }, inks[color], style]}>
      {glyphs[name] && String.fromCodePoint(glyphs[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  icon: { width: '1em', height: '1em', lineHeight: '1em', fontFamily: FAMILY, userSelect: 'none' },
});

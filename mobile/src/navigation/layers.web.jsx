import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

// Under any other presentation a covered screen has no size, and a long list on it then draws
// hundreds of rows in trying to fill itself.
export const layerPresentation = 'transparentModal';

/** A covered screen stays in the page, where it must be out of the keyboard's reach. */
function Layer({ children }) {
  return <View style={[styles.layer, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const layerLayout = ({ children }) => <Layer>{children}</Layer>;

const styles = StyleSheet.create({
  layer: { flex: 1 },
  covered: { visibility: 'hidden' },
});

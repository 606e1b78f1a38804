import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../theme';
import { Icon } from './Icon';

export function IconPlate({ icon, size = sizes.touch }) {
  return (
    <View style={[styles.plate, { width: size, height: size, borderRadius: size / 3 }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
});

import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

export function useLayout() {
  const { width } = useWindowDimensions();
  return { width, isWide: width >= sizes.wide };
}

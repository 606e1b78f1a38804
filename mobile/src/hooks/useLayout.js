import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** `isCramped`: a small phone, or a larger one whose text is enlarged. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    width,
    columnWidth: Math.min(width, sizes.column),
    isWide: width >= sizes.wide,
    isCramped: width / fontScale < sizes.cramped,
  };
}

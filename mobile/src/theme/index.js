import { GROUND, NAVY } from '@concierge/rules/brand';
import { Platform } from 'react-native';

export const colors = {
  navy: NAVY,
  navyDeep: '#0F2A4F',
  navyRaised: '#33527D',
  tint: '#EAF1FB',
  orange: '#F28C28',
  orangeText: '#9A4E06',
  orangeTint: '#FFF0DD',
  gold: '#FFC27D',
  ground: GROUND,
  surface: '#FFFFFF',
  ink: '#1E293B',
  muted: '#566579',
  line: '#D9E2EC',
  outline: '#7F8DA0',
  onNavy: '#FFFFFF',
  onNavyMuted: '#D7E3F3',
  red: '#A03333',
  redTint: '#FDECEC',
  amber: '#7A6118',
  amberTint: '#FFF8E5',
  green: '#146948',
  greenBright: '#1F9D68',
  greenTint: '#E7F7EF',
  scrim: 'rgba(15, 42, 79, 0.55)',
  clear: 'transparent',
};

/** What a badge or notice means. `text` and `ground` are keys of `colors`. */
export const tones = {
  neutral: { text: 'muted', ground: 'ground' },
  info: { text: 'navy', ground: 'tint' },
  success: { text: 'green', ground: 'greenTint' },
  warning: { text: 'amber', ground: 'amberTint' },
  danger: { text: 'red', ground: 'redTint' },
  alert: { text: 'onNavy', ground: 'red' },
};

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 10, md: 14, lg: 18, card: 22, sheet: 28, pill: 999 };

export const sizes = {
  touch: 44,
  button: 54,
  column: 480,
  staffColumn: 760,
  cramped: 360,
  wide: 720,
};

export const fonts = { medium: 'PlusJakartaSans-Medium', bold: 'PlusJakartaSans-Bold' };

// public/index.html names these by language. The weight is for letters that fall to another font.
const WEB_FONTS = {
  [fonts.medium]: { fontFamily: 'var(--font-medium)', fontWeight: '400' },
  [fonts.bold]: { fontFamily: 'var(--font-bold)', fontWeight: '700' },
};

const face = (font, fontSize, lineHeight) => ({
  ...(Platform.OS === 'web' ? WEB_FONTS[font] : { fontFamily: font }),
  fontSize,
  lineHeight,
});

export const type = {
  title: face(fonts.bold, 28, 35),
  section: face(fonts.bold, 20, 26),
  heading: face(fonts.bold, 17, 23),
  button: face(fonts.bold, 16, 21),
  strong: face(fonts.bold, 15, 21),
  body: face(fonts.medium, 15, 22),
  // Safari zooms the page into any field whose text is smaller than 16.
  input: face(fonts.medium, 16, 22),
  small: face(fonts.medium, 13, 18),
  smallStrong: face(fonts.bold, 13, 18),
  caption: face(fonts.bold, 12, 16),
  tab: face(fonts.bold, 11, 14),
  eyebrow: { ...face(fonts.bold, 12, 16), letterSpacing: 1.6, textTransform: 'uppercase' },
};

/** How far a phone's text size may enlarge each variant. Type that is already large grows less. */
export const typeScaleLimits = { title: 1.3, section: 1.5, heading: 1.7, usual: 1.8 };

export const opacities = { pressed: 0.7, disabled: 0.45 };

export const shadows = {
  card: { boxShadow: '0 4px 14px rgba(23, 59, 108, 0.06)' },
  floating: { boxShadow: '0 8px 20px rgba(15, 42, 79, 0.22)' },
};

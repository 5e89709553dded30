import { Platform } from 'react-native';

export const colours = {
  page: '#FFFFFF',
  sheet: '#FCFCFD',
  tile: '#F2EFEC',
  hairline: '#EEE6DF',
  sand: '#E0D2C4',
  divider: '#E4E7EC',
  fieldBorder: '#D0D5DD',
  badge: 'rgba(18, 18, 18, 0.75)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  ink: '#1D1F23',
  secondary: '#40444D',
  muted: '#5B5550',
  onInk: '#EFE9E3',
  /** A fill under ink, or text on ink. Never text on a light ground. */
  accent: '#4CF4D3',
  danger: '#BB251A',
  link: '#1465B4',
  inactive: '#C6BCB1',
  clear: 'transparent',
} as const;
export type Colour = keyof typeof colours;

export const tones = {
  good: { fill: '#A0F5E4', text: '#045130' },
  warning: { fill: '#FCF0DB', text: '#983C00' },
  error: { fill: '#FDE1E1', text: '#831A12' },
  info: { fill: '#DCEDFC', text: '#0C3D6C' },
  neutral: { fill: colours.tile, text: colours.secondary },
} as const;
export type Tone = keyof typeof tones;

const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: family('Inter-Regular'),
  medium: family('Inter-Medium'),
  semibold: family('Inter-SemiBold'),
  bold: family('Inter-Bold'),
} as const;

export const typeScale = {
  display: { fontSize: 40, lineHeight: 46, fontFamily: fonts.bold, letterSpacing: -1 },
  h1: { fontSize: 32, lineHeight: 38, fontFamily: fonts.bold, letterSpacing: -0.6 },
  h2: { fontSize: 24, lineHeight: 30, fontFamily: fonts.semibold, letterSpacing: -0.3 },
  h3: { fontSize: 20, lineHeight: 26, fontFamily: fonts.semibold, letterSpacing: -0.2 },
  title: { fontSize: 16, lineHeight: 24, fontFamily: fonts.semibold },
  button: { fontSize: 16, lineHeight: 24, fontFamily: fonts.medium },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} as const;

export const space = {
  4: 4,
  8: 8,
  12: 12,
  16: 16,
  20: 20,
  24: 24,
  32: 32,
  40: 40,
  48: 48,
} as const;
export type Space = keyof typeof space;

export const gutter = { grid: 12, sheet: 16, form: 24 } as const;

export const radius = { small: 8, tile: 12, button: 16, dialog: 24, full: 999 } as const;

export const sizes = {
  touch: 44,
  button: 56,
  field: 54,
  topBar: 68,
  dock: 52,
  outline: 1.5,
} as const;

/** The widest that a column of each kind grows. */
export const columnWidths = { form: 560, text: 760, wide: 1280 } as const;

export const breakpoints = { medium: 600, wide: 900 } as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(29, 31, 35, 0.06)' },
  warm: { boxShadow: '0 2px 14px rgba(91, 85, 80, 0.14)' },
  raised: { boxShadow: '0 4px 16px rgba(29, 31, 35, 0.1)' },
  sheet: { boxShadow: '0 -4px 40px rgba(29, 31, 35, 0.18)' },
} as const;

export const motion = {
  instant: 50,
  quick: 120,
  standard: 250,
  slow: 350,
  slowest: 500,
  shimmer: 1400,
  curve: [0.2, 0, 0, 1],
  pressScale: 0.97,
} as const;

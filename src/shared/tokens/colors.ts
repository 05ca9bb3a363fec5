const LIGHT_COLORS = {
  background: '#F7F6FB',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F0F9',
  track: '#E8E7F2',
  textPrimary: '#1D1A49',
  textSecondary: '#636189',
  /** Graphics only: its contrast is too low for text. */
  iconMuted: '#8E8CB0',
  /** Graphics only, as are `success` and `warning`. */
  accent: '#238EEB',
  accentText: '#1264B3',
  accentBackground: '#E4F1FD',
  accentSolid: '#1F72C7',
  success: '#71BA00',
  successText: '#2F7000',
  successBackground: '#EDF7DF',
  warning: '#FF8000',
  warningText: '#9A4D00',
  warningBackground: '#FFF1E0',
  dangerText: '#C41A1A',
  dangerBackground: '#FEE9E9',
  dangerSolid: '#C41A1A',
  /** Content on a gradient or a solid fill. */
  onBrand: '#FFFFFF',
  onBrandMuted: '#FFFFFF38',
  backdrop: '#1D1A4999',
  shadow: '#1D1A4914',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ColorScheme = Record<ColorToken, string>;

const DARK_COLORS: ColorScheme = {
  ...LIGHT_COLORS,
  background: '#110F28',
  surface: '#1D1A3F',
  surfaceMuted: '#292652',
  track: '#353262',
  textPrimary: '#F3F2FC',
  textSecondary: '#B0AED2',
  iconMuted: '#7F7DA8',
  accent: '#4DACFF',
  accentText: '#85C5FF',
  accentBackground: '#1C3260',
  success: '#A4DE5A',
  successText: '#A4DE5A',
  successBackground: '#24382A',
  warningText: '#FFB866',
  warningBackground: '#402F2B',
  dangerText: '#FF9494',
  dangerBackground: '#46213D',
  backdrop: '#05040FB3',
  shadow: '#00000040',
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const GRADIENTS = {
  header: ['#7A3FD8', '#1F72C7'],
  button: ['#7F4FD1', '#1F72C7', '#7F4FD1'],
  chart: ['#7F4FD1', '#238EEB'],
} as const;

export const BADGE_HUES = {
  blue: '#238EEB',
  indigo: '#4638FF',
  pink: '#D848CE',
  teal: '#00BE9E',
  green: '#74B700',
  yellow: '#FFCC00',
  orange: '#FF8000',
  red: '#F52121',
};

export type BadgeHue = keyof typeof BADGE_HUES;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { text: ColorToken; background: ColorToken }> = {
  neutral: { text: 'textSecondary', background: 'track' },
  accent: { text: 'accentText', background: 'accentBackground' },
  success: { text: 'successText', background: 'successBackground' },
  warning: { text: 'warningText', background: 'warningBackground' },
  danger: { text: 'dangerText', background: 'dangerBackground' },
};

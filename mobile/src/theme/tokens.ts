const SHARED_COLORS = {
  emergency: '#DC2626',
  alarm: '#B91C1C',
  onAlarm: '#FFFFFF',
  onAlarmTint: 'rgba(255, 255, 255, 0.16)',
  video: '#14142B',
  videoHighlight: '#34364F',
  onVideo: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F5F5FA',
  surface: '#FFFFFF',
  border: '#E6E6F2',
  /** Outlines of controls, which need 3:1 contrast on `surface`. */
  outline: '#8D90A8',
  neutralTint: '#ECECF4',
  scrim: 'rgba(12, 12, 24, 0.5)',
  text: '#14142B',
  textSecondary: '#5B5F76',
  primary: '#4338CA',
  primaryTint: '#E9E9FD',
  onPrimary: '#FFFFFF',
  success: '#047857',
  successTint: '#DDF7EA',
  warning: '#92400E',
  warningTint: '#FEF1CF',
  error: '#B91C1C',
  errorTint: '#FEE6E6',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#0C0C18',
  surface: '#171729',
  border: '#292942',
  outline: '#66698A',
  neutralTint: '#24243B',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#F4F4FB',
  textSecondary: '#A3A6BE',
  primary: '#A5B4FC',
  primaryTint: '#26264F',
  onPrimary: '#14142B',
  success: '#6EE7B7',
  successTint: '#0F3328',
  warning: '#FCD34D',
  warningTint: '#3A2C0B',
  error: '#FCA5A5',
  errorTint: '#43151A',
};

export type ColorName = keyof typeof LIGHT_COLORS;

/** Pairs of a foreground and its tint, each with at least 4.5:1 contrast. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'neutralTint' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export type Spacing = 0 | 4 | 8 | 12 | 16 | 20 | 28;

export const LAYOUT = {
  gutter: 16,
  maxContentWidth: 560,
  minTargetSize: 48,
  tabBarHeight: 64,
  tabBarInset: 16,
};

const RADII = { input: 14, tile: 18, button: 20, card: 22, sheet: 24 };

export const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS, fonts: FONTS, radii: RADII };
export const DARK_THEME = { ...LIGHT_THEME, isDark: true, colors: DARK_COLORS };

export type Theme = typeof LIGHT_THEME;

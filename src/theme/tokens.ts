import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceInset: '#E9EBEF',
  surfaceSelected: '#FFFFFF',
  border: '#DDE1E7',
  text: '#14181F',
  textSubtle: '#59626F',
  accent: '#D1261C',
  onAccent: '#FFFFFF',
  accentText: '#BD2118',
  accentFill: '#FDECEA',
  warning: '#8A5200',
  warningFill: '#FFF2D6',
  success: '#13733A',
  successFill: '#E2F5E9',
  info: '#1B5FC9',
  infoFill: '#E6EFFD',
  phaseBoxSet: '#59626F',
  phaseWireRun: '#1B5FC9',
  phaseTrimmed: '#A85B00',
  phaseDone: '#13733A',
};

export type ColorTokens = typeof lightColors;
export type ColorName = keyof ColorTokens;
export type ColorScheme = 'light' | 'dark';

const darkColors: ColorTokens = {
  background: '#0F1216',
  surface: '#191D24',
  surfaceInset: '#262B34',
  surfaceSelected: '#48505E',
  border: '#2C323C',
  text: '#F3F5F8',
  textSubtle: '#9FA8B5',
  accent: '#DB2F24',
  onAccent: '#FFFFFF',
  accentText: '#FF7D72',
  accentFill: '#3A1815',
  warning: '#F7BB4F',
  warningFill: '#362A10',
  success: '#55D187',
  successFill: '#12301E',
  info: '#79AEFF',
  infoFill: '#15273F',
  phaseBoxSet: '#9FA8B5',
  phaseWireRun: '#79AEFF',
  phaseTrimmed: '#F7BB4F',
  phaseDone: '#55D187',
};

export const colorTokens: Record<ColorScheme, ColorTokens> = {
  light: lightColors,
  dark: darkColors,
};

/** The same in both schemes: plans stay on white, and the camera and photos on black. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  cameraOverlay: 'rgba(0, 0, 0, 0.68)',
};

export const HEADING_FONT = 'BarlowSemiCondensed-SemiBold';

export const typography = {
  largeTitle: { fontFamily: HEADING_FONT, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: HEADING_FONT, fontSize: 26, lineHeight: 31 },
  heading: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 24 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  chip: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** How far text follows the phone's text size. Controls stop early to leave room for content. */
export const maxFontScale = { content: 2, control: 1.4, figure: 1.2 };

export const spacing = { tight: 4, small: 8, medium: 12, gutter: 16, large: 24 };
export const radius = { chip: 8, input: 12, button: 14, card: 16 };

export const MIN_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 54;
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.28)';

export type Tone = 'neutral' | 'accent' | 'warning' | 'success' | 'info';

export const TONE_COLORS: Record<Tone, { text: ColorName; fill: ColorName }> = {
  neutral: { text: 'textSubtle', fill: 'surfaceInset' },
  accent: { text: 'accentText', fill: 'accentFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  success: { text: 'success', fill: 'successFill' },
  info: { text: 'info', fill: 'infoFill' },
};

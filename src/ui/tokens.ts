const lightColors = {
  background: '#F4F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEDF2',
  surfaceRaised: '#FFFFFF',
  border: '#E0E3EA',
  controlBorder: '#C3C9D4',
  text: '#11151C',
  textMuted: '#586173',
  accent: '#1D55E8',
  accentFill: '#E7EEFF',
  success: '#0B7443',
  successFill: '#DDF5E8',
  warning: '#8A5300',
  warningFill: '#FFF0CC',
  danger: '#BE2332',
  dangerFill: '#FDE6E8',
  onAccent: '#FFFFFF',
  toast: '#151A23',
  failureToast: '#B3192A',
  onToast: '#F1F4F9',
  onToastMuted: '#C2CAD8',
  switchThumb: '#FFFFFF',
  scrim: '#0B0E1399',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0B0E13',
  surface: '#161B23',
  surfaceMuted: '#212834',
  surfaceRaised: '#3A4456',
  border: '#2A3240',
  controlBorder: '#3A4456',
  text: '#F1F4F9',
  textMuted: '#9CA7B9',
  accent: '#7FA5FF',
  accentFill: '#18284D',
  success: '#55D897',
  successFill: '#11301F',
  warning: '#F6C254',
  warningFill: '#362A0D',
  danger: '#FF8A94',
  dangerFill: '#3D161B',
  onAccent: '#0B0E13',
  toast: '#2A3240',
  failureToast: '#B3192A',
  onToast: '#F1F4F9',
  onToastMuted: '#C2CAD8',
  switchThumb: '#FFFFFF',
  scrim: '#000000B3',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Maps each tone to a foreground color and to the fill that it is drawn on. */
export const TONES = {
  neutral: { foreground: 'textMuted', fill: 'surfaceMuted' },
  accent: { foreground: 'accent', fill: 'accentFill' },
  success: { foreground: 'success', fill: 'successFill' },
  warning: { foreground: 'warning', fill: 'warningFill' },
  danger: { foreground: 'danger', fill: 'dangerFill' },
} as const satisfies Record<string, { foreground: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { chip: 6, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const MOTION_DURATION_MS = 200;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
/** Limits text scaling in bars of bounded height. Content text scales without a limit. */
export const MAX_BAR_FONT_SCALE = 1.4;

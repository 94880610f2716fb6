import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';
import JetBrainsMono_500Medium from '../../assets/fonts/JetBrainsMono-Medium-NoLigatures.ttf';

export const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_500Medium,
};

// Android ignores `fontWeight` for fonts loaded at run time, so each weight is its own family.
const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const satisfies Record<string, keyof typeof FONT_SOURCES>;

export const TEXT_STYLES = {
  largeTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  monoLarge: { fontFamily: FONTS.mono, fontSize: 28, lineHeight: 36 },
  monoTitle: { fontFamily: FONTS.mono, fontSize: 18, lineHeight: 24 },
  mono: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 22 },
  monoCaption: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** A longer value would wrap in `monoLarge` on a 320-point screen. */
const MAX_LARGE_VALUE_LENGTH = 14;

/** Returns the largest variant for a value that is shown in full. */
export function getValueVariant(value: string): TextVariant {
  return value.length <= MAX_LARGE_VALUE_LENGTH ? 'monoLarge' : 'mono';
}

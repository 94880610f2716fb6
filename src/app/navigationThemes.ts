import { DefaultTheme, type Theme } from '@react-navigation/native';
import { PALETTES, type ColorScheme } from '../ui/tokens';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, background, surface, text, border, danger } = PALETTES[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

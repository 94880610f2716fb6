import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, WIDE_LAYOUT_MIN_WIDTH, type Colors, type ColorScheme } from './tokens';

/** Overrides the system's color scheme for a subtree. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  return useContext(ColorSchemeOverride) ?? (systemScheme === 'dark' ? 'dark' : 'light');
}

export function useColors(): Colors {
  return PALETTES[useActiveColorScheme()];
}

/** Returns a hook that selects the style sheet of the active color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

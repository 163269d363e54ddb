import { StyleSheet, useColorScheme } from 'react-native';
import { type Palette, PALETTES } from 'app/theme/palette';

export function usePaletteName(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[usePaletteName()];
}

/** Builds one style sheet per palette and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (palette: Palette) => T,
): () => T {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[usePaletteName()];
  };
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorScheme } from '../platform/app-dependencies';
import { palettes, type Palette } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return palettes[useThemeScheme()];
}

/** Builds one style sheet per palette, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (palette: Palette) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(palettes.light)),
    dark: StyleSheet.create(defineStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeScheme()];
  };
}

import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { ColorScheme } from '../platform/app-dependencies';
import { palettes } from '../themes/palettes';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const palette = palettes[colorScheme];
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.success,
      background: palette.background,
      card: palette.tabBar,
      text: palette.text,
      border: palette.border,
      notification: palette.warning,
    },
  };
}

export const navigationThemes = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';
import type { ColorScheme } from '../app-dependencies';

export function overrideColorScheme(colorScheme: ColorScheme | null): void {
  Appearance.setColorScheme(colorScheme ?? 'unspecified');
}

export function setNavigationBarScheme(colorScheme: ColorScheme): void {
  if (Platform.OS === 'android') {
    // The native module reads the style as the buttons' color, not the bar's.
    NavigationBar.setStyle(colorScheme === 'dark' ? 'light' : 'dark');
  }
}

import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useDependencies } from '../hooks/use-dependencies';
import { selectSettings } from '../redux/slices/settings-slice';
import { useStoreSelector } from '../redux/store-hooks';
import { ColorSchemeContext } from './theme-context';

const SCHEME_OVERRIDES = {
  System: null,
  Light: 'light',
  Dark: 'dark',
} as const;

export function ThemeProvider({ children }: PropsWithChildren) {
  const { display } = useDependencies();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const schemeOverride =
    SCHEME_OVERRIDES[useStoreSelector(selectSettings).theme];
  const colorScheme = schemeOverride ?? systemScheme;

  useEffect(() => {
    display.overrideColorScheme(schemeOverride);
  }, [display, schemeOverride]);

  useEffect(() => {
    display.setNavigationBarScheme(colorScheme);
  }, [display, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ColorSchemeContext>
  );
}

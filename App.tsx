import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { DependenciesContext } from './src/hooks/use-dependencies';
import { createI18n } from './src/i18n/create-i18n';
import { StartupGate } from './src/navigation/StartupGate';
import type { AppDependencies } from './src/platform/app-dependencies';
import type { AppStore } from './src/redux/store';
import { CrashScreen } from './src/screens/startup/CrashScreen';
import { ThemeProvider } from './src/themes/ThemeProvider';

interface AppProps {
  dependencies: AppDependencies;
  store: AppStore;
}

export function App({ dependencies, store }: AppProps) {
  const [i18n] = useState(() => createI18n(dependencies.locale.languageTag));
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <GestureHandlerRootView role="main">
              <SafeAreaProvider>
                <ErrorBoundary Fallback={CrashScreen}>
                  <StartupGate />
                </ErrorBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </StoreProvider>
    </DependenciesContext>
  );
}

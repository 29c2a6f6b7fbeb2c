import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesContext } from './context/ServicesContext';
import { StoreContext } from './context/StoreContext';
import { ThemeProvider } from './context/ThemeContext';
import { i18n } from './localization/i18n';
import { ErrorScreen } from './screens/error/ErrorScreen';
import { Navigation } from './stacks/Navigation';

// Below the error boundary, so that a failure to open storage gets its screen.
function LoadedApp({ loadRuntime }) {
  const { store } = loadRuntime();
  const theme = useStore(store, state => state.preferences.theme);
  return (
    <StoreContext value={store}>
      <ThemeProvider preference={theme}>
        <Navigation />
      </ThemeProvider>
    </StoreContext>
  );
}

function renderErrorScreen(error, retry) {
  return (
    <ThemeProvider>
      <ErrorScreen error={error} onRetry={retry} />
    </ThemeProvider>
  );
}

/** @param {{services: import('./services/interfaces').Services, loadRuntime: Function}} props */
export function App({ services, loadRuntime }) {
  const { splashScreen, crashReporter } = services;
  useEffect(() => {
    splashScreen.hideSplash();
  }, [splashScreen]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <ErrorBoundary
              onError={crashReporter.reportError}
              renderFallback={renderErrorScreen}
            >
              <LoadedApp loadRuntime={loadRuntime} />
            </ErrorBoundary>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { AppRuntime } from './appRuntime';
import { RuntimeContext } from './hooks';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/shared/CrashScreen';
import { systemCacheCleared } from './store/slices/systemsSlice';
import { AppThemeProvider, FONT_ASSETS } from './theme';

interface AppProps extends PropsWithChildren {
  runtime: AppRuntime;
  /** Replaces the navigation state of a cold start. */
  initialState?: InitialState;
}

/** `children` are drawn above the screens. */
export function App({ runtime, initialState, children }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.ready.then(() => setIsStateLoaded(true));
  }, [runtime]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppThemeProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => runtime.services.crashReporter.reportError(error)}
                  // Cached data that caused the error would cause it again.
                  onReset={() => runtime.store.dispatch(systemCacheCleared())}
                >
                  <RootNavigator initialState={initialState} />
                </ErrorBoundary>
                {children}
              </AppThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

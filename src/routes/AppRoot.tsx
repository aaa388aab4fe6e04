import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ErrorBoundary } from './ErrorBoundary';
import { SessionRouter } from './SessionRouter';
import { ToastHost } from '../components/ToastHost';
import { useAutomaticRefetch } from '../hooks/useAutomaticRefetch';
import { AppLock } from '../pages/auth/AppLock';
import { recoverFromCrash } from '../redux/crashRecovery';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { restoreState } from '../redux/persistence';
import { libraryThemes } from '../theme/libraryThemes';
import { type ColorScheme, ThemeContext } from '../theme/ThemeContext';
import { fontAssets } from '../theme/typography';

function usePreferredColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppSelector((state) => state.preferences.appearance);
  return appearance === 'system' ? systemScheme : appearance;
}

/** Keeps the splash screen until the fonts and the stored state are loaded. */
export function AppRoot(): ReactElement | null {
  const dispatch = useAppDispatch();
  const scheme = usePreferredColorScheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useAutomaticRefetch();

  useEffect(() => {
    void dispatch(restoreState());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ThemeContext value={scheme}>
      <AppLock>
        <PaperProvider theme={libraryThemes[scheme].paper}>
          <ErrorBoundary onError={(error) => dispatch(recoverFromCrash(error))}>
            <SessionRouter />
          </ErrorBoundary>
        </PaperProvider>
      </AppLock>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastHost />
    </ThemeContext>
  );
}

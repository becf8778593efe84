import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { CrashView } from '../components/CrashBoundary';
import { DialogProvider } from '../components/DialogProvider';
import { SnackbarProvider } from '../components/SnackbarProvider';
import { restoreAccount } from '../store/accountActions';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { restorePreferences } from '../store/preferencesSlice';
import { FONT_ASSETS } from '../theme/fontAssets';
import { useTheme } from '../theme/ThemeProvider';
import { AccountGate } from './AccountGate';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored account are loaded. */
export function AppShell() {
  const dispatch = useAppDispatch();
  const { colors, isDark } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useAppSelector((state) => state.auth.isRestored);
  const [hasRestoreFailed, setHasRestoreFailed] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && (isRestored || hasRestoreFailed);

  useEffect(() => {
    if (hasRestoreFailed) return;
    dispatch(restorePreferences())
      .then(() => dispatch(restoreAccount()))
      .catch(() => setHasRestoreFailed(true));
  }, [dispatch, hasRestoreFailed]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground } };
  }, [colors, isDark]);

  if (!isReady) return null;
  if (hasRestoreFailed) return <CrashView onRestart={() => setHasRestoreFailed(false)} />;
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <SnackbarProvider>
        <DialogProvider>
          <AccountGate />
        </DialogProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}

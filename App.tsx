import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { toInstant } from './domain/time';
import { CrashBoundary } from './src/components/CrashBoundary';
import { createId } from './src/device/createId';
import { ServicesContext, type Services } from './src/device/services';
import { i18n } from './src/i18n';
import { AppShell } from './src/navigation/AppShell';
import { createAppStore } from './src/store/createAppStore';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App(services: Services) {
  const [store] = useState(() =>
    createAppStore({ ...services, createId, getNow: () => toInstant(Date.now()) }),
  );
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>
                  <CrashBoundary>
                    <AppShell />
                  </CrashBoundary>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DialogHost } from '@/components/dialogs/DialogHost';
import { DialogStateProvider } from '@/components/dialogs/dialogState';
import { ICON_FONT } from '@/components/Icon';
import { ToastProvider } from '@/components/Toast';
import { TodayProvider } from '@/hooks/useToday';
import { createI18n } from '@/i18n/createI18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/CrashScreen';
import { ServicesContext, type Services } from '@/services/Services';
import { LedgerContext } from '@/stores/ledgerContext';
import { createLedgerStore } from '@/stores/ledgerStore';
import { paperTheme } from '@/theme/libraryThemes';
import { colors } from '@/theme/tokens';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createLedgerStore(services));
  const [i18n] = useState(() => createI18n(services.deviceLanguage));
  const language = useStore(store, (state) => state.language);
  const hasSettings = useStore(store, (state) => state.loadPhase !== 'settings');
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const isFontSettled = isFontLoaded || fontError !== null;

  useEffect(() => {
    void store.actions.loadLedger();
  }, [store]);

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  // The splash screen stays until Home can appear with its icons and in the saved language.
  useEffect(() => {
    if (hasSettings && isFontSettled) hideSplashScreen();
  }, [hasSettings, isFontSettled]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LedgerContext value={store}>
              <I18nextProvider i18n={i18n}>
                <PaperProvider theme={paperTheme}>
                  <TodayProvider>
                    <DialogStateProvider>
                      <ToastProvider>
                        <ErrorBoundary FallbackComponent={CrashScreen}>
                          <DialogHost>{isFontSettled && <RootNavigator />}</DialogHost>
                        </ErrorBoundary>
                      </ToastProvider>
                    </DialogStateProvider>
                  </TodayProvider>
                </PaperProvider>
              </I18nextProvider>
            </LedgerContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

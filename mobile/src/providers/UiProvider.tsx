import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastProvider } from '../components/ToastProvider';
import { i18n } from '../i18n';
import { darkTheme, lightTheme } from '../theme';

/** Everything that the shared components need: theme, translations, insets, dialogs and toasts. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={theme}>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <ConfirmProvider>
                  <ToastProvider>{children}</ToastProvider>
                </ConfirmProvider>
              </ErrorBoundary>
            </PaperProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

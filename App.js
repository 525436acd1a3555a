import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ServicesContext } from './src/context/ServicesContext';
import { StoreContext } from './src/context/StoreContext';
import { UnsupportedSchemaVersionError } from './src/db/migrateDatabase';
import { useStartup } from './src/hooks/useStartup';
import { chooseInterfaceLanguage, createI18n } from './src/i18n/createI18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FailureScreen } from './src/screens/FailureScreen';
import { LaunchScreen } from './src/screens/LaunchScreen';
import { fontAssets } from './src/styles/fontAssets';
import { colors } from './src/styles/tokens';

export function App({ services }) {
  const [i18n] = useState(() =>
    createI18n(chooseInterfaceLanguage(services.locale.getLanguageCode())),
  );
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const { stores, error, retry } = useStartup(services);

  function renderContent() {
    // After a font error the system fonts draw the text, which keeps the cards usable.
    if (!areFontsLoaded && !fontError) return <LaunchScreen />;
    if (error instanceof UnsupportedSchemaVersionError)
      return <FailureScreen cause="newerDatabase" />;
    if (error) return <FailureScreen cause="database" onRetry={retry} />;
    if (!stores) return <LaunchScreen />;

    return (
      <StoreContext value={stores}>
        <RootNavigator i18n={i18n} />
      </StoreContext>
    );
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      {/* Without initialMetrics the first frame after the splash screen is empty. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Preloading focuses a hidden input on iOS, which can flash the keyboard at launch. */}
        <KeyboardProvider preload={false}>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <StatusBar style="light" />
              <ErrorBoundary
                renderFallback={(retryRender) => (
                  <FailureScreen cause="render" onRetry={retryRender} />
                )}
              >
                {renderContent()}
              </ErrorBoundary>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});

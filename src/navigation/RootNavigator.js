import { NavigationContainer } from '@react-navigation/native';
import { PaperProvider, useTheme } from 'react-native-paper';

import { SnackbarHost } from '../components/common/SnackbarHost';
import { useClockRefresh } from '../hooks/useClockRefresh';
import { useInterfaceLanguage } from '../hooks/useInterfaceLanguage';
import { useLaunchTasks } from '../hooks/useLaunchTasks';
import { navigationTheme, paperThemeOverrides } from '../styles/themes';
import { RootStack } from './RootStack';

export function RootNavigator({ i18n }) {
  // Merges the overrides into Paper's default theme. Importing MD3DarkTheme would bundle all of
  // Paper, because its Babel plugin has no mapping for that export.
  const paperTheme = useTheme(paperThemeOverrides);
  useInterfaceLanguage(i18n);
  useClockRefresh();
  useLaunchTasks();

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <PaperProvider theme={paperTheme}>
        <RootStack />
        <SnackbarHost />
      </PaperProvider>
    </NavigationContainer>
  );
}

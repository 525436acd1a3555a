import { NavigationContainer } from '@react-navigation/native';
import { PaperProvider, Portal } from 'react-native-paper';

import { SnackbarHost } from '../components/common/SnackbarHost';
import { useClockRefresh } from '../hooks/useClockRefresh';
import { useInterfaceLanguage } from '../hooks/useInterfaceLanguage';
import { useLaunchTasks } from '../hooks/useLaunchTasks';
import { navigationTheme, paperTheme } from '../styles/themes';
import { RootStack } from './RootStack';

export function RootNavigator({ i18n }) {
  useInterfaceLanguage(i18n);
  useClockRefresh();
  useLaunchTasks();

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <PaperProvider theme={paperTheme}>
        {/* The inner host keeps dialogs and sheets under the snackbar. */}
        <Portal.Host>
          <RootStack />
        </Portal.Host>
        <SnackbarHost />
      </PaperProvider>
    </NavigationContainer>
  );
}

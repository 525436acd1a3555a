import { createStackNavigator } from '@react-navigation/stack';
import { useContext, useEffect } from 'react';

import { PassportGate } from '../components/passport/PassportGate';
import { StoreContext } from '../context/StoreContext';
import { PassportCardScreen } from '../screens/PassportCardScreen';
import { PassportEditorScreen } from '../screens/PassportEditorScreen';
import { PassportImageScreen } from '../screens/PassportImageScreen';
import { PassportScreen } from '../screens/PassportScreen';
import { renderStackLayout } from './renderStackLayout';
import { SHOW_MODE_OPTIONS, useStackScreenOptions } from './useStackScreenOptions';

const Stack = createStackNavigator();

function UnlockedStack({ navigation }) {
  const screenOptions = useStackScreenOptions();
  const { passportStore } = useContext(StoreContext);

  // Resumes the edit that the lock interrupted.
  useEffect(() => {
    if (passportStore.getState().draft)
      navigation.navigate('Passport', { screen: 'PassportEditor' });
  }, [navigation, passportStore]);

  return (
    <Stack.Navigator layout={renderStackLayout} screenOptions={screenOptions}>
      <Stack.Screen name="PassportOverview" component={PassportScreen} />
      <Stack.Screen name="PassportEditor" component={PassportEditorScreen} />
      <Stack.Group screenOptions={SHOW_MODE_OPTIONS}>
        <Stack.Screen name="PassportCard" component={PassportCardScreen} />
        <Stack.Screen name="PassportImage" component={PassportImageScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

/** Every screen that shows passport data is in this stack, so one gate guards them all. */
export function PassportStack({ navigation }) {
  return (
    <PassportGate>
      <UnlockedStack navigation={navigation} />
    </PassportGate>
  );
}

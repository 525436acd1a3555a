import { createStackNavigator } from '@react-navigation/stack';

import { ShowModeScreen } from '../screens/ShowModeScreen';
import { renderStackLayout } from './renderStackLayout';
import { RootTabs } from './RootTabs';
import { SCREEN_LOADERS } from './screenLoaders';
import { SHOW_MODE_OPTIONS, useStackScreenOptions } from './useStackScreenOptions';

const Stack = createStackNavigator();

export function RootStack() {
  const screenOptions = useStackScreenOptions();

  return (
    <Stack.Navigator layout={renderStackLayout} screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={RootTabs} />
      <Stack.Screen name="ShowMode" component={ShowModeScreen} options={SHOW_MODE_OPTIONS} />
      {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={loadScreen} />
      ))}
    </Stack.Navigator>
  );
}

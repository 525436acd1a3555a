import { createStackNavigator } from '@react-navigation/stack';

import { useShowModeDisplay } from '../hooks/useShowModeDisplay';
import { RootTabs, TAB_ICONS } from './RootTabs';
import { allRoutes } from './routes/allRoutes';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createStackNavigator();
const stackRoutes = allRoutes.filter((route) => !(route.name in TAB_ICONS));

// The top route drives the display settings, so an editor opened from a card is portrait again.
function StackLayout({ state, children }) {
  useShowModeDisplay(state.routes[state.index].name === 'ShowMode');
  return children;
}

export function RootStack() {
  const screenOptions = useStackScreenOptions();

  return (
    <Stack.Navigator layout={(props) => <StackLayout {...props} />} screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={RootTabs} />
      {stackRoutes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}

import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useShowModeDisplay } from '../hooks/useShowModeDisplay';
import { RootTabs, TAB_ICONS } from './RootTabs';
import { allRoutes } from './routes/allRoutes';

const Stack = createStackNavigator();
const stackRoutes = allRoutes.filter((route) => !(route.name in TAB_ICONS));

// The top route drives the display settings, so an editor opened from a card is portrait again.
function StackLayout({ state, children }) {
  useShowModeDisplay(state.routes[state.index].name === 'ShowMode');
  return children;
}

export function RootStack() {
  const shouldReduceMotion = useReducedMotion();

  return (
    <Stack.Navigator
      layout={(props) => <StackLayout {...props} />}
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        animation: shouldReduceMotion ? 'none' : undefined,
      }}
    >
      <Stack.Screen name="Tabs" component={RootTabs} />
      {stackRoutes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}

import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { RootTabs, TAB_ICONS } from './RootTabs';
import { allRoutes } from './routes/allRoutes';

const Stack = createStackNavigator();
const stackRoutes = allRoutes.filter((route) => !(route.name in TAB_ICONS));

export function RootStack() {
  const shouldReduceMotion = useReducedMotion();

  return (
    <Stack.Navigator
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

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/common/TabBar';
import { allRoutes } from './routes/allRoutes';

const Tab = createBottomTabNavigator();

export const TAB_ICONS = {
  TripOverview: 'airplane',
  Phrases: 'chatbubbles',
  Booklet: 'book',
  Tools: 'grid',
};
const tabRoutes = Object.keys(TAB_ICONS).flatMap((name) =>
  allRoutes.filter((route) => route.name === name),
);

export function RootTabs() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabRoutes.map(({ name, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`tabs.${name}`), iconName: TAB_ICONS[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}

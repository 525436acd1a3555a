import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/common/TabBar';
import { BookletScreen } from '../screens/BookletScreen';
import { PhrasesScreen } from '../screens/PhrasesScreen';
import { ToolsScreen } from '../screens/ToolsScreen';
import { TripOverviewScreen } from '../screens/TripOverviewScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'TripOverview', component: TripOverviewScreen, iconName: 'airplane' },
  { name: 'Phrases', component: PhrasesScreen, iconName: 'chatbubbles' },
  { name: 'Booklet', component: BookletScreen, iconName: 'book' },
  { name: 'Tools', component: ToolsScreen, iconName: 'grid' },
];

export function RootTabs() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component, iconName }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`tabs.${name}`), iconName }}
        />
      ))}
    </Tab.Navigator>
  );
}

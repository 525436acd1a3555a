import { AboutDataScreen } from '../../screens/AboutDataScreen';
import { LicensesScreen } from '../../screens/LicensesScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { SourcesScreen } from '../../screens/SourcesScreen';
import { PassportStack } from '../PassportStack';

export const passportRoutes = [
  { name: 'Passport', component: PassportStack },
  { name: 'Settings', component: SettingsScreen },
  { name: 'AboutData', component: AboutDataScreen },
  { name: 'Sources', component: SourcesScreen },
  { name: 'Licenses', component: LicensesScreen },
];

import { SettingsScreen } from '../../screens/SettingsScreen';

export const passportRoutes = [{ name: 'Settings', component: SettingsScreen }];

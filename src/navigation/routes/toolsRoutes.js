import { ConverterScreen } from '../../screens/ConverterScreen';
import { EmergencyScreen } from '../../screens/EmergencyScreen';
import { HelpCardsScreen } from '../../screens/HelpCardsScreen';
import { LostPassportScreen } from '../../screens/LostPassportScreen';
import { ToolsScreen } from '../../screens/ToolsScreen';

export const toolsRoutes = [
  { name: 'Tools', component: ToolsScreen },
  { name: 'Converter', component: ConverterScreen },
  { name: 'Emergency', component: EmergencyScreen },
  { name: 'HelpCards', component: HelpCardsScreen },
  { name: 'LostPassport', component: LostPassportScreen },
];

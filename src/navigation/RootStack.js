import { createStackNavigator } from '@react-navigation/stack';

import { AboutDataScreen } from '../screens/AboutDataScreen';
import { AllergyEditorScreen } from '../screens/AllergyEditorScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CardsScreen } from '../screens/CardsScreen';
import { ChecklistScreen } from '../screens/ChecklistScreen';
import { ConverterScreen } from '../screens/ConverterScreen';
import { EmergencyScreen } from '../screens/EmergencyScreen';
import { FlightEditorScreen } from '../screens/FlightEditorScreen';
import { HelpCardsScreen } from '../screens/HelpCardsScreen';
import { ImportPreviewScreen } from '../screens/ImportPreviewScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { LostPassportScreen } from '../screens/LostPassportScreen';
import { PaperCopyScreen } from '../screens/PaperCopyScreen';
import { PlaceEditorScreen } from '../screens/PlaceEditorScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShelfScreen } from '../screens/ShelfScreen';
import { ShowModeScreen } from '../screens/ShowModeScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { StayEditorScreen } from '../screens/StayEditorScreen';
import { TripEditorScreen } from '../screens/TripEditorScreen';
import { PassportStack } from './PassportStack';
import { renderStackLayout } from './renderStackLayout';
import { RootTabs } from './RootTabs';
import { SHOW_MODE_OPTIONS, useStackScreenOptions } from './useStackScreenOptions';

const Stack = createStackNavigator();

export function RootStack() {
  const screenOptions = useStackScreenOptions();

  return (
    <Stack.Navigator layout={renderStackLayout} screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={RootTabs} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="Shelf" component={ShelfScreen} />
      <Stack.Screen name="TripEditor" component={TripEditorScreen} />
      <Stack.Screen name="FlightEditor" component={FlightEditorScreen} />
      <Stack.Screen name="StayEditor" component={StayEditorScreen} />
      <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
      <Stack.Screen name="AllergyEditor" component={AllergyEditorScreen} />
      <Stack.Screen name="Cards" component={CardsScreen} />
      <Stack.Screen name="ShowMode" component={ShowModeScreen} options={SHOW_MODE_OPTIONS} />
      <Stack.Screen name="Converter" component={ConverterScreen} />
      <Stack.Screen name="Emergency" component={EmergencyScreen} />
      <Stack.Screen name="HelpCards" component={HelpCardsScreen} />
      <Stack.Screen name="LostPassport" component={LostPassportScreen} />
      <Stack.Screen name="Passport" component={PassportStack} />
      <Stack.Screen name="PaperCopy" component={PaperCopyScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      <Stack.Screen name="AboutData" component={AboutDataScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}

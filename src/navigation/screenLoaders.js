// Expo's Metro configuration does not inline requires, so an import would evaluate each of these
// screens and its libraries at launch.
export const SCREEN_LOADERS = {
  Checklist: () => require('../screens/ChecklistScreen').ChecklistScreen,
  Shelf: () => require('../screens/ShelfScreen').ShelfScreen,
  TripEditor: () => require('../screens/TripEditorScreen').TripEditorScreen,
  FlightEditor: () => require('../screens/FlightEditorScreen').FlightEditorScreen,
  StayEditor: () => require('../screens/StayEditorScreen').StayEditorScreen,
  PlaceEditor: () => require('../screens/PlaceEditorScreen').PlaceEditorScreen,
  AllergyEditor: () => require('../screens/AllergyEditorScreen').AllergyEditorScreen,
  Cards: () => require('../screens/CardsScreen').CardsScreen,
  Converter: () => require('../screens/ConverterScreen').ConverterScreen,
  Emergency: () => require('../screens/EmergencyScreen').EmergencyScreen,
  HelpCards: () => require('../screens/HelpCardsScreen').HelpCardsScreen,
  LostPassport: () => require('../screens/LostPassportScreen').LostPassportScreen,
  Passport: () => require('./PassportStack').PassportStack,
  PaperCopy: () => require('../screens/PaperCopyScreen').PaperCopyScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  Backup: () => require('../screens/BackupScreen').BackupScreen,
  ImportPreview: () => require('../screens/ImportPreviewScreen').ImportPreviewScreen,
  AboutData: () => require('../screens/AboutDataScreen').AboutDataScreen,
  Sources: () => require('../screens/SourcesScreen').SourcesScreen,
  Licenses: () => require('../screens/LicensesScreen').LicensesScreen,
};

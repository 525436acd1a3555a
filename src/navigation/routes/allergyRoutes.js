import { AllergyEditorScreen } from '../../screens/AllergyEditorScreen';

export const allergyRoutes = [{ name: 'AllergyEditor', component: AllergyEditorScreen }];

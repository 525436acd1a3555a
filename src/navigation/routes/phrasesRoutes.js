import { PhrasesScreen } from '../../screens/PhrasesScreen';

export const phrasesRoutes = [{ name: 'Phrases', component: PhrasesScreen }];

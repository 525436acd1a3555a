import { CardsScreen } from '../../screens/CardsScreen';
import { ShowModeScreen } from '../../screens/ShowModeScreen';
import { SHOW_MODE_OPTIONS } from '../useStackScreenOptions';

export const cardsRoutes = [
  { name: 'Cards', component: CardsScreen },
  {
    name: 'ShowMode',
    component: ShowModeScreen,
    options: SHOW_MODE_OPTIONS,
  },
];

import { CardsScreen } from '../../screens/CardsScreen';
import { ShowModeScreen } from '../../screens/ShowModeScreen';

export const cardsRoutes = [
  { name: 'Cards', component: CardsScreen },
  // The other person holds the phone in Show Mode, so an edge swipe must not close it.
  {
    name: 'ShowMode',
    component: ShowModeScreen,
    options: { animation: 'none', gestureEnabled: false },
  },
];

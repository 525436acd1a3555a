import { FlightEditorScreen } from '../../screens/FlightEditorScreen';
import { PlaceEditorScreen } from '../../screens/PlaceEditorScreen';
import { ShelfScreen } from '../../screens/ShelfScreen';
import { StayEditorScreen } from '../../screens/StayEditorScreen';
import { TripEditorScreen } from '../../screens/TripEditorScreen';

export const tripsRoutes = [
  { name: 'TripEditor', component: TripEditorScreen },
  { name: 'FlightEditor', component: FlightEditorScreen },
  { name: 'StayEditor', component: StayEditorScreen },
  { name: 'PlaceEditor', component: PlaceEditorScreen },
  { name: 'Shelf', component: ShelfScreen },
];

import { BookletScreen } from '../../screens/BookletScreen';
import { ChecklistScreen } from '../../screens/ChecklistScreen';
import { TripOverviewScreen } from '../../screens/TripOverviewScreen';

export const bookletRoutes = [
  { name: 'TripOverview', component: TripOverviewScreen },
  { name: 'Booklet', component: BookletScreen },
  { name: 'Checklist', component: ChecklistScreen },
];

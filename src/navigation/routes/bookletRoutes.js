import { TripOverviewScreen } from '../../screens/TripOverviewScreen';

export const bookletRoutes = [{ name: 'TripOverview', component: TripOverviewScreen }];

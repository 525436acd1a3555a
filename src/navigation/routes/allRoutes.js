import { tripsRoutes } from './tripsRoutes';
import { cardsRoutes } from './cardsRoutes';
import { allergyRoutes } from './allergyRoutes';
import { bookletRoutes } from './bookletRoutes';
import { phrasesRoutes } from './phrasesRoutes';
import { toolsRoutes } from './toolsRoutes';
import { passportRoutes } from './passportRoutes';
import { transferRoutes } from './transferRoutes';

/** Each route is `{ name, component, options }`. */
export const allRoutes = [
  ...tripsRoutes,
  ...cardsRoutes,
  ...allergyRoutes,
  ...bookletRoutes,
  ...phrasesRoutes,
  ...toolsRoutes,
  ...passportRoutes,
  ...transferRoutes,
];

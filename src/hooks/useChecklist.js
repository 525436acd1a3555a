import { useMemo } from 'react';

import { buildCards } from '../domain/cards/buildCards';
import { buildChecklist } from '../domain/trips/buildChecklist';

export function useChecklist(trip) {
  return useMemo(() => buildChecklist(trip, buildCards(trip)), [trip]);
}

import { randomUUID } from 'expo-crypto';

import { appState } from './appState';
import { clock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { createTripsServices } from './groups/tripsServices';
import { createCardsServices } from './groups/cardsServices';
import { createPhrasesServices } from './groups/phrasesServices';
import { createToolsServices } from './groups/toolsServices';
import { createPassportServices } from './groups/passportServices';
import { createTransferServices } from './groups/transferServices';
import { locale } from './locale';
import { openDatabase } from './openDatabase';

export function createDeviceServices() {
  return {
    appState,
    clock,
    createId: randomUUID,
    DateTimePicker,
    locale,
    openDatabase,
    ...createTripsServices(),
    ...createCardsServices(),
    ...createPhrasesServices(),
    ...createToolsServices(),
    ...createPassportServices(),
    ...createTransferServices(),
  };
}

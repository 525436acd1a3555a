import { createFakeAppState } from './createFakeAppState';
import { createFakeClock } from './createFakeClock';
import { createTripsFakes } from './groups/tripsFakes';
import { createCardsFakes } from './groups/cardsFakes';
import { createPhrasesFakes } from './groups/phrasesFakes';
import { createToolsFakes } from './groups/toolsFakes';
import { createPassportFakes } from './groups/passportFakes';
import { createTransferFakes } from './groups/transferFakes';

/** Creates the fakes that run without React. `options` has the preview's URL parameters. */
export function createFakeServices(options = {}) {
  return {
    appState: createFakeAppState(),
    clock: createFakeClock(options),
    createId: () => crypto.randomUUID(),
    locale: { getLanguageCode: () => options.locale ?? 'ja' },
    ...createTripsFakes(options),
    ...createCardsFakes(options),
    ...createPhrasesFakes(options),
    ...createToolsFakes(options),
    ...createPassportFakes(options),
    ...createTransferFakes(options),
  };
}

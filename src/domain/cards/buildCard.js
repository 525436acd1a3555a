import { buildTripCard } from './buildCards';
import { buildHelpCard } from './buildHelpCard';
import { buildPhraseCard } from './buildPhraseCard';

// The kinds of card that also work without a trip. Each is `(trip, ref, languageCode) => card`.
const STANDALONE_BUILDERS = { help: buildHelpCard, phrase: buildPhraseCard };

/** Builds the card that `ref` names, or returns null if it no longer exists. `trip` may be null. */
export function buildCard(trip, ref, languageCode) {
  if (ref.kind in STANDALONE_BUILDERS)
    return STANDALONE_BUILDERS[ref.kind](trip, ref, languageCode);
  return trip && buildTripCard(trip, ref, languageCode);
}

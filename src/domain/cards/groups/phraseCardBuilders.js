import { buildPhraseCard } from '../buildPhraseCard';

export const phraseCardBuilders = { phrase: buildPhraseCard };

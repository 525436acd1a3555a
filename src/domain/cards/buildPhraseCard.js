import templates from '../../data/cardTemplates/phrase.json';
import { getDefaultLanguageCode } from '../../data/languages';
import { getPhrase } from '../../data/phrases';
import { createBlock, createBundledLines, createCard } from './cardModel';
import { createTemplateReader } from './cardTemplates';

const { getLabel } = createTemplateReader(templates);

function createPhraseLines(phrase, languageCode) {
  return createBundledLines(languageCode, (code) =>
    code === 'ja' ? phrase.ja : phrase.translations[code].text,
  );
}

/**
 * Builds the card of one phrase. Its `replies` and their `replyPrompt` stand outside `blocks`, so
 * that read aloud never speaks the answers to its own question.
 */
export function buildPhraseCard(trip, ref, requestedLanguageCode) {
  const phrase = getPhrase(ref.phraseId);
  const languageCode = requestedLanguageCode ?? getDefaultLanguageCode(ref.countryCode);
  const lines = createPhraseLines(phrase, languageCode);

  return createCard({
    ref,
    type: 'phrase',
    countryCode: ref.countryCode,
    languageCode,
    title: lines[0],
    blocks: [createBlock('hero', lines)],
    phrase,
    replyPrompt: getLabel('replyPrompt', languageCode),
    replies: phrase.replies
      .map(getPhrase)
      .map((reply) => ({ phrase: reply, lines: createPhraseLines(reply, languageCode) })),
  });
}

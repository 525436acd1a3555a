import { LANGUAGE_CODES } from '../../data/languages';
import { getPhrase } from '../../data/phrases';
import { getCardSpeech } from '../speech/getCardSpeech';
import { buildCard } from './buildCard';

const question = getPhrase('basics.whereIsToilet');
const buildQuestionCard = (countryCode, languageCode) =>
  buildCard(null, { kind: 'phrase', phraseId: question.id, countryCode }, languageCode);

describe('phrase card', () => {
  it('has the language of its country, English and Japanese', () => {
    const { lines } = buildQuestionCard('IT').blocks[0];

    expect(lines.map((line) => line.text)).toEqual([
      question.translations.it.text,
      question.translations.en.text,
      question.ja,
    ]);
  });

  it('is in English without a country', () => {
    expect(buildQuestionCard(null).languageCode).toBe('en');
  });

  it('reads the question aloud without its replies', () => {
    expect(getCardSpeech(buildQuestionCard('IT')).text).toBe(question.translations.it.text);
  });

  it.each(LANGUAGE_CODES)('asks for a reply in %s', (languageCode) => {
    expect(buildQuestionCard(null, languageCode).replyPrompt).toEqual(expect.any(String));
  });
});

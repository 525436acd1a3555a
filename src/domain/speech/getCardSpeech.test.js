import { buildDietProfile, buildTrip } from '../../../dev/fixtures/factories';
import { buildAllergyCard } from '../cards/buildAllergyCard';
import {
  createBlock,
  createBundledLines,
  createLiteralLine,
  createMissingLine,
} from '../cards/cardModel';
import { getCardSpeech } from './getCardSpeech';

const createLines = (fr) =>
  createBundledLines('fr', (code) => ({ fr, en: 'English', ja: '日本語' })[code]);
const getFrenchSpeech = (...blocks) => getCardSpeech({ languageCode: 'fr', blocks });
const typedLine = createLiteralLine('primary', 'YAMADA HANAKO', 'en');

describe('getCardSpeech', () => {
  it('speaks a bundled label and value in the language of the card only', () => {
    const block = createBlock('field', createLines('Tourisme'), createLines('Motif du séjour'));

    expect(getFrenchSpeech(block)).toEqual({
      text: 'Motif du séjour.\nTourisme.',
      isPartial: false,
    });
  });

  it('keeps the punctuation of a question', () => {
    expect(getFrenchSpeech(createBlock('note', createLines('Où ?'))).text).toBe('Où ?');
  });

  it.each([
    ['typed', [typedLine]],
    ['missing', [createMissingLine({ name: 'guestName' })]],
    ['untranslated', createLines(undefined)],
  ])('omits a %s value together with its label', (description, lines) => {
    expect(getFrenchSpeech(createBlock('field', lines, createLines('Nom'))).text).toBe('');
  });

  it('speaks the foods that a group of allergens includes', () => {
    const card = buildAllergyCard(buildTrip(), buildDietProfile({ items: ['shellfish'] }), 'en');

    expect(getCardSpeech(card).text).toContain('including squid');
  });

  it('reports that typed text was omitted', () => {
    const speech = getFrenchSpeech(
      createBlock('item', createLines('Arachides')),
      createBlock('item', [typedLine]),
    );

    expect(speech.isPartial).toBe(true);
  });
});

import { LANGUAGE_CODES } from './languages';
import { getPhrase, listScenePhrases, SCENES } from './phrases';

const KATAKANA_READING = /^[ァ-ヶー]+( [ァ-ヶー]+)*$/;
const HIRAGANA_READING = /^[ぁ-ゖー]+$/;

const allPhrases = SCENES.flatMap((scene) => require(`./phrases/${scene}.json`));
const listedPhrases = SCENES.flatMap(listScenePhrases);

const listIdsWhere = (predicate) => allPhrases.filter(predicate).map((phrase) => phrase.id);
const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) < index);

describe('phrase counts', () => {
  it('lists at least 300 phrases', () => {
    expect(listedPhrases.length).toBeGreaterThanOrEqual(300);
  });

  it.each(SCENES)('lists at least 30 phrases in %s', (scene) => {
    expect(listScenePhrases(scene).length).toBeGreaterThanOrEqual(30);
  });

  it.each([
    [60, 'hear'],
    [30, 'say'],
  ])('has at least %i "%s" phrases with two or more replies', (expectedCount, kind) => {
    const ids = listIdsWhere((phrase) => phrase.kind === kind && phrase.replies.length >= 2);

    expect(ids.length).toBeGreaterThanOrEqual(expectedCount);
  });
});

describe('phrase records', () => {
  it.each(['id', 'ja'])('has no duplicate %s', (field) => {
    expect(listDuplicates(allPhrases.map((phrase) => phrase[field]))).toEqual([]);
  });

  it('starts every id with its scene', () => {
    expect(listIdsWhere(({ id, scene }) => !id.startsWith(`${scene}.`))).toEqual([]);
  });

  it('writes every Japanese reading in hiragana', () => {
    expect(listIdsWhere(({ reading }) => !HIRAGANA_READING.test(reading))).toEqual([]);
  });
});

describe('phrase replies', () => {
  it('names only phrases that exist', () => {
    expect(listIdsWhere(({ replies }) => !replies.every(getPhrase))).toEqual([]);
  });

  it('gives every reply to the other speaker', () => {
    expect(
      listIdsWhere(({ kind, replies }) => replies.some((id) => getPhrase(id).kind === kind)),
    ).toEqual([]);
  });

  // The other person taps the first reply that fits, and may never scroll to a later one.
  it.each([
    ['restaurant.cantGuarantee', 'restaurant.doesntContain'],
    ['restaurant.cantGuarantee', 'basics.possible'],
    ['health.dontUse', 'health.safeToUse'],
    ['health.askDoctor', 'health.safeToUse'],
  ])('lists the warning %s before %s', (warningId, reassuranceId) => {
    const listLaterReplies = ({ replies }) =>
      replies.includes(reassuranceId) ? replies.slice(replies.indexOf(reassuranceId)) : [];

    expect(listIdsWhere((phrase) => listLaterReplies(phrase).includes(warningId))).toEqual([]);
  });

  it.each([
    ['health.whatSymptoms', ['emergency.cantBreathe', 'emergency.chestPain', 'health.rash']],
    ['emergency.whatHappened', ['emergency.lostPassport', 'emergency.daughterMissing']],
  ])('offers the urgent answers to %s', (phraseId, expectedIds) => {
    expect(getPhrase(phraseId).replies).toEqual(expect.arrayContaining(expectedIds));
  });

  it('reaches every reply-only phrase from a listed phrase', () => {
    const replyIds = new Set(listedPhrases.flatMap((phrase) => phrase.replies));

    expect(listIdsWhere(({ id, isReplyOnly }) => isReplyOnly && !replyIds.has(id))).toEqual([]);
  });
});

describe.each(LANGUAGE_CODES)('phrases in %s', (languageCode) => {
  const getTranslation = (phrase) => phrase.translations[languageCode] ?? {};

  it('has text for every phrase', () => {
    expect(listIdsWhere((phrase) => !getTranslation(phrase).text)).toEqual([]);
  });

  it('writes every kana reading as katakana words', () => {
    expect(listIdsWhere((phrase) => !KATAKANA_READING.test(getTranslation(phrase).kana))).toEqual(
      [],
    );
  });

  it('words the replies to one phrase differently', () => {
    const listReplyTexts = ({ replies }) => replies.map((id) => getTranslation(getPhrase(id)).text);

    expect(listIdsWhere((phrase) => listDuplicates(listReplyTexts(phrase)).length > 0)).toEqual([]);
  });
});

describe('getPhrase', () => {
  it('finds every phrase by its id', () => {
    expect(listIdsWhere((phrase) => getPhrase(phrase.id) !== phrase)).toEqual([]);
  });

  it.each(['hotel.removed', 'constructor.name', ''])('returns undefined for "%s"', (phraseId) => {
    expect(getPhrase(phraseId)).toBeUndefined();
  });
});

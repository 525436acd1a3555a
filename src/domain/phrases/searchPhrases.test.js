import { LANGUAGE_CODES } from '../../data/languages';
import { getPhrase, listScenePhrases, SCENES } from '../../data/phrases';
import { searchPhrases } from './searchPhrases';

const listedPhrases = SCENES.flatMap(listScenePhrases);

function listTopThreeIds(query, languageCode = 'it') {
  return searchPhrases(query, languageCode)
    .slice(0, 3)
    .map((phrase) => phrase.id);
}

describe('searchPhrases', () => {
  it.each(['トイレ', 'といれ', 'ﾄｲﾚ', '化粧室', '　トイレ？ '])(
    'puts the toilet phrase in the top three for "%s"',
    (query) => {
      expect(listTopThreeIds(query)).toContain('basics.whereIsToilet');
    },
  );

  it.each([
    ['one kanji', '水', 'restaurant.water'],
    ['a request without its particle', '水ください', 'restaurant.water'],
    ['a short sentence', 'お腹が痛い', 'health.stomachache'],
    ['a sentence in hiragana', 'さいふおとした', 'emergency.lostWallet'],
    ['a sentence around a synonym', 'フェリーに乗りたい', 'transport.wherePier'],
    ['a word of several phrases', '注文', 'restaurant.orderThis'],
    ['a request ending alone', 'お願い', 'basics.yesPlease'],
    ['one kanji of many compounds', '車', 'taxi.callTaxi'],
    ['the last kanji of a compound', '皿', 'restaurant.extraPlate'],
    ['a general word', 'お金', 'basics.whereIsAtm'],
    ['an inflected form', 'まよった', 'basics.lostWay'],
    ['two words', 'パスポート　紛失', 'emergency.lostPassport'],
    ['a scene and a word', 'タクシー 料金', 'taxi.fareEstimate'],
    ['an unknown compound', '腰痛', 'health.hurtsHere'],
    ['full-width Latin letters', 'Ｗｉ－Ｆｉ', 'basics.wifiPassword'],
    ['an unfinished syllable', 'といｒ', 'basics.whereIsToilet'],
    ['romaji', 'eki wa doko', 'transport.whereStation'],
    ['romaji without long vowels', 'kyukyusha', 'emergency.callAmbulance'],
    ['romaji with doubled vowels', 'koohii', 'restaurant.coffee'],
    ['English', 'Water', 'restaurant.water'],
    ['a misspelling', 'ambulanse', 'emergency.callAmbulance'],
    ['a mistyped kana', 'チエックイン', 'hotel.checkIn'],
    ['an answer that only its question lists', '会社員', 'immigration.occupation'],
  ])('finds a phrase from %s: %s', (description, query, expectedId) => {
    expect(listTopThreeIds(query)).toContain(expectedId);
  });

  it.each(LANGUAGE_CODES)('finds a phrase from its text in %s', (languageCode) => {
    const { id, translations } = getPhrase('hotel.haveReservation');

    expect(listTopThreeIds(translations[languageCode].text, languageCode)).toContain(id);
  });

  it.each(['ja', 'reading'])('ranks every phrase first for its exact %s', (field) => {
    const outrankedPhrases = listedPhrases.filter(
      (phrase) => searchPhrases(phrase[field], 'it')[0] !== phrase,
    );

    expect(outrankedPhrases.map((phrase) => phrase.id)).toEqual([]);
  });

  it('never returns a reply-only phrase', () => {
    expect(searchPhrases('はい', 'it').filter((phrase) => phrase.isReplyOnly)).toEqual([]);
  });

  it.each(['', '　', '？', '(', '\\', '.*', 'qqqq', '宇宙船', 'ぬぬぬ'])(
    'returns nothing for "%s"',
    (query) => {
      expect(searchPhrases(query, 'it')).toEqual([]);
    },
  );
});

import { chooseVoice } from './chooseVoice';

const buildVoice = ([identifier, language, quality = 'Default']) => ({
  identifier,
  language,
  quality,
});

const IOS_VOICES = [
  ['com.apple.speech.synthesis.voice.Bells', 'en-US'],
  ['com.apple.eloquence.en-US.Grandma', 'en-US'],
  ['com.apple.voice.compact.en-AU.Karen', 'en-AU'],
  ['com.apple.voice.compact.en-GB.Daniel', 'en-GB'],
  ['com.apple.voice.compact.en-US.Samantha', 'en-US'],
  ['com.apple.voice.compact.fr-CA.Amelie', 'fr-CA'],
  ['com.apple.voice.compact.fr-FR.Thomas', 'fr-FR'],
  ['com.apple.voice.compact.it-IT.Alice', 'it-IT'],
  ['com.apple.voice.enhanced.it-IT.Luca', 'it-IT', 'Enhanced'],
  ['com.apple.voice.compact.zh-HK.Sinji', 'zh-HK'],
  ['com.apple.voice.compact.zh-CN.Tingting', 'zh-CN'],
  ['com.apple.voice.compact.zh-TW.Meijia', 'zh-TW'],
].map(buildVoice);

const ANDROID_VOICES = [
  ['cmn-tw-x-ctc-network', 'zh-TW', 'Enhanced'],
  ['zh-TW-language', 'zh-TW', 'Enhanced'],
  ['cmn-tw-x-ctc-local', 'zh-TW'],
  ['yue-hk-x-jar-local', 'yue-HK'],
  ['zh-CN-SMTf00', 'zh-CN'],
  ['th-th-x-thc-local', 'th-TH'],
  ['nl-nl-x-tfb-local', 'nl-NL'],
  ['nl-be-x-bec-local', 'nl-BE'],
].map(buildVoice);

describe('chooseVoice', () => {
  it.each([
    ['en', null, 'Samantha'],
    ['en', 'GB', 'Daniel'],
    ['fr', 'CA', 'Amelie'],
    ['fr', 'CH', 'Thomas'],
    ['it', 'IT', 'Luca'],
    ['zh-Hans', 'HK', 'Tingting'],
    ['zh-Hant', 'HK', 'Meijia'],
    ['yue', 'HK', 'Sinji'],
  ])('gives %s in %s the iOS voice %s', (languageCode, countryCode, expectedName) => {
    expect(chooseVoice(IOS_VOICES, languageCode, countryCode).identifier).toContain(expectedName);
  });

  it.each([
    ['zh-Hant', 'TW', 'cmn-tw-x-ctc-local'],
    ['zh-Hans', 'SG', 'zh-CN-SMTf00'],
    ['yue', 'HK', 'yue-hk-x-jar-local'],
    ['th', 'TH', 'th-th-x-thc-local'],
    ['nl', 'BE', 'nl-be-x-bec-local'],
  ])('gives %s in %s the Android voice %s', (languageCode, countryCode, expected) => {
    expect(chooseVoice(ANDROID_VOICES, languageCode, countryCode).identifier).toBe(expected);
  });

  it.each([
    ['ko', 'KO_kr'],
    ['vi', 'vi'],
    ['zh-Hans', 'cmn-CN'],
    ['zh-Hant', 'zh-Hant-TW'],
  ])('accepts for %s the tag %s', (languageCode, tag) => {
    const voice = buildVoice(['engine-voice', tag]);

    expect(chooseVoice([voice], languageCode, null)).toBe(voice);
  });

  it.each([
    ['a sound effect', 'en', ['com.apple.speech.synthesis.voice.Bells', 'en-US']],
    ['an Eloquence voice', 'de', ['com.apple.eloquence.de-DE.Grandpa', 'de-DE']],
    ['a network voice', 'th', ['th-th-x-thc-network', 'th-TH']],
    ['Cantonese for Mandarin', 'zh-Hant', ['com.apple.voice.compact.zh-HK.Sinji', 'zh-HK']],
    ['Mandarin for Cantonese', 'yue', ['cmn-tw-x-ctc-local', 'zh-TW']],
    ['Chinese with no region', 'zh-Hans', ['engine-voice', 'zh']],
    ['a language whose code only starts alike', 'ko', ['kok-in-x-kod-local', 'kok-IN']],
  ])('refuses %s', (description, languageCode, voiceFields) => {
    expect(chooseVoice([buildVoice(voiceFields)], languageCode, null)).toBeNull();
  });
});

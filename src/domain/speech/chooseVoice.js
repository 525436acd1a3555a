import { sortBy } from '../../utils/sortBy';

// `zh` covers both Mandarin and Cantonese, so a Chinese voice must match a whole tag.
const CHINESE_TAGS = {
  'zh-Hans': ['zh-cn', 'zh-sg'],
  'zh-Hant': ['zh-tw'],
  yue: ['yue-hk', 'zh-hk', 'yue'],
};
const DEFAULT_REGIONS = { en: 'us', fr: 'fr', nl: 'nl', de: 'de', it: 'it', es: 'es' };
const SCRIPT_SUBTAG = /-han[st]/;
// Apple's sound effects (Bells, Zarvox), its Eloquence voices (Grandma) and the user's own voice.
const NOVELTY_IDENTIFIER = /^com\.apple\.(speech|eloquence)\./;
const NETWORK_IDENTIFIER = /-network$/i;

function getVoiceTag(voice) {
  return voice.language
    .toLowerCase()
    .replaceAll('_', '-')
    .replace(SCRIPT_SUBTAG, '')
    .replace(/^cmn/, 'zh');
}

function isVoiceUsable(voice, languageCode) {
  if (NOVELTY_IDENTIFIER.test(voice.identifier) || NETWORK_IDENTIFIER.test(voice.identifier))
    return false;
  const tag = getVoiceTag(voice);
  return CHINESE_TAGS[languageCode]?.includes(tag) ?? tag.split('-')[0] === languageCode;
}

function scoreVoice(voice, languageCode, countryCode) {
  const region = getVoiceTag(voice).split('-')[1] ?? '';
  let score = 0;
  if (region === countryCode?.toLowerCase()) score += 8;
  if (region === DEFAULT_REGIONS[languageCode]) score += 4;
  if (voice.identifier.endsWith('-local')) score += 2;
  if (voice.quality === 'Enhanced') score += 1;
  return score;
}

/**
 * Returns the best on-device voice of `languageCode`, preferring the accent of `countryCode`, or
 * null when `voices` has none. `countryCode` may be null.
 */
export function chooseVoice(voices, languageCode, countryCode) {
  const usableVoices = voices.filter((voice) => isVoiceUsable(voice, languageCode));
  return sortBy(usableVoices, (voice) => -scoreVoice(voice, languageCode, countryCode))[0] ?? null;
}

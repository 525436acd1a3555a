import { listSwitchLanguageCodes } from './languages';

it.each([
  ['TH', 'th', ['th', 'en']],
  ['BE', 'fr', ['fr', 'nl', 'en']],
  ['CH', 'de', ['de', 'fr', 'en']],
  ['CH', 'it', ['de', 'it', 'en']],
  ['CA', 'en', ['en', 'fr']],
  ['SG', 'en', ['en', 'zh-Hans']],
  ['HK', 'zh-Hans', ['yue', 'en', 'zh-Hans']],
  [null, 'it', ['en', 'it']],
])('in %s with %s chosen, the switch offers %j', (countryCode, chosenCode, expectedCodes) => {
  expect(listSwitchLanguageCodes(countryCode, chosenCode)).toEqual(expectedCodes);
});

import { SPECIMEN_FIELDS } from '../../../dev/fixtures/specimenPassport';
import { buildPassportCard } from './buildPassportCard';

function listFieldTexts(fields) {
  return buildPassportCard(fields)
    .blocks.filter(({ label }) => label.length > 0)
    .map(({ label, lines }) => [...label, ...lines].map(({ text }) => text));
}

it('labels every field in English and Japanese', () => {
  expect(listFieldTexts(SPECIMEN_FIELDS)).toEqual([
    ['Passport No.', '旅券番号', 'ZZ1234567'],
    ['Surname', '姓', 'MIHON'],
    ['Given names', '名', 'HANAKO'],
    ['Nationality', '国籍', 'JAPAN (JPN)'],
    ['Date of birth', '生年月日', '12 Apr 1961'],
    ['Date of issue', '発行年月日', '20 Feb 2023'],
    ['Date of expiry', '有効期間満了日', '20 Feb 2033'],
    ['Issuing authority', '発行官庁', 'MINISTRY OF FOREIGN AFFAIRS'],
  ]);
});

it('omits empty fields', () => {
  expect(listFieldTexts({ surname: 'MIHON', number: null })).toEqual([['Surname', '姓', 'MIHON']]);
});

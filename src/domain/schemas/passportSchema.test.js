import * as v from 'valibot';

import { SPECIMEN_FIELDS } from '../../../dev/fixtures/specimenPassport';
import { NEW_PASSPORT_FIELDS, passportSchema } from './passportSchema';

const parsePassport = (changes) => v.safeParse(passportSchema, { ...SPECIMEN_FIELDS, ...changes });

it('accepts a passport whose optional fields are empty', () => {
  expect(v.parse(passportSchema, NEW_PASSPORT_FIELDS)).toEqual(NEW_PASSPORT_FIELDS);
});

it('accepts a number of 20 characters', () => {
  expect(parsePassport({ number: 'A'.repeat(20) }).success).toBe(true);
});

it.each([
  ['number', ' ｔｋ　１２３ー４５６７ ', 'TK1234567'],
  ['surname', ' ｙａｍａｄａ  (smith) ', 'YAMADA (SMITH)'],
  ['givenNames', '　', null],
  ['nationality', 'ｊａｐａｎ', 'JPN'],
  ['nationality', '日本', 'JPN'],
  ['nationality', 'kor', 'KOR'],
])('normalizes %s %j to %j', (name, text, expectedValue) => {
  expect(parsePassport({ [name]: text })).toMatchObject({
    success: true,
    output: { [name]: expectedValue },
  });
});

it.each([
  ['number', 'A'.repeat(21), 'passportNumberTooLong'],
  ['number', 'てぃー123', 'invalidPassportNumber'],
  ['nationality', 'KOREA', 'invalidNationality'],
  ['issueDate', '1961-04-11', 'issueDateBeforeBirthDate'],
  ['expiryDate', '2023-02-20', 'expiryDateNotAfterIssueDate'],
])('rejects %s %j with %s', (name, value, expectedMessage) => {
  const { issues } = parsePassport({ [name]: value });

  expect(v.flatten(issues).nested).toEqual({ [name]: [expectedMessage] });
});

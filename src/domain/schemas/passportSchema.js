import * as v from 'valibot';

import { normalizeCode } from '../../utils/normalizeText';
import {
  checkFieldPair,
  createOptionalTextSchema,
  dateSchema,
  optionalTextSchema,
} from './fieldSchemas';

const MAX_NUMBER_LENGTH = 20;
// A Japanese passport prints its nationality as JAPAN.
const JAPAN_ALIASES = ['JAPAN', 'JP', '日本', '日本国'];

/** The values with which the editor starts: those that most Japanese passports share. */
export const NEW_PASSPORT_FIELDS = {
  surname: null,
  givenNames: null,
  number: null,
  nationality: 'JPN',
  birthDate: null,
  issueDate: null,
  expiryDate: null,
  authority: 'MINISTRY OF FOREIGN AFFAIRS',
};

const normalizeNumber = (text) => normalizeCode(text).replace(/[ -]/g, '');

function normalizeNationality(text) {
  const code = normalizeCode(text);
  return JAPAN_ALIASES.includes(code) ? 'JPN' : code;
}

const upperCaseTextSchema = v.pipe(
  optionalTextSchema,
  v.transform((text) => text && text.toUpperCase()),
);
const optionalDateSchema = v.nullish(dateSchema, null);

export const passportSchema = v.pipe(
  v.object({
    surname: upperCaseTextSchema,
    givenNames: upperCaseTextSchema,
    number: createOptionalTextSchema(
      normalizeNumber,
      v.maxLength(MAX_NUMBER_LENGTH, 'passportNumberTooLong'),
      v.regex(/^[A-Z0-9]+$/, 'invalidPassportNumber'),
    ),
    nationality: createOptionalTextSchema(
      normalizeNationality,
      v.regex(/^[A-Z]{3}$/, 'invalidNationality'),
    ),
    birthDate: optionalDateSchema,
    issueDate: optionalDateSchema,
    expiryDate: optionalDateSchema,
    authority: upperCaseTextSchema,
  }),
  checkFieldPair(
    'birthDate',
    'issueDate',
    (birthDate, issueDate) => !birthDate || !issueDate || issueDate >= birthDate,
    'issueDateBeforeBirthDate',
  ),
  checkFieldPair(
    'issueDate',
    'expiryDate',
    (issueDate, expiryDate) => !issueDate || !expiryDate || expiryDate > issueDate,
    'expiryDateNotAfterIssueDate',
  ),
);

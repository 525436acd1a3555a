// Building blocks of the record schemas. Each normalizes typed input and turns empty text into
// null. An issue's message is a key under `validation` in the interface text.
import * as v from 'valibot';

import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH, MAX_TRIP_DAYS } from '../../config/limits';
import { COUNTRY_CODES } from '../../data/countries';
import { isValidDate, isValidDateTime, isValidTime } from '../../utils/calendarDates';
import {
  normalizeCode,
  normalizeMultilineText,
  normalizeSingleLineText,
} from '../../utils/normalizeText';

/** The `limit` that the message of each of these errors names. */
export const LIMITS_BY_ERROR = {
  textTooLong: MAX_TEXT_LENGTH,
  noteTooLong: MAX_NOTE_LENGTH,
  tripTooLong: MAX_TRIP_DAYS,
};

function checkMaxCharacters(maxLength, message) {
  return v.check((text) => text.length <= maxLength || [...text].length <= maxLength, message);
}

/** Creates a schema for optional text; `checks` run on the normalized text unless it is empty. */
export function createOptionalTextSchema(normalize, ...checks) {
  return v.pipe(
    v.nullish(v.string('invalid'), ''),
    v.transform((text) => normalize(text) || null),
    v.nullable(v.pipe(v.string(), ...checks)),
  );
}

export function createOptionalEnumSchema(values) {
  return v.nullish(v.picklist(values, 'invalid'), null);
}

const textLengthCheck = checkMaxCharacters(MAX_TEXT_LENGTH, 'textTooLong');

export const optionalTextSchema = createOptionalTextSchema(
  normalizeSingleLineText,
  textLengthCheck,
);
export const optionalCodeSchema = createOptionalTextSchema(normalizeCode, textLengthCheck);
export const optionalAddressSchema = createOptionalTextSchema(
  normalizeMultilineText,
  textLengthCheck,
);
export const optionalNoteSchema = createOptionalTextSchema(
  normalizeMultilineText,
  checkMaxCharacters(MAX_NOTE_LENGTH, 'noteTooLong'),
);

export const dateSchema = v.pipe(v.string('required'), v.check(isValidDate, 'invalid'));
export const timeSchema = v.pipe(v.string('required'), v.check(isValidTime, 'invalid'));
export const dateTimeSchema = v.pipe(
  v.string('required'),
  v.check(isValidDateTime, 'dateTimeIncomplete'),
);

export const optionalCountryCodeSchema = createOptionalEnumSchema(COUNTRY_CODES);

/** Creates an object check on two fields that reports `message` on `secondField`. */
export function checkFieldPair(firstField, secondField, isValid, message) {
  return v.forward(
    v.partialCheck(
      [[firstField], [secondField]],
      (record) => isValid(record[firstField], record[secondField]),
      message,
    ),
    [secondField],
  );
}

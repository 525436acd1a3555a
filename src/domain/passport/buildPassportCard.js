import labels from '../../data/passportLabels.json';
import { formatDateWithYear } from '../../utils/formatDates';
import { createBlock, createCard, createLiteralLine } from '../cards/cardModel';
import { detectTextLanguage } from '../cards/readability';

const FIELD_NAMES = [
  'number',
  'surname',
  'givenNames',
  'nationality',
  'birthDate',
  'issueDate',
  'expiryDate',
  'authority',
];
const DATE_FIELD_NAMES = ['birthDate', 'issueDate', 'expiryDate'];

/** Returns the field `name` of `fields` as it is shown in `language`, or null when it is empty. */
export function formatPassportField(fields, name, language) {
  const value = fields[name];
  if (value && DATE_FIELD_NAMES.includes(name)) return formatDateWithYear(value, language);
  return name === 'nationality' && value === 'JPN' ? 'JAPAN (JPN)' : value;
}

function createBilingualLines({ en, ja }) {
  return [createLiteralLine('primary', en, 'en'), createLiteralLine('translation', ja, 'ja')];
}

function createFieldBlock(fields, name) {
  const text = formatPassportField(fields, name, 'en');
  return createBlock(
    name === 'number' ? 'hero' : 'field',
    [createLiteralLine('primary', text, detectTextLanguage(text))],
    createBilingualLines(labels[name]),
  );
}

/** Builds the read-only card for a police desk or a Japanese mission. It omits empty fields. */
export function buildPassportCard(fields) {
  return createCard({
    ref: { type: 'passport' },
    type: 'passport',
    languageCode: 'en',
    blocks: [
      createBlock('request', createBilingualLines(labels.statement)),
      ...FIELD_NAMES.filter((name) => fields[name]).map((name) => createFieldBlock(fields, name)),
    ],
  });
}

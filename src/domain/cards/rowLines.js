import { createUserLine } from './cardModel';
import { isUnreadableIn } from './readability';

/**
 * Creates a line from the first of the row's `fields` that is readable in `countryCode`, or else
 * from the first that has text. When all are empty, the line links to `fieldRef.field`.
 */
export function createRowLine(role, row, fields, { fieldRef, countryCode }) {
  const filledFields = fields.filter((name) => row[name]);
  const field =
    filledFields.find((name) => !isUnreadableIn(row[name], countryCode)) ??
    filledFields[0] ??
    fieldRef.field;
  return createUserLine(role, row[field], { fieldRef: { ...fieldRef, field }, countryCode });
}

export function createStayFieldRef(stay, field, name = field) {
  return { name, collection: 'stays', rowId: stay.id, field };
}

/** Creates the line with a stay's name, in the spelling of the booking where that is readable. */
export function createStayNameLine(role, stay, countryCode) {
  return createRowLine(role, stay, ['name', 'localName'], {
    fieldRef: createStayFieldRef(stay, 'name', 'lodgingName'),
    countryCode,
  });
}

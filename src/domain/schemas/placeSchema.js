import * as v from 'valibot';

import {
  checkFieldPair,
  dateSchema,
  optionalAddressSchema,
  optionalCountryCodeSchema,
  optionalNoteSchema,
  optionalTextSchema,
  timeSchema,
} from './fieldSchemas';

export const placeSchema = v.pipe(
  v.object({
    name: optionalTextSchema,
    localName: optionalTextSchema,
    address: optionalAddressSchema,
    date: v.nullish(dateSchema, null),
    time: v.nullish(timeSchema, null),
    note: optionalNoteSchema,
    isDestinationCard: v.boolean('invalid'),
    countryCode: optionalCountryCodeSchema,
  }),
  checkFieldPair('localName', 'name', (localName, name) => Boolean(localName || name), 'required'),
);

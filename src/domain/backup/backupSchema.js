// The records of a backup file: the editors' schemas, plus the fields that the app itself sets.
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { dietProfileSchema } from '../schemas/dietProfileSchema';
import { dateSchema } from '../schemas/fieldSchemas';
import { flightSchema } from '../schemas/flightSchema';
import { placeSchema } from '../schemas/placeSchema';
import { rateOverrideSchema } from '../schemas/rateOverrideSchema';
import { staySchema } from '../schemas/staySchema';
import { tripSchema } from '../schemas/tripSchema';

// RFC 3339 allows a space in place of the T between a date and a time.
const fileDateTimeSchema = v.nullish(
  v.pipe(
    v.string(),
    v.transform((text) => text.replace(' ', 'T')),
  ),
);
const fileFlightSchema = v.pipe(
  v.looseObject({ departLocal: fileDateTimeSchema, arriveLocal: fileDateTimeSchema }),
  flightSchema,
);

const ROW_SCHEMAS = {
  flights: fileFlightSchema,
  stays: staySchema,
  places: placeSchema,
  dietProfiles: dietProfileSchema,
};

export const ROW_COLLECTIONS = Object.keys(ROW_SCHEMAS);

export function countTripRows(trip) {
  return ROW_COLLECTIONS.reduce((rowCount, collection) => rowCount + trip[collection].length, 0);
}

// The app compares timestamps as strings, so each is converted to UTC.
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => parseISO(text)),
  v.date(),
  v.transform((date) => date.toISOString()),
);
const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

const extendSchema = (schema, entries) => v.intersect([v.object(entries), schema]);

function createRowListSchema(collection) {
  return v.array(extendSchema(ROW_SCHEMAS[collection], { id: idSchema }));
}

const backupTripSchema = extendSchema(tripSchema, {
  id: idSchema,
  stayExemptDates: v.array(dateSchema),
  status: v.picklist(['active', 'shelved']),
  shelvedAt: v.nullish(timestampSchema, null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ...Object.fromEntries(ROW_COLLECTIONS.map((name) => [name, createRowListSchema(name)])),
});

export const backupSchema = v.object({
  exportedAt: timestampSchema,
  trips: v.array(backupTripSchema),
  favoritePhraseIds: v.array(v.string()),
  rateOverrides: v.array(extendSchema(rateOverrideSchema, { updatedAt: timestampSchema })),
});

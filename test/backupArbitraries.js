// fast-check generators of the data that a user can store. Typed values pass through the editors'
// schemas, as they do on Save.
import * as fc from 'fast-check';
import * as v from 'valibot';

import { buildTrip } from '../dev/fixtures/factories';
import { ALLERGEN_IDS } from '../src/data/allergens';
import { COUNTRY_CODES, getCountry } from '../src/data/countries';
import { listScenePhrases, SCENES } from '../src/data/phrases';
import {
  dietProfileSchema,
  PERSON_TYPES,
  SEVERITIES,
} from '../src/domain/schemas/dietProfileSchema';
import { FLIGHT_DIRECTIONS, flightSchema } from '../src/domain/schemas/flightSchema';
import { placeSchema } from '../src/domain/schemas/placeSchema';
import { BOOKING_CHANNELS, staySchema } from '../src/domain/schemas/staySchema';
import { TRIP_PURPOSES, tripSchema } from '../src/domain/schemas/tripSchema';
import { shiftDate } from '../src/utils/calendarDates';

const pickFrom = (values) => fc.constantFrom(...values);
const pickDate = (min, max) =>
  fc.integer({ min, max }).map((offset) => shiftDate('2027-01-01', offset));

const text = fc.option(
  fc.oneof(
    fc.string({ unit: 'grapheme' }),
    pickFrom(['B&B <Roma> {{x}} $t(a)', '"\\\'; --', '山田\nはなこ', 'โรงแรมบ้านริมน้ำ', '\uFFFD']),
  ),
);
const earlyDate = pickDate(0, 100);
const lateDate = pickDate(101, 365);
const dateTime = earlyDate.map((date) => `${date}T23:15`);
const timestamp = fc
  .date({ min: new Date(2020, 0), max: new Date(2040, 0), noInvalidDate: true })
  .map((date) => date.toISOString());
const allergenId = pickFrom(ALLERGEN_IDS);

function createSavedRecord(schema, fields) {
  return fc
    .record(fields)
    .filter((values) => v.is(schema, values))
    .map((values) => ({ id: crypto.randomUUID(), ...v.parse(schema, values) }));
}

const flight = createSavedRecord(flightSchema, {
  direction: pickFrom(FLIGHT_DIRECTIONS),
  flightNo: fc.option(fc.stringMatching(/^[A-Z]{2}\d{1,4}$/)),
  airline: text,
  fromIata: fc.option(fc.stringMatching(/^[A-Z]{3}$/)),
  toIata: fc.option(fc.stringMatching(/^[A-Z]{3}$/)),
  departLocal: dateTime,
  arriveLocal: fc.option(dateTime),
});

const coordinate = fc.option(fc.integer({ min: -9e7, max: 9e7 }).map((value) => value / 1e6));

const stay = createSavedRecord(staySchema, {
  name: text,
  address: text,
  lat: coordinate,
  lng: coordinate,
  checkIn: earlyDate,
  checkOut: lateDate,
  guestName: text,
  bookingRef: fc.option(fc.string()),
  channel: fc.option(pickFrom(BOOKING_CHANNELS)),
  channelNote: text,
  localName: text,
  localAddress: text,
  phone: fc.option(fc.string()),
  countryCode: fc.option(pickFrom(COUNTRY_CODES)),
});

const place = createSavedRecord(placeSchema, {
  name: text,
  localName: text,
  address: text,
  date: fc.option(earlyDate),
  time: pickFrom([null, '00:00', '23:59']),
  note: text,
  isDestinationCard: fc.boolean(),
  countryCode: fc.option(pickFrom(COUNTRY_CODES)),
});

const dietProfile = fc.uniqueArray(allergenId).chain((items) =>
  createSavedRecord(dietProfileSchema, {
    personType: pickFrom(PERSON_TYPES),
    personName: text,
    items: fc.constant(items),
    freeText: text,
    severity: pickFrom(SEVERITIES),
    severityOverrides: fc
      .subarray(items)
      .map((itemIds) => Object.fromEntries(itemIds.map((itemId) => [itemId, 'severe']))),
  }),
);

const shelvedTrip = fc
  .record({
    values: createSavedRecord(tripSchema, {
      destinationCode: pickFrom(COUNTRY_CODES),
      startDate: earlyDate,
      endDate: lateDate,
      title: text,
      purpose: fc.option(pickFrom(TRIP_PURPOSES)),
      purposeNote: text,
      occupation: text,
      companionCount: fc.nat(99),
      companionRelation: text,
    }),
    stayExemptDates: fc.uniqueArray(earlyDate),
    shelvedAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
    flights: fc.array(flight, { maxLength: 3 }),
    stays: fc.array(stay, { maxLength: 3 }),
    places: fc.array(place, { maxLength: 3 }),
    dietProfiles: fc.array(dietProfile, { maxLength: 3 }),
  })
  .map(({ values, ...fields }) => buildTrip({ ...values, ...fields, status: 'shelved' }));

const trips = fc
  .tuple(fc.array(shelvedTrip, { maxLength: 4 }), fc.nat(4))
  .map(([shelvedTrips, activeIndex]) =>
    shelvedTrips.map((trip, index) =>
      index === activeIndex ? { ...trip, status: 'active', shelvedAt: null } : trip,
    ),
  );

const rateOverride = fc.record({
  currency: pickFrom(COUNTRY_CODES.map((code) => getCountry(code).currency)),
  jpyPerUnit: pickFrom(['150', '163.25', '0.0058', '1.234567891']),
  updatedAt: timestamp,
});

export const storedDataArbitrary = fc.record({
  trips,
  favoritePhraseIds: fc.uniqueArray(
    pickFrom(SCENES.flatMap(listScenePhrases).map((phrase) => phrase.id)),
  ),
  rateOverrides: fc.uniqueArray(rateOverride, { selector: (rate) => rate.currency }),
});

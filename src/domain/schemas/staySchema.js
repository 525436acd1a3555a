import * as v from 'valibot';

import {
  checkFieldPair,
  createOptionalEnumSchema,
  dateSchema,
  optionalAddressSchema,
  optionalCodeSchema,
  optionalCountryCodeSchema,
  optionalTextSchema,
} from './fieldSchemas';

export const BOOKING_CHANNELS = ['direct', 'travelAgency', 'bookingSite', 'other'];

function createCoordinateSchema(maxDegrees) {
  return v.nullish(
    v.pipe(
      v.number('invalid'),
      v.minValue(-maxDegrees, 'invalid'),
      v.maxValue(maxDegrees, 'invalid'),
    ),
    null,
  );
}

export const staySchema = v.pipe(
  v.object({
    name: optionalTextSchema,
    address: optionalAddressSchema,
    lat: createCoordinateSchema(90),
    lng: createCoordinateSchema(180),
    checkIn: dateSchema,
    checkOut: dateSchema,
    guestName: optionalTextSchema,
    bookingRef: optionalCodeSchema,
    channel: createOptionalEnumSchema(BOOKING_CHANNELS),
    channelNote: optionalTextSchema,
    localName: optionalTextSchema,
    localAddress: optionalAddressSchema,
    phone: optionalCodeSchema,
    countryCode: optionalCountryCodeSchema,
  }),
  checkFieldPair(
    'checkIn',
    'checkOut',
    (checkIn, checkOut) => checkOut > checkIn,
    'checkOutNotAfterCheckIn',
  ),
);

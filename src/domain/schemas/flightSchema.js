import * as v from 'valibot';

import { normalizeCode } from '../../utils/normalizeText';
import { createOptionalTextSchema, dateTimeSchema, optionalTextSchema } from './fieldSchemas';

export const FLIGHT_DIRECTIONS = ['outbound', 'return', 'other'];
export const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;

/** Normalizes `ｎｈ　２１５便` and `NH-215` to `NH215`. */
export function normalizeFlightNumber(text) {
  return normalizeCode(text).replace(/[\s-]|便$/g, '');
}

const airportCodeSchema = createOptionalTextSchema(
  normalizeCode,
  v.regex(AIRPORT_CODE_PATTERN, 'invalidAirportCode'),
);

// There is no order check on the two times: a flight across the date line arrives before it departs.
export const flightSchema = v.object({
  direction: v.picklist(FLIGHT_DIRECTIONS, 'required'),
  flightNo: createOptionalTextSchema(
    normalizeFlightNumber,
    v.regex(/^[A-Z0-9/]{1,20}$/, 'invalidFlightNumber'),
  ),
  airline: optionalTextSchema,
  fromIata: airportCodeSchema,
  toIata: airportCodeSchema,
  departLocal: dateTimeSchema,
  arriveLocal: v.nullish(dateTimeSchema, null),
});

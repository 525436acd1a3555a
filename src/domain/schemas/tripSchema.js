import * as v from 'valibot';

import { MAX_COMPANION_COUNT, MAX_TRIP_DAYS } from '../../config/limits';
import { COUNTRY_CODES } from '../../data/countries';
import { countTripDays } from '../trips/durations';
import {
  checkFieldPair,
  createOptionalEnumSchema,
  dateSchema,
  optionalTextSchema,
} from './fieldSchemas';

export const TRIP_PURPOSES = ['sightseeing', 'business', 'visitingFamily', 'transit', 'other'];

export const tripSchema = v.pipe(
  v.object({
    destinationCode: v.picklist(COUNTRY_CODES, 'required'),
    startDate: dateSchema,
    endDate: dateSchema,
    title: optionalTextSchema,
    purpose: createOptionalEnumSchema(TRIP_PURPOSES),
    purposeNote: optionalTextSchema,
    occupation: optionalTextSchema,
    companionCount: v.pipe(
      v.number('invalid'),
      v.integer('invalid'),
      v.minValue(0, 'invalid'),
      v.maxValue(MAX_COMPANION_COUNT, 'invalid'),
    ),
    companionRelation: optionalTextSchema,
  }),
  checkFieldPair(
    'startDate',
    'endDate',
    (startDate, endDate) => endDate >= startDate,
    'endDateBeforeStartDate',
  ),
  checkFieldPair(
    'startDate',
    'endDate',
    (startDate, endDate) => countTripDays({ startDate, endDate }) <= MAX_TRIP_DAYS,
    'tripTooLong',
  ),
);

import * as v from 'valibot';

import { ALLERGEN_IDS } from '../../data/allergens';
import { optionalNoteSchema, optionalTextSchema } from './fieldSchemas';

export const PERSON_TYPES = ['self', 'child', 'companion'];
export const SEVERITIES = ['avoid', 'severe'];

export const EMPTY_DIET_PROFILE = {
  personType: 'self',
  personName: null,
  items: [],
  freeText: null,
  severity: 'avoid',
  severityOverrides: {},
};

const severitySchema = v.picklist(SEVERITIES, 'invalid');

const itemIdsSchema = v.pipe(
  v.array(v.string('invalid'), 'invalid'),
  v.everyItem((itemId) => ALLERGEN_IDS.includes(itemId), 'unknownFood'),
  v.transform((itemIds) => [...new Set(itemIds)]),
);

export const dietProfileSchema = v.object({
  personType: v.picklist(PERSON_TYPES, 'invalid'),
  personName: optionalTextSchema,
  items: itemIdsSchema,
  freeText: optionalNoteSchema,
  severity: severitySchema,
  severityOverrides: v.record(v.string(), severitySchema, 'invalid'),
});

import * as v from 'valibot';

import { optionalNoteSchema, optionalTextSchema } from './fieldSchemas';

export const PERSON_TYPES = ['self', 'child', 'companion'];
export const SEVERITIES = ['avoid', 'severe'];

const severitySchema = v.picklist(SEVERITIES, 'invalid');

export const dietProfileSchema = v.object({
  personType: v.picklist(PERSON_TYPES, 'invalid'),
  personName: optionalTextSchema,
  items: v.array(v.string('invalid'), 'invalid'),
  freeText: optionalNoteSchema,
  severity: severitySchema,
  severityOverrides: v.record(v.string(), severitySchema, 'invalid'),
});

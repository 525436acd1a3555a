import * as v from 'valibot';

import { hasRestriction } from '../allergy/severity';
import { dietProfileSchema, EMPTY_DIET_PROFILE } from './dietProfileSchema';

function convertToProfile({ hasNoRestrictions, ...profile }) {
  const { personType, personName } = profile;
  return hasNoRestrictions ? { ...EMPTY_DIET_PROFILE, personType, personName } : profile;
}

/** Turns the editor's values into a profile. An empty form is not taken as "no restrictions". */
export const dietProfileFormSchema = v.pipe(
  v.object({ ...dietProfileSchema.entries, hasNoRestrictions: v.boolean() }),
  v.forward(
    v.check((values) => values.hasNoRestrictions || hasRestriction(values), 'restrictionRequired'),
    ['items'],
  ),
  v.transform(convertToProfile),
);

/** Returns the editor's values for `savedProfile`, or for a new profile of `personType`. */
export function getDietProfileFormValues(savedProfile, personType) {
  const profile = savedProfile ?? { ...EMPTY_DIET_PROFILE, personType };
  return {
    ...profile,
    personName: profile.personName ?? '',
    freeText: profile.freeText ?? '',
    hasNoRestrictions: Boolean(savedProfile) && !hasRestriction(savedProfile),
  };
}

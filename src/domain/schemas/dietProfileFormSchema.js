import * as v from 'valibot';

import { listPersonTypes } from '../allergy/listPersonTypes';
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

export function convertToFormValues(profile) {
  return {
    ...profile,
    personName: profile.personName ?? '',
    freeText: profile.freeText ?? '',
    hasNoRestrictions: !hasRestriction(profile),
  };
}

/** Returns the editor's values for a new profile of `trip`. */
export function prefillDietProfile(trip, initialValues) {
  return {
    ...convertToFormValues(EMPTY_DIET_PROFILE),
    personType: listPersonTypes(trip.dietProfiles)[0],
    hasNoRestrictions: false,
    ...initialValues,
  };
}

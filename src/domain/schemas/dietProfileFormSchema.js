import * as v from 'valibot';

import { listPersonTypes } from '../allergy/listPersonTypes';
import { hasRestriction, selectRestrictions } from '../allergy/severity';
import { dietProfileSchema, EMPTY_DIET_PROFILE } from './dietProfileSchema';

function convertToProfile({ hasNoRestrictions, ...profile }) {
  const { personType, personName } = profile;
  if (hasNoRestrictions) return { ...EMPTY_DIET_PROFILE, personType, personName };
  return { ...profile, severity: profile.severity ?? EMPTY_DIET_PROFILE.severity };
}

function hasEverySeverity(values) {
  return values.hasNoRestrictions || !hasRestriction(selectRestrictions(values, null));
}

/**
 * Turns the editor's values into a profile. An empty form is not taken as "no restrictions", and
 * `severity` has no default, because a card with `avoid` does not mention an allergy.
 */
export const dietProfileFormSchema = v.pipe(
  v.object({
    ...dietProfileSchema.entries,
    severity: v.nullable(dietProfileSchema.entries.severity),
    hasNoRestrictions: v.boolean(),
  }),
  v.forward(
    v.check((values) => values.hasNoRestrictions || hasRestriction(values), 'restrictionRequired'),
    ['items'],
  ),
  v.forward(v.check(hasEverySeverity, 'severityRequired'), ['severity']),
  v.transform(convertToProfile),
);

export function convertToFormValues(profile) {
  return {
    ...profile,
    personName: profile.personName ?? '',
    freeText: profile.freeText ?? '',
    severity: hasRestriction(profile) ? profile.severity : null,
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

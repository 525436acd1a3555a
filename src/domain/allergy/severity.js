import { getFood } from '../../data/allergens';

/** A saved profile without a restriction is the answer "no restrictions". */
export function hasRestriction(profile) {
  return profile.items.length > 0 || Boolean(profile.freeText);
}

export function getItemSeverity(profile, itemId) {
  if (getFood(itemId).isNeverSevere) return 'avoid';
  return profile.severityOverrides[itemId] ?? profile.severity;
}

/** Returns the `{ items, freeText }` of `profile` that have `severity`. */
export function selectRestrictions(profile, severity) {
  return {
    items: profile.items.filter((itemId) => getItemSeverity(profile, itemId) === severity),
    freeText: profile.severity === severity ? profile.freeText : null,
  };
}

export function hasSevereRestriction(profile) {
  return hasRestriction(selectRestrictions(profile, 'severe'));
}

/** Returns the name of each item, from `getName(food)`, and the free text; severe ones first. */
export function listRestrictionNames(profile, getName) {
  return ['severe', 'avoid'].flatMap((severity) => {
    const { items, freeText } = selectRestrictions(profile, severity);
    const itemNames = items.map((itemId) => getName(getFood(itemId)));
    return freeText ? [...itemNames, ...freeText.split(/\n+/)] : itemNames;
  });
}

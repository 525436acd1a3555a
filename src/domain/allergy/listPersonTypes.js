import { PERSON_TYPES } from '../schemas/dietProfileSchema';

const isSelf = (profile) => profile?.personType === 'self';

/** Returns the person types open to `editedProfile`, or to a new profile. A trip has one `self`. */
export function listPersonTypes(profiles, editedProfile) {
  if (isSelf(editedProfile) || !profiles.some(isSelf)) return PERSON_TYPES;
  return PERSON_TYPES.filter((personType) => personType !== 'self');
}

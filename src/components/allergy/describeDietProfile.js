import { getFoodName } from '../../domain/allergy/foodNames';
import { listRestrictionNames } from '../../domain/allergy/severity';

/** Returns who `profile` is about as `title`, and what they cannot eat as `subtitle`. */
export function describeDietProfile(profile, { t, language }) {
  const personType = t(`allergy.personTypes.${profile.personType}`);
  const names = listRestrictionNames(profile, (food) => getFoodName(food, language));

  return {
    title: profile.personName
      ? t('allergy.namedPerson', { personType, personName: profile.personName })
      : personType,
    subtitle: names.join(t('allergy.listSeparator')) || t('allergy.noRestrictions'),
  };
}

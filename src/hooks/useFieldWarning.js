import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * Returns the message for the warning code from `findWarning(values, name)`, or null. The caller
 * re-renders only when that code changes, whichever field is edited.
 */
export function useFieldWarning(name, findWarning) {
  const { t } = useTranslation();
  const warningCode = useWatch({ compute: (values) => findWarning(values, name) });
  return warningCode && t(`warnings.${warningCode}`);
}

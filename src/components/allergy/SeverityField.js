import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SEVERITIES } from '../../domain/schemas/dietProfileSchema';
import { ChipField } from '../forms/ChipField';
import { SEVERITY_STYLES } from './severityStyles';

export function SeverityField() {
  const { t } = useTranslation();
  const selectedSeverity = useWatch({ name: 'severity' });

  return (
    <ChipField
      name="severity"
      label={t('allergy.severity')}
      hint={t(`allergy.severityHints.${selectedSeverity ?? 'unselected'}`)}
      options={SEVERITIES.map((severity) => ({
        value: severity,
        label: t(`allergy.severities.${severity}`),
        ...SEVERITY_STYLES[severity],
      }))}
    />
  );
}

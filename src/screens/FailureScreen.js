import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { colors } from '../styles/tokens';

const ICONS_BY_CAUSE = {
  database: 'file-tray-full-outline',
  newerDatabase: 'arrow-up-circle-outline',
  render: 'construct-outline',
};

export function FailureScreen({ cause, onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon={ICONS_BY_CAUSE[cause]}
        iconColor={colors.warning}
        title={t(`failure.${cause}.title`)}
        message={t(`failure.${cause}.message`)}
      >
        {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
      </EmptyState>
    </Screen>
  );
}

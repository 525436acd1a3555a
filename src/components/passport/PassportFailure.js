import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../hooks/useGuardedAction';
import { usePassportLockStore } from '../../hooks/useStores';
import { colors } from '../../styles/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { DeleteButton } from '../forms/DeleteButton';
import { OpenSystemSettingsButton } from './OpenSystemSettingsButton';

const ICONS_BY_CAUSE = { noPasscode: 'keypad', keyLost: 'key', readFailed: 'alert-circle' };

/** Explains why the passport cannot be opened, and offers what the user can do about `cause`. */
export function PassportFailure({ cause }) {
  const { t } = useTranslation();
  const runAction = useGuardedAction();
  const { lockPassport, resetPassport } = usePassportLockStore((state) => state);
  const hasNoPasscode = cause === 'noPasscode';

  return (
    <Screen header={<ScreenHeader title={t('passport.title')} />}>
      <EmptyState
        icon={ICONS_BY_CAUSE[cause]}
        iconColor={colors.warning}
        title={t(`passport.failure.${cause}.title`)}
        message={t(`passport.failure.${cause}.message`)}
      >
        {hasNoPasscode ? (
          <OpenSystemSettingsButton />
        ) : (
          // The gate starts a new attempt whenever the passport is locked.
          <Button icon="refresh" label={t('common.retry')} onPress={lockPassport} />
        )}
        <DeleteButton
          label={hasNoPasscode ? t('passport.deleteAndUnlock') : t('passport.deleteAndReenter')}
          title={t('passport.deleteTitle')}
          message={t('passport.deleteMessage')}
          onDelete={() =>
            runAction(resetPassport, { failureMessage: t('errors.passportDeleteFailed') })
          }
        />
      </EmptyState>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { usePreferenceStore } from '../../hooks/useStores';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { PassportHero } from './PassportHero';

/** The opaque screen that replaces the passport whenever its data must not be seen. */
export function PassportCover() {
  const { t } = useTranslation();
  const isLockEnabled = usePreferenceStore((state) => state.settings.passportLock);

  return (
    <Screen header={<ScreenHeader title={t('passport.title')} />}>
      {isLockEnabled && (
        <PassportHero
          badgeIcon="lock-closed"
          title={t('passport.lock.title')}
          message={t('passport.lock.message')}
        />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DeleteButton } from '../components/forms/DeleteButton';
import { PassportHero } from '../components/passport/PassportHero';
import { PassportImagePanel } from '../components/passport/PassportImagePanel';
import { PassportLockSwitch } from '../components/passport/PassportLockSwitch';
import { PassportPage } from '../components/passport/PassportPage';
import { EditButton } from '../components/tools/EditButton';
import { useExpiryWarning } from '../hooks/useExpiryWarning';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { usePassport, usePassportStore } from '../hooks/useStores';

export function PassportScreen({ navigation }) {
  const { t } = useTranslation();
  const runAction = useGuardedAction();
  const { fields, imageUri } = usePassport();
  const deletePassport = usePassportStore((state) => state.deletePassport);
  const describeExpiry = useExpiryWarning();
  const expiryWarning = describeExpiry(fields?.expiryDate);
  const hasCopy = Boolean(fields ?? imageUri);
  const openEditor = () => navigation.navigate('PassportEditor');
  const openCard = () => navigation.navigate('PassportCard');

  function deleteCopy() {
    runAction(deletePassport, {
      successMessage: t('passport.deleted'),
      failureMessage: t('errors.passportDeleteFailed'),
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('passport.title')}>
          {fields && <EditButton label={t('passport.edit')} onPress={openEditor} />}
        </ScreenHeader>
      }
      footer={
        fields ? (
          <Button icon="expand" label={t('passport.show')} onPress={openCard} />
        ) : (
          <Button icon="pencil" label={t('passport.enter')} onPress={openEditor} />
        )
      }
    >
      {expiryWarning && <Notice {...expiryWarning} />}
      {fields && <PassportPage fields={fields} onPress={openCard} />}
      {!hasCopy && (
        <PassportHero
          badgeIcon="shield-checkmark"
          title={t('passport.emptyTitle')}
          message={t('passport.emptyMessage')}
        />
      )}
      <Notice message={t('passport.banner')} />
      {hasCopy && <PassportLockSwitch />}
      <PassportImagePanel />
      {hasCopy && (
        <DeleteButton
          label={t('passport.delete')}
          title={t('passport.deleteTitle')}
          message={t('passport.deleteMessage')}
          onDelete={deleteCopy}
        />
      )}
    </Screen>
  );
}

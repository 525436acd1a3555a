import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { formatContactName } from '../../domain/emergency/formatContactName';
import { formatPhoneNumber } from '../../domain/emergency/formatPhoneNumber';
import { useDialer } from '../../hooks/useDialer';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { colors } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Notice } from '../common/Notice';

const MAX_SHORT_CODE_LENGTH = 6;

function getTitle(contact, countryCode, { t, language }) {
  return ['service', 'general'].includes(contact.group)
    ? t(`call.titles.${contact.id}`, {
        country: getInterfaceName(getCountry(countryCode), language),
      })
    : t('call.titles.other', { name: formatContactName(contact, language) });
}

/** The confirmation before every call in the app. `contact` is from `listEmergencyContacts`. */
export function CallDialog({ contact, countryCode, onDismiss }) {
  const { t, i18n } = useTranslation();
  const { clipboard } = useServices();
  const runAction = useGuardedAction();
  const { phone, note, isUnverified } = contact;
  const { status, openDialer } = useDialer(phone);

  async function confirmCall() {
    if (await openDialer()) onDismiss();
  }

  async function copyNumber() {
    const isCopied = await runAction(() => clipboard.writeText(phone), {
      successMessage: t('call.copied', { phone: formatPhoneNumber(phone) }),
      failureMessage: t('errors.copyFailed'),
    });
    if (isCopied) onDismiss();
  }

  const cancelButton = (
    <Button key="cancel" variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
  );
  const callButton = (
    <Button
      key="call"
      variant="danger"
      label={t('call.confirm')}
      disabled={status === 'pending'}
      onPress={confirmCall}
    />
  );
  const copyButton = <Button key="copy" label={t('call.copy')} onPress={copyNumber} />;
  const actionsByStatus = {
    pending: [cancelButton, callButton],
    available: [cancelButton, callButton],
    unavailable: [copyButton],
    // iOS can report its own Cancel as a failure, so Call stays available.
    failed: [cancelButton, callButton, copyButton],
  };

  return (
    <Dialog
      icon="call"
      iconColor={colors.danger}
      title={
        status === 'unavailable' ? t('call.unavailableTitle') : getTitle(contact, countryCode, i18n)
      }
      message={
        status === 'unavailable' &&
        t('call.unavailable', { name: getInterfaceName(contact, i18n.language) })
      }
      actions={actionsByStatus[status]}
      onDismiss={onDismiss}
    >
      <AppText
        variant="display"
        fontSize={phone.length > MAX_SHORT_CODE_LENGTH ? 26 : 56}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {formatPhoneNumber(phone)}
      </AppText>
      {isUnverified && <Notice tone="warning" message={t('call.unverified')} />}
      {note && <Notice isInline tone="neutral" message={note[i18n.language]} />}
      {status === 'failed' && <Notice tone="danger" message={t('call.failed')} />}
    </Dialog>
  );
}

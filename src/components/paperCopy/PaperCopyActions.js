import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { formatPdfFileName } from '../../domain/paperCopy/buildPaperCopy';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useToday } from '../../hooks/useStores';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { renderPrintout } from '../printout/renderPrintout';

export function PaperCopyActions({ paperCopy }) {
  const { t, i18n } = useTranslation();
  const { printer } = useServices();
  const today = useToday();
  const { pendingActionName, runNamedAction } = usePendingAction();

  const renderHtml = () => renderPrintout(paperCopy, today, i18n);
  const printCopy = () => printer.printHtml(renderHtml());
  const shareCopy = () =>
    printer.sharePdf({ fileName: formatPdfFileName(paperCopy.trip), html: renderHtml() });

  function getButtonProps(actionName, action) {
    return {
      label: t(pendingActionName === actionName ? 'common.preparing' : `paperCopy.${actionName}`),
      disabled: pendingActionName !== null,
      style: styles.button,
      onPress: () =>
        runNamedAction(actionName, action, { failureMessage: t(`paperCopy.${actionName}Failed`) }),
    };
  }

  return (
    <View style={styles.row}>
      <Button variant="secondary" icon="share-outline" {...getButtonProps('share', shareCopy)} />
      <Button icon="print" {...getButtonProps('print', printCopy)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});

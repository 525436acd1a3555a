import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Sheet } from '../common/Sheet';
import { CallDialog } from './CallDialog';
import { MissionSection } from './MissionSection';

/** Lists the missions in `countryCode`, and gives way to the call confirmation for the chosen one. */
export function MissionSheet({ countryCode, onDismiss }) {
  const { t } = useTranslation();
  const [contactToCall, setContactToCall] = useState(null);

  if (contactToCall)
    return (
      <CallDialog
        contact={contactToCall}
        countryCode={countryCode}
        onDismiss={() => setContactToCall(null)}
      />
    );

  return (
    <Sheet title={t('lostPassport.showMissions')} onDismiss={onDismiss}>
      <View style={styles.content}>
        <MissionSection countryCode={countryCode} onSelect={setContactToCall} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

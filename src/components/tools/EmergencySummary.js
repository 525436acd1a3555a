import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { listContactsInGroup } from '../../domain/emergency/listEmergencyContacts';
import { useBorderCrossing } from '../../hooks/useBorderCrossing';
import { colors, spacing } from '../../styles/tokens';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { CallDialog } from '../emergency/CallDialog';
import { ValueTile, ValueTileRow } from './ValueTile';

/** The Tools tab's link to Emergency. It shows numbers only when the country is certain. */
export function EmergencySummary({ countryCode, onPress }) {
  const { t, i18n } = useTranslation();
  const [contactToCall, setContactToCall] = useState(null);
  const isTravelDay = useBorderCrossing() !== null;
  const country = isTravelDay ? null : getCountry(countryCode);
  const subtitle = country
    ? t('tools.emergencyHint', {
        country: getInterfaceName(country, i18n.language),
        count: country.missions.length,
      })
    : t('tools.emergencyHintWithoutCountry');

  return (
    <Panel style={styles.panel}>
      <ListRow
        icon="call"
        iconColor={colors.danger}
        title={t('emergency.title')}
        subtitle={subtitle}
        onPress={onPress}
      />
      {country && (
        <ValueTileRow style={styles.tiles}>
          {listContactsInGroup(countryCode, 'service').map((contact) => (
            <ValueTile
              key={contact.id}
              label={getInterfaceName(contact, i18n.language)}
              value={contact.phone}
              onPress={() => setContactToCall(contact)}
            />
          ))}
        </ValueTileRow>
      )}
      {contactToCall && (
        <CallDialog
          contact={contactToCall}
          countryCode={countryCode}
          onDismiss={() => setContactToCall(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  tiles: { paddingBottom: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getInterfaceName } from '../../data/getInterfaceName';
import { listContactsInGroup } from '../../domain/emergency/listEmergencyContacts';
import { colors, getOutline, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Touchable } from '../common/Touchable';

const SERVICE_APPEARANCES = {
  police: { icon: 'shield', color: colors.info },
  ambulance: { icon: 'medkit', color: colors.danger },
  fire: { icon: 'flame', color: colors.warning },
};

/** The police, ambulance and fire numbers of `countryCode`, each a button. */
export function ServiceTiles({ countryCode, onSelect }) {
  const { i18n } = useTranslation();

  return (
    <View style={styles.row}>
      {listContactsInGroup(countryCode, 'service').map((contact) => {
        const { icon, color } = SERVICE_APPEARANCES[contact.id];
        const name = getInterfaceName(contact, i18n.language);

        return (
          <Touchable
            key={contact.id}
            aria-label={`${name} ${contact.phone}`}
            style={styles.tile}
            onPress={() => onSelect(contact)}
          >
            <Panel style={[styles.panel, { borderColor: getOutline(color) }]}>
              <Icon name={icon} size={26} color={color} />
              <AppText variant="small" color={colors.supportingText}>
                {name}
              </AppText>
              <AppText
                variant="display"
                fontSize={32}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.phone}
              >
                {contact.phone}
              </AppText>
            </Panel>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1 },
  panel: { alignItems: 'center', paddingHorizontal: 0, paddingBottom: spacing.sm },
  // Keeps the tiles equally wide until large text needs more.
  phone: { minWidth: 78 },
});

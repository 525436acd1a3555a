import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getInterfaceName } from '../../data/getInterfaceName';
import { listContactsInGroup } from '../../domain/emergency/listEmergencyContacts';
import { colors, getOutline, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const SERVICE_APPEARANCES = {
  police: { icon: 'shield', color: colors.info },
  ambulance: { icon: 'medkit', color: colors.danger },
  fire: { icon: 'flame', color: colors.warning },
};

/** The police, ambulance and fire numbers of `countryCode`, each a button. */
export function ServiceTiles({ countryCode, isCompact = false, onSelect }) {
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
            style={[
              styles.tile,
              isCompact ? styles.compact : [styles.large, { borderColor: getOutline(color) }],
            ]}
            onPress={() => onSelect(contact)}
          >
            {!isCompact && <Icon name={icon} size={26} color={color} />}
            <AppText variant={isCompact ? 'caption' : 'small'} color={colors.supportingText}>
              {name}
            </AppText>
            <AppText
              variant="display"
              fontSize={isCompact ? 20 : 32}
              align="center"
              style={styles.phone}
            >
              {contact.phone}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  // Keeps the tiles equally wide until large text needs more.
  phone: { minWidth: 78 },
  large: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  compact: { paddingVertical: spacing.xs, borderRadius: radii.tile, backgroundColor: colors.bar },
});

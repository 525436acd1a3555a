import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatContactName } from '../../domain/emergency/formatContactName';
import { formatOpeningHours } from '../../domain/emergency/formatOpeningHours';
import { formatPhoneNumber } from '../../domain/emergency/formatPhoneNumber';
import { listContactsInGroup } from '../../domain/emergency/listEmergencyContacts';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { Tag } from '../common/Tag';

const GROUP_APPEARANCES = {
  general: { icon: 'alert-circle', color: colors.danger },
  hotline: { icon: 'headset', color: colors.info },
  mission: { icon: 'business', color: colors.accent },
  ministry: { icon: 'earth', color: colors.accent },
};

function Detail({ text }) {
  return (
    <AppText variant="caption" color={colors.supportingText}>
      {text}
    </AppText>
  );
}

function ContactRow({ contact, onSelect }) {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrow();
  const { language } = i18n;
  const { group, city, phone, hours, note, referral, isUnverified } = contact;
  const { icon, color } = GROUP_APPEARANCES[group];

  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      iconColor={color}
      title={formatContactName(contact, language)}
      trailing={<Icon name={referral ? 'call-outline' : 'call'} color={colors.highlight} />}
      onPress={() => onSelect(referral ?? contact)}
    >
      <View style={styles.phoneRow}>
        {city && <Detail text={city[language]} />}
        {Boolean(phone) && (
          <AppText variant={group === 'general' ? 'title' : 'small'}>
            {formatPhoneNumber(phone)}
          </AppText>
        )}
        {isUnverified && <Tag label={t('emergency.unverified')} color={colors.warning} />}
      </View>
      {referral && <Detail text={t('emergency.referral')} />}
      {Boolean(hours) && (
        <Detail
          text={t(`emergency.hours.${group}`, { hours: formatOpeningHours(hours, language) })}
        />
      )}
      {note && <Detail text={note[language]} />}
    </ListRow>
  );
}

/** The contacts of `countryCode` in one `group`, under an optional `title`; nothing if there are none. */
export function ContactList({ countryCode, group, title, onSelect }) {
  const contacts = listContactsInGroup(countryCode, group);
  if (contacts.length === 0) return null;

  return (
    <>
      {Boolean(title) && <SectionTitle title={title} />}
      <ListGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} onSelect={onSelect} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  phoneRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});

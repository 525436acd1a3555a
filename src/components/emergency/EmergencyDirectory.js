import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountry } from '../../data/countries';
import { colors } from '../../styles/tokens';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { CallDialog } from './CallDialog';
import { ContactList } from './ContactList';
import { MissionSection } from './MissionSection';
import { ServiceTiles } from './ServiceTiles';

/** Every number of `countryCode`, with the links to its help cards and the lost-passport guide. */
export function EmergencyDirectory({ countryCode }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [contactToCall, setContactToCall] = useState(null);
  const { emergencyNote } = getCountry(countryCode);

  return (
    <>
      <ServiceTiles countryCode={countryCode} onSelect={setContactToCall} />
      {emergencyNote && <Notice isInline tone="neutral" message={emergencyNote[i18n.language]} />}
      <ContactList countryCode={countryCode} group="general" onSelect={setContactToCall} />
      <SectionTitle title={t('emergency.help')} />
      <ListGroup>
        <ListRow
          icon="hand-left"
          iconColor={colors.danger}
          title={t('helpCards.title')}
          subtitle={t('helpCards.hint')}
          onPress={() => navigation.navigate('HelpCards', { countryCode })}
        />
        <ListRow
          icon="document-text"
          title={t('lostPassport.title')}
          subtitle={t('lostPassport.hint')}
          onPress={() => navigation.navigate('LostPassport', { countryCode })}
        />
      </ListGroup>
      <ContactList
        countryCode={countryCode}
        group="hotline"
        title={t('emergency.hotlines')}
        onSelect={setContactToCall}
      />
      <MissionSection countryCode={countryCode} onSelect={setContactToCall} />
      {contactToCall && (
        <CallDialog
          contact={contactToCall}
          countryCode={countryCode}
          onDismiss={() => setContactToCall(null)}
        />
      )}
    </>
  );
}

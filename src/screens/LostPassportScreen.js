import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionTitle } from '../components/common/SectionTitle';
import { GuideStep } from '../components/emergency/GuideStep';
import { HelpCardTiles } from '../components/emergency/HelpCardTiles';
import { MissionSheet } from '../components/emergency/MissionSheet';
import { getCountry } from '../data/countries';
import { getInterfaceName } from '../data/getInterfaceName';
import { buildPassportHelpCards } from '../domain/cards/buildHelpCard';

export function LostPassportScreen({ navigation, route }) {
  const { countryCode } = route.params;
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const country = getCountry(countryCode);
  const getStepText = (key) => ({
    title: t(`lostPassport.steps.${key}.title`),
    message: t(`lostPassport.steps.${key}.message`),
  });

  return (
    <Screen header={<ScreenHeader title={t('lostPassport.title')} />}>
      <SectionTitle
        title={t('lostPassport.country', { country: getInterfaceName(country, i18n.language) })}
      />
      {country.lostPassportNote && <Notice message={country.lostPassportNote[i18n.language]} />}
      <GuideStep number={1} {...getStepText('report')}>
        <HelpCardTiles cards={buildPassportHelpCards(countryCode)} />
        <Button
          isCompact
          variant="secondary"
          icon="id-card"
          label={t('lostPassport.openCopy')}
          onPress={() => navigation.navigate('Passport')}
        />
        <Notice isInline tone="neutral" message={t('lostPassport.noCopyHint')} />
      </GuideStep>
      <GuideStep number={2} {...getStepText('call')}>
        <Button
          isCompact
          variant="tonal"
          icon="call"
          label={t('lostPassport.showMissions')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Notice
          isInline
          tone="neutral"
          icon="moon-outline"
          message={t('lostPassport.afterHoursHint')}
        />
      </GuideStep>
      <GuideStep number={3} {...getStepText('file')}>
        <Notice tone="warning" message={t('lostPassport.cancellationWarning')} />
      </GuideStep>
      <GuideStep isLast number={4} {...getStepText('apply')}>
        <ListGroup>
          <ListRow
            title={t('lostPassport.travelDocument')}
            subtitle={t('lostPassport.travelDocumentHint')}
          />
          <ListRow
            title={t('lostPassport.newPassport')}
            subtitle={t('lostPassport.newPassportHint')}
          />
        </ListGroup>
      </GuideStep>
      <Notice isInline tone="neutral" message={t('lostPassport.source')} />
      {isSheetOpen && (
        <MissionSheet countryCode={countryCode} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionTitle } from '../components/common/SectionTitle';
import { HelpCardTiles } from '../components/emergency/HelpCardTiles';
import { getCountry } from '../data/countries';
import { getInterfaceName } from '../data/getInterfaceName';
import { buildPassportHelpCards, buildUrgentHelpCards } from '../domain/cards/buildHelpCard';
import { useActiveTrip } from '../hooks/useStores';

export function HelpCardsScreen({ route }) {
  const { countryCode } = route.params;
  const { t, i18n } = useTranslation();
  const trip = useActiveTrip();

  return (
    <Screen header={<ScreenHeader title={t('helpCards.title')} />}>
      <SectionTitle
        title={t('helpCards.hint')}
        detail={getInterfaceName(getCountry(countryCode), i18n.language)}
      />
      <HelpCardTiles cards={buildUrgentHelpCards(trip, countryCode)} />
      <SectionTitle title={t('helpCards.atPoliceStation')} />
      <HelpCardTiles cards={buildPassportHelpCards(countryCode)} />
    </Screen>
  );
}

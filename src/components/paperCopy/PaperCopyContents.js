import { useTranslation } from 'react-i18next';

import { getCountry } from '../../data/countries';
import { getInterfaceName } from '../../data/getInterfaceName';
import { getLanguage } from '../../data/languages';
import { colors } from '../../styles/tokens';
import { formatDateRange } from '../../utils/formatDates';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const CARD_SECTION_ICONS = {
  cards: 'albums',
  allergyCards: 'restaurant',
  helpCards: 'hand-left',
  walletCards: 'cut',
};

/** Lists the sections of the printout of `paperCopy`, in their printed order. */
export function PaperCopyContents({ paperCopy }) {
  const { t, i18n } = useTranslation();
  const { trip, countryCodes } = paperCopy;
  const separator = t('common.separator');
  const getName = (record) => getInterfaceName(record, i18n.language);

  function describeCards(cards) {
    const languageNames = new Set(cards.map((card) => getName(getLanguage(card.languageCode))));
    return [t('paperCopy.cardCount', { count: cards.length }), ...languageNames].join(separator);
  }

  return (
    <ListGroup>
      <ListRow
        icon="call"
        iconColor={colors.danger}
        title={t('printout.titles.emergency')}
        subtitle={countryCodes.map(getCountry).map(getName).join(separator)}
      />
      <ListRow
        icon="book"
        title={t('printout.titles.booklet')}
        subtitle={formatDateRange(trip.startDate, trip.endDate, i18n.language)}
      />
      {Object.entries(CARD_SECTION_ICONS)
        .filter(([name]) => paperCopy[name].length > 0)
        .map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`printout.titles.${name}`)}
            subtitle={describeCards(paperCopy[name])}
          />
        ))}
    </ListGroup>
  );
}

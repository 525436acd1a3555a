import { useTranslation } from 'react-i18next';

import { getCountry } from '../../data/countries';
import { formatDateWithYear } from '../../utils/formatDates';
import { Notice } from '../common/Notice';
import { ContactList } from './ContactList';

/** Names only the types that `missions` has: Hong Kong and Taiwan have no embassy. */
function getTitle(missions, t) {
  const types = missions.map((mission) => mission.type);
  const typeNames = [...new Set(types)].map((type) =>
    t(`emergency.missionTypes.${type}`, { count: types.filter((other) => other === type).length }),
  );
  return t('emergency.missions', { types: typeNames.join(t('emergency.missionTypeSeparator')) });
}

/** Japan's missions in `countryCode`, the ministry in Tokyo, and the date of the numbers. */
export function MissionSection({ countryCode, onSelect }) {
  const { t, i18n } = useTranslation();
  const { missions, compiledOn } = getCountry(countryCode);

  return (
    <>
      <ContactList
        countryCode={countryCode}
        group="mission"
        title={getTitle(missions, t)}
        onSelect={onSelect}
      />
      <ContactList
        countryCode={countryCode}
        group="ministry"
        title={t('emergency.ministry')}
        onSelect={onSelect}
      />
      <Notice
        isInline
        tone="neutral"
        message={t('emergency.compiledOn', { date: formatDateWithYear(compiledOn, i18n.language) })}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { TopicPanel } from '../components/settings/TopicPanel';

const ICONS_BY_TOPIC = {
  local: 'phone-portrait',
  addressSearch: 'search',
  passport: 'lock-closed',
  backup: 'cloud-offline',
  sharing: 'share-outline',
  speech: 'volume-high',
};

export function AboutDataScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('aboutData.title')} />}>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <TopicPanel
          key={topic}
          icon={icon}
          title={t(`aboutData.topics.${topic}.title`)}
          text={t(`aboutData.topics.${topic}.text`)}
        />
      ))}
    </Screen>
  );
}

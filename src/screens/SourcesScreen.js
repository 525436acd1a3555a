import { useTranslation } from 'react-i18next';

import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { TopicPanel } from '../components/settings/TopicPanel';

const ICONS_BY_TOPIC = {
  translations: 'chatbubbles',
  emergency: 'call',
  rates: 'swap-horizontal',
  airports: 'airplane',
  addresses: 'map',
  artwork: 'color-palette',
};

export function SourcesScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('sources.title')} />}>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <TopicPanel
          key={topic}
          icon={icon}
          title={t(`sources.topics.${topic}.title`)}
          text={t(`sources.topics.${topic}.text`)}
        />
      ))}
      <ListGroup>
        <ListRow
          icon="code-slash"
          title={t('sources.licenses')}
          subtitle={t('sources.licensesHint')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionTitle } from '../components/common/SectionTitle';
import { PassportLockSwitch } from '../components/passport/PassportLockSwitch';
import { AppVersion } from '../components/settings/AppVersion';
import { InterfaceLanguageRow } from '../components/settings/InterfaceLanguageRow';
import { SpeechRateRow } from '../components/settings/SpeechRateRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <PassportLockSwitch />
      <SectionTitle title={t('settings.general')} />
      <ListGroup>
        <InterfaceLanguageRow />
        <SpeechRateRow />
      </ListGroup>
      <SectionTitle title={t('settings.data')} />
      <ListGroup>
        <ListRow
          icon="archive"
          title={t('settings.backup')}
          subtitle={t('settings.backupHint')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('aboutData.title')}
          subtitle={t('settings.aboutDataHint')}
          onPress={() => navigation.navigate('AboutData')}
        />
        <ListRow
          icon="document-text"
          title={t('sources.title')}
          subtitle={t('settings.sourcesHint')}
          onPress={() => navigation.navigate('Sources')}
        />
      </ListGroup>
      <AppVersion />
    </Screen>
  );
}

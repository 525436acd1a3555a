import { useTranslation } from 'react-i18next';

import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionTitle } from '../components/common/SectionTitle';
import { InterfaceLanguageRow } from '../components/settings/InterfaceLanguageRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <SectionTitle title={t('settings.general')} />
      <ListGroup>
        <InterfaceLanguageRow />
      </ListGroup>
      <SectionTitle title={t('settings.data')} />
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title={t('settings.backup')}
          subtitle={t('settings.backupHint')}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListGroup>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';

/** Explains the export or the import (`actionName`) above its button. `children` go between them. */
export function BackupActionPanel({ actionName, icon, isPending, children, ...buttonProps }) {
  const { t } = useTranslation();

  return (
    <Panel style={styles.panel}>
      <ListRow
        icon={icon}
        title={t(`backup.${actionName}.title`)}
        subtitle={t(`backup.${actionName}.hint`)}
        style={styles.heading}
      />
      {children}
      <Button
        label={t(isPending ? 'common.preparing' : `backup.${actionName}.start`)}
        {...buttonProps}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  heading: { paddingVertical: 0 },
});

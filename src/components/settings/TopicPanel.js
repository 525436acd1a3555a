import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Panel } from '../common/Panel';

/** A titled paragraph of an information screen. */
export function TopicPanel({ icon, title, text }) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <IconTile icon={icon} size={36} />
        <AppText role="heading" variant="strong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="small" color={colors.supportingText}>
        {text}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

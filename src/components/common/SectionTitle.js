import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from './AppText';

export function SectionTitle({ title, detail }) {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="captionStrong"
        color={colors.supportingText}
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color={colors.supportingText}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1, letterSpacing: 0.8 },
});

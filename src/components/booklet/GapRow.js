import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, getOutline, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { TimelineRow } from './TimelineRow';

/**
 * An outlined timeline row for something that the trip does not have. `action` is the button's
 * `{ text, icon, label, onPress }`, and `children` go under it.
 */
export function GapRow({ time, color, icon, title, action, isResolved = false, children }) {
  const isNarrow = useIsNarrow();

  return (
    <TimelineRow time={time} color={color} markerHeight={sizes.control}>
      <View style={[styles.box, !isResolved && styles.openBox]}>
        <View style={styles.content}>
          <View style={styles.message}>
            {!isNarrow && <Icon name={icon} />}
            <AppText variant="small" color={colors.supportingText} style={styles.title}>
              {title}
            </AppText>
          </View>
          <Button
            isCompact
            variant="plain"
            icon={action.icon}
            label={action.text}
            aria-label={action.label}
            style={styles.button}
            onPress={action.onPress}
          />
        </View>
        {children}
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.panel,
  },
  openBox: { borderStyle: 'dashed', borderColor: getOutline(colors.accent) },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  message: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  button: { marginLeft: 'auto', marginRight: -spacing.md },
});

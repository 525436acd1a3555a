import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Tag } from '../common/Tag';

const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

/** A flight, stay or place with a drag handle. A screen reader moves it through `onMove(offset)`. */
export function SortableRow({
  title,
  subtitle,
  warning,
  isFirst,
  isLast,
  onPress,
  onMove,
  onDelete,
}) {
  const { t } = useTranslation();
  const moveActions = [
    !isFirst && { name: 'moveUp', label: t('rows.moveUp') },
    !isLast && { name: 'moveDown', label: t('rows.moveDown') },
  ].filter(Boolean);

  return (
    <Panel style={styles.panel}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="reorder-two" size={22} color={colors.placeholder} />
      </Sortable.Handle>
      <ListRow
        title={title}
        subtitle={subtitle}
        numberOfLines={2}
        trailing={null}
        style={styles.row}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) => onMove(MOVE_OFFSETS[nativeEvent.actionName])}
        onPress={onPress}
      >
        {Boolean(warning) && (
          <Tag icon="warning" label={warning} color={colors.warning} style={styles.tag} />
        )}
      </ListRow>
      <IconButton
        icon="trash-outline"
        label={t('rows.delete', { title })}
        color={colors.placeholder}
        onPress={onDelete}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.control,
  },
  row: { flex: 1 },
  tag: { alignSelf: 'flex-start', marginTop: spacing.xs },
});

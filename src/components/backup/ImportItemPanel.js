import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';
import { Tag } from '../common/Tag';

const EFFECT_COLORS = {
  added: colors.success,
  replaced: colors.warning,
  kept: colors.info,
  identical: colors.supportingText,
};

/** A ListRow in a panel, tagged with the `effect` that the import has on it. */
export function ImportItemPanel({ effect, children, ...rowProps }) {
  const { t } = useTranslation();
  const tag = <Tag label={t(`importPreview.effects.${effect}`)} color={EFFECT_COLORS[effect]} />;

  return (
    <Panel style={styles.panel}>
      <ListRow numberOfLines={3} trailing={tag} {...rowProps} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.md, paddingVertical: 0 },
});

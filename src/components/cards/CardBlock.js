import { StyleSheet, View } from 'react-native';

import { cardColors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CardLine } from './CardLine';
import { chooseFontSize } from './chooseFontSize';

const PRIMARY_FONT_SIZES = { alert: 22, request: 22, statement: 27, field: 27, item: 30, note: 22 };

function BlockLabel({ lines }) {
  return (
    <View style={styles.label}>
      {lines.map(({ role, text, languageCode }) => (
        <AppText
          key={role}
          variant={role === 'primary' ? 'strong' : 'body'}
          fontSize={15}
          color={role === 'translation' ? cardColors.supportingText : cardColors.label}
          languageCode={languageCode}
        >
          {role === 'primary' ? text : `/ ${text}`}
        </AppText>
      ))}
    </View>
  );
}

function getLineColor(blockType, role) {
  if (blockType === 'alert') return cardColors.onSevere;
  return blockType === 'request' && role === 'primary' ? cardColors.label : undefined;
}

/** Draws one block of the card model. `heroArea` is the size that a hero's first line may fill. */
export function CardBlock({ block, heroArea, hasDivider, isGlossVisible }) {
  const { type, label, lines, isSevere } = block;
  const isVisible = (line) => isGlossVisible || line.role !== 'gloss';
  const primaryFontSize =
    type === 'hero' ? chooseFontSize(lines[0].text ?? '', heroArea) : PRIMARY_FONT_SIZES[type];

  return (
    <View style={[styles.block, hasDivider && styles.divider, type === 'alert' && styles.alert]}>
      {type === 'alert' && <Icon name="warning" size={30} color={cardColors.onSevere} />}
      {type === 'item' && (
        <Icon name="ban" size={38} color={isSevere ? cardColors.severe : cardColors.label} />
      )}
      <View style={styles.lines}>
        {label.length > 0 && <BlockLabel lines={label.filter(isVisible)} />}
        {lines.filter(isVisible).map((line, index) => (
          <CardLine
            key={index}
            line={line}
            primaryFontSize={primaryFontSize}
            color={getLineColor(type, line.role)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 7 },
  divider: { borderTopWidth: 1, borderTopColor: cardColors.divider },
  alert: {
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: cardColors.severe,
  },
  lines: { flex: 1 },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});

import { StyleSheet, View } from 'react-native';

import { cardColors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CardLine } from './CardLine';
import { chooseFontSize } from './chooseFontSize';

const REGULAR_SIZES = {
  fontSizes: { alert: 22, request: 22, statement: 27, field: 27, item: 30, note: 20 },
  iconSize: 36,
};
// On a 320 pt screen, "Macadamianoten" still fits one line beside its icon.
const NARROW_SIZES = {
  fontSizes: { ...REGULAR_SIZES.fontSizes, alert: 20, statement: 23, item: 27, note: 18 },
  iconSize: 28,
};
const COMPACT_SIZES = {
  fontSizes: { alert: 17, statement: 17, field: 20, item: 20, note: 14 },
  iconSize: 24,
};
const MIN_REGULAR_WIDTH = 305;
const SPACIOUS_BLOCK_TYPES = ['statement', 'item', 'note'];

function chooseSizes(isCompact, heroArea) {
  if (isCompact) return COMPACT_SIZES;
  return heroArea.width < MIN_REGULAR_WIDTH ? NARROW_SIZES : REGULAR_SIZES;
}

// A severe item and an avoided one differ in shape as well as in colour.
function getIconProps({ type, isSevere }) {
  if (type === 'alert') return { name: 'warning', color: cardColors.onSevere };
  if (type !== 'item') return null;
  return isSevere
    ? { name: 'ban', color: cardColors.severe }
    : { name: 'close', color: cardColors.label };
}

function getLabelColor(role, isSevere) {
  if (isSevere) return cardColors.onSevere;
  return role === 'translation' ? cardColors.supportingText : cardColors.label;
}

function getLineColor(blockType, role) {
  if (blockType === 'alert') return cardColors.onSevere;
  if (blockType === 'item' && role === 'detail') return cardColors.text;
  return blockType === 'request' && role === 'primary' ? cardColors.label : undefined;
}

function BlockLabel({ lines, isSevere }) {
  return (
    <View style={[styles.label, isSevere && styles.severeLabel]}>
      {lines.map(({ role, text, languageCode }) => (
        <AppText
          key={role}
          variant={role === 'primary' ? 'strong' : 'body'}
          fontSize={15}
          color={getLabelColor(role, isSevere)}
          languageCode={languageCode}
        >
          {role === 'primary' ? text : `/ ${text}`}
        </AppText>
      ))}
    </View>
  );
}

/**
 * Draws one block of the card model. `heroArea` is the size that a hero's first line may fill.
 * `isCompact` draws a block of an allergy card small, for the editor, and needs no `heroArea`.
 */
export function CardBlock({ block, heroArea, hasDivider, isGlossVisible, isCompact = false }) {
  const { type, label, lines, isSevere } = block;
  const { fontSizes, iconSize } = chooseSizes(isCompact, heroArea);
  const iconProps = getIconProps(block);
  const isSpacious = !isCompact && SPACIOUS_BLOCK_TYPES.includes(type);
  const isVisible = (line) => isGlossVisible || line.role !== 'gloss';
  const primaryFontSize =
    type === 'hero' ? chooseFontSize(lines[0].text ?? '', heroArea) : fontSizes[type];

  return (
    <View
      style={[
        styles.block,
        isSpacious && styles.spacious,
        hasDivider && styles.divider,
        type === 'alert' && styles.alert,
      ]}
    >
      {label.length > 0 && <BlockLabel lines={label.filter(isVisible)} isSevere={isSevere} />}
      <View style={styles.row}>
        {iconProps && (
          <Icon size={iconSize} style={type === 'item' && styles.itemIcon} {...iconProps} />
        )}
        <View style={styles.lines}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: 7 },
  spacious: { paddingVertical: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: cardColors.divider },
  alert: {
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: cardColors.severe,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Level with the food's name, so that the name is never on screen without its sign.
  itemIcon: { alignSelf: 'flex-start', marginTop: spacing.xs },
  lines: { flex: 1 },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  severeLabel: {
    alignSelf: 'flex-start',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
    backgroundColor: cardColors.severe,
  },
});

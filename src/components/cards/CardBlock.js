import { StyleSheet, View } from 'react-native';

import { omitRepeatedTranslations } from '../../domain/cards/cardModel';
import { MAX_CARD_FONT_SCALE } from '../../hooks/useShowModeLayout';
import { cardColors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CardLine } from './CardLine';

const SPACIOUS_BLOCK_TYPES = ['statement', 'item', 'note'];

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
          maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
        >
          {role === 'primary' ? text : `/ ${text}`}
        </AppText>
      ))}
    </View>
  );
}

/** Draws one block of the card model at `sizes`, which are from blockSizes.js. */
export function CardBlock({ block, sizes, hasDivider, isGlossVisible, isCompact = false }) {
  const { type, label, lines, isSevere } = block;
  const iconProps = getIconProps(block);
  const isSpacious = !isCompact && SPACIOUS_BLOCK_TYPES.includes(type);
  const listVisibleLines = (allLines) =>
    omitRepeatedTranslations(allLines).filter((line) => isGlossVisible || line.role !== 'gloss');

  return (
    <View
      style={[
        styles.block,
        isSpacious && styles.spacious,
        hasDivider && styles.divider,
        type === 'alert' && styles.alert,
      ]}
    >
      {label.length > 0 && <BlockLabel lines={listVisibleLines(label)} isSevere={isSevere} />}
      <View style={styles.row}>
        {iconProps && (
          <Icon size={sizes.icon} style={type === 'item' && styles.itemIcon} {...iconProps} />
        )}
        <View style={styles.lines}>
          {listVisibleLines(lines).map((line, index) => (
            <CardLine key={index} line={line} sizes={sizes} color={getLineColor(type, line.role)} />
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

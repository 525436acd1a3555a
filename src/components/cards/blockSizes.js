import { chooseFontSize } from './chooseFontSize';

// Each scale has the font size of a primary line by block type, and the size of a block's icon.
const REGULAR_SCALE = {
  alert: 22,
  request: 22,
  statement: 27,
  field: 27,
  item: 30,
  note: 20,
  icon: 36,
};
// On a 320 pt screen, "Macadamianoten" still fits one line beside its icon.
const NARROW_SCALE = { ...REGULAR_SCALE, alert: 20, statement: 23, item: 27, note: 18, icon: 28 };
const PREVIEW_SCALE = { alert: 16, statement: 16, field: 20, item: 20, note: 14, icon: 24 };
const MIN_REGULAR_WIDTH = 305;
const SECONDARY_FONT_SIZE = 22;
const MAX_ADDRESS_FONT_SIZE = 38;
const MAX_ADDRESS_TO_NAME_RATIO = 0.82;
// The fractions of the card's height that text of variable size may fill.
const HEIGHT_FRACTIONS = { phrase: 0.5, destination: 0.38, question: 0.2, address: 0.2 };
const DEFAULT_HEIGHT_FRACTION = 0.3;

function chooseHeroSizes({ lines }, card, { width, height }) {
  const heightFraction =
    HEIGHT_FRACTIONS[card.replies?.length > 0 ? 'question' : card.type] ?? DEFAULT_HEIGHT_FRACTION;
  const primary = chooseFontSize(lines[0], { width, height: height * heightFraction });
  const addressLine = lines.find((line) => line.role === 'secondary');
  if (!addressLine) return { primary };

  const addressSize = chooseFontSize(addressLine, {
    width,
    height: height * HEIGHT_FRACTIONS.address,
    maxFontSize: MAX_ADDRESS_FONT_SIZE,
  });
  return {
    primary,
    secondary: Math.min(addressSize, Math.round(primary * MAX_ADDRESS_TO_NAME_RATIO)),
  };
}

/** Returns the `{ primary, secondary, icon }` sizes of `block` when `card` is shown in `cardArea`. */
export function chooseBlockSizes(block, card, cardArea) {
  if (block.type === 'hero') return chooseHeroSizes(block, card, cardArea);

  const scale = cardArea.width < MIN_REGULAR_WIDTH ? NARROW_SCALE : REGULAR_SCALE;
  // A driver reads the request from the front seat.
  const isDriverRequest = block.type === 'request' && card.type === 'destination';
  return {
    primary: isDriverRequest ? scale.statement : scale[block.type],
    secondary: SECONDARY_FONT_SIZE,
    icon: scale.icon,
  };
}

/** Returns the sizes of `block` in the allergy editor's preview. */
export function getPreviewSizes(block) {
  return { primary: PREVIEW_SCALE[block.type], icon: PREVIEW_SCALE.icon };
}

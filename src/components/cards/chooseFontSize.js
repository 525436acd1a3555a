const FONT_SIZE_STEPS = [92, 72, 56, 46, 38, 32, 27];
const MAX_LINE_COUNT = 3;
const LINE_HEIGHT_RATIO = 1.45;
const FULL_WIDTH_CHARACTERS = /[\u2E80-\uD7A3\uFF00-\uFF60]/g;
const THAI_COMBINING_MARKS = /[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/g;
// Chinese, Korean and Thai wrap without spaces, so only Latin words must fit on one line.
const WORD_SEPARATORS = /[\s\-\u0E00-\u0E7F\u2E80-\uD7A3]+/;
const NARROW_CHARACTER_WIDTH_EM = 0.64;

function estimateWidthInEm(text) {
  const spacingText = text.replace(THAI_COMBINING_MARKS, '');
  const narrowCount = spacingText.replace(FULL_WIDTH_CHARACTERS, '').length;
  return spacingText.length - narrowCount + narrowCount * NARROW_CHARACTER_WIDTH_EM;
}

/**
 * Returns the largest step at which `text` should fit `width` by `height` without splitting a word.
 * Longer text takes the smallest step and scrolls; adjustsFontSizeToFit would shrink it to 4 pt.
 */
export function chooseFontSize(text, { width, height }) {
  const textWidthEm = estimateWidthInEm(text);
  const longestWordEm = Math.max(...text.split(WORD_SEPARATORS).map(estimateWidthInEm));

  function fitsArea(fontSize) {
    const lineCount = Math.ceil(textWidthEm / Math.floor(width / fontSize));
    return (
      longestWordEm * fontSize <= width &&
      lineCount <= MAX_LINE_COUNT &&
      lineCount * fontSize * LINE_HEIGHT_RATIO <= height
    );
  }

  return FONT_SIZE_STEPS.find(fitsArea) ?? FONT_SIZE_STEPS.at(-1);
}

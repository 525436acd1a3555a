import { getTypeface } from '../../styles/fonts';

const FONT_SIZE_STEPS = [92, 80, 68, 62, 56, 50, 44, 38, 32, 27];
const MIN_FONT_SIZE = FONT_SIZE_STEPS.at(-1);
const MAX_LINE_COUNT = 5;
const FULL_WIDTH_CHARACTERS = /[\u2E80-\uD7A3\uFF00-\uFF60]/g;
const THAI_COMBINING_MARKS = /[\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]/g;
// Chinese, Korean and Thai wrap without spaces, so a run as long as a short name counts as a word.
const WORDS =
  /[\u2E80-\uD7A3\uFF00-\uFF60]{1,5}|[\u0E00-\u0E7F]{1,7}|[^\s\-\u0E00-\u0E7F\u2E80-\uD7A3]+-?/g;
// Wider than the average bold letter, which leaves room for capitals and the spaces between words.
const NARROW_CHARACTER_WIDTH_EM = 0.64;

function estimateWidthInEm(word) {
  const narrowCount = word.replace(FULL_WIDTH_CHARACTERS, '').length;
  return word.length - narrowCount + narrowCount * NARROW_CHARACTER_WIDTH_EM;
}

function countWrappedLines(wordWidthsEm, lineWidthEm) {
  let lineCount = 1;
  let offsetEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (offsetEm + wordWidthEm > lineWidthEm) {
      lineCount += 1;
      offsetEm = 0;
    }
    offsetEm += wordWidthEm;
  }
  return lineCount;
}

/**
 * Returns the largest step at which a card line should fit `width` by `height` without splitting a
 * word. Longer text takes the smallest step and scrolls; adjustsFontSizeToFit would shrink it to 4 pt.
 */
export function chooseFontSize(
  { text = '', languageCode },
  { width, height, maxFontSize = Infinity },
) {
  const words = text.replace(THAI_COMBINING_MARKS, '').match(WORDS) ?? [];
  const wordWidthsEm = words.map(estimateWidthInEm);
  const { lineHeightRatio } = getTypeface(languageCode);
  const countLines = (fontSize) => countWrappedLines(wordWidthsEm, width / fontSize);

  function fitsArea(fontSize) {
    const lineCount = countLines(fontSize);
    return (
      fontSize <= maxFontSize &&
      Math.max(...wordWidthsEm) * fontSize <= width &&
      lineCount <= MAX_LINE_COUNT &&
      lineCount * fontSize * lineHeightRatio <= height
    );
  }

  const [largestSize = MIN_FONT_SIZE, nextSize = MIN_FONT_SIZE] = FONT_SIZE_STEPS.filter(fitsArea);
  // A second line that one step down removes would hold only a character or two.
  return countLines(largestSize) === 2 && countLines(nextSize) === 1 ? nextSize : largestSize;
}

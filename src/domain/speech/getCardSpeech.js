// Thai has no full stop; its engines pause at a space or a line break.
const FULL_STOPS = { 'zh-Hans': '。', 'zh-Hant': '。', yue: '。', th: '' };
const FINAL_PUNCTUATION = /[.!?:。！？：]$/;

const isPrimary = (line) => line.role === 'primary';

function terminateSentence(text, languageCode) {
  return FINAL_PUNCTUATION.test(text) ? text : text + (FULL_STOPS[languageCode] ?? '.');
}

/**
 * Returns the `text` that reads `card` aloud, which may be empty. Text that the user typed is left
 * out, because Android cannot prove that a voice is offline; `isPartial` reports such an omission.
 */
export function getCardSpeech({ blocks, languageCode }) {
  const isSpeakable = (line) => line.isBundled && line.languageCode === languageCode;

  function listSpokenLines({ label, lines }) {
    const valueLines = lines.filter(isSpeakable);
    return valueLines.length > 0 ? [...label.filter(isSpeakable), ...valueLines] : [];
  }

  return {
    text: blocks
      .flatMap(listSpokenLines)
      .map((line) => terminateSentence(line.text, languageCode))
      .join('\n'),
    isPartial: blocks.some(({ lines }) => !lines.filter(isPrimary).every(isSpeakable)),
  };
}

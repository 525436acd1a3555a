function selectGlossLines(lines) {
  return lines
    .filter((line) => line.role === 'gloss' || !line.isBundled)
    .map(({ text, languageCode }, index) => ({
      role: index === 0 ? 'primary' : 'detail',
      text,
      languageCode,
    }));
}

/** Returns the blocks of `card` with only their Japanese gloss and the text that the user typed. */
export function listGlossBlocks(card) {
  return card.blocks.map((block) => ({
    ...block,
    label: selectGlossLines(block.label),
    lines: selectGlossLines(block.lines),
  }));
}

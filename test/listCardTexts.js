/** Returns the text of each label and line that the other person sees on `card`. */
export function listCardTexts(card) {
  return card.blocks
    .flatMap((block) => [...block.label, ...block.lines])
    .filter((line) => line.text && line.role !== 'gloss')
    .map((line) => line.text);
}

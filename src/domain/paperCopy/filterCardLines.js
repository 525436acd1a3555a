/** Returns a copy of `card` whose blocks keep the label lines and lines that pass `shouldKeepLine`. */
export function filterCardLines(card, shouldKeepLine) {
  const blocks = card.blocks.map((block) => ({
    ...block,
    label: block.label.filter(shouldKeepLine),
    lines: block.lines.filter(shouldKeepLine),
  }));
  return { ...card, blocks };
}

/** Returns a stably sorted copy of `items`, ascending by the string or number from `getKey`. */
export function sortBy(items, getKey) {
  return [...items].sort((left, right) => {
    const leftKey = getKey(left);
    const rightKey = getKey(right);
    if (leftKey === rightKey) return 0;
    return leftKey < rightKey ? -1 : 1;
  });
}

function compareKeys(left, right) {
  if (left.key === right.key) return 0;
  return left.key < right.key ? -1 : 1;
}

/** Returns a stably sorted copy of `items`, ascending by the string or number from `getKey`. */
export function sortBy(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort(compareKeys)
    .map(({ item }) => item);
}

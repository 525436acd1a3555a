const isContainer = (value) => typeof value === 'object' && value !== null;

/** Compares two JSON values of the same shape. The order of object keys makes no difference. */
export function isDeepEqual(left, right) {
  if (!isContainer(left) || !isContainer(right)) return left === right;
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every((key) => isDeepEqual(left[key], right[key]))
  );
}

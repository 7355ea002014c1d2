/**
 * Counts the items at the start of `items` that satisfy `predicate`, by binary search.
 * `predicate` must be true for a prefix of `items` and false for the rest.
 */
export const countLeading = <Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number => {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(items[middleIndex])) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
};

export type Comparator<Item> = (first: Item, second: Item) => number;

/** Compares by UTF-16 code unit, which gives the same order on every device. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Binary search: returns the index of the first item for which `isBefore` is false.
 * `isBefore` must be true for a prefix of `items` and false for the rest.
 */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (isBefore(items[middleIndex] as Item)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns `sortedItems` with `newItems` inserted, without comparing the existing items again. */
export function insertSorted<Item>(
  sortedItems: readonly Item[],
  newItems: readonly Item[],
  compare: Comparator<Item>,
): readonly Item[] {
  if (newItems.length === 0) return sortedItems;
  const sortedNewItems = newItems.slice().sort(compare);
  if (sortedItems.length === 0) return sortedNewItems;

  // From the end: each run of existing items moves up by the number of new items before it.
  const result = sortedItems.concat(sortedNewItems);
  let endIndex = sortedItems.length;
  for (let newCount = sortedNewItems.length; newCount > 0; newCount--) {
    const newItem = sortedNewItems[newCount - 1] as Item;
    const startIndex = findPartitionIndex(sortedItems, (item) => compare(item, newItem) < 0);
    for (let index = startIndex; index < endIndex; index++) {
      result[index + newCount] = sortedItems[index] as Item;
    }
    result[startIndex + newCount - 1] = newItem;
    endIndex = startIndex;
  }
  return result;
}

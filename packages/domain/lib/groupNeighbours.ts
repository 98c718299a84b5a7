/** Cuts a list wherever an item doesn't belong with the one before it. */
export function groupNeighbours<Item>(items: Item[], belong: (a: Item, b: Item) => boolean) {
  const groups: [Item, ...Item[]][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous && belong(previous, item)) groups.at(-1)?.push(item);
    else groups.push([item]);
  });
  return groups;
}

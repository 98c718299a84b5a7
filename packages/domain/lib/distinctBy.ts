import { groupBy } from "./groupBy";

/** The first item for each key, in their order. */
export const distinctBy = <Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] =>
  Array.from(groupBy(items, keyOf).values(), ([first]) => first);

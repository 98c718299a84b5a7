import { giveWay, isTurnOver } from "./giveWay";

/** Work that may be short or long. It yields wherever it can be paused, and its caller decides. */
export type Pausable<Result> = Generator<void, Result>;

const ITEMS_BETWEEN_PAUSES = 8;

export function atOnce<Result>(work: Pausable<Result>): Result {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}

export async function withPauses<Result>(work: Pausable<Result>): Promise<Result> {
  for (;;) {
    if (isTurnOver()) await giveWay();
    const { done, value } = work.next();
    if (done) return value;
  }
}

/** Pauses after every few items. */
function* collect<Item, Result>(
  items: Item[],
  resultOf: (item: Item, index: number) => Result | Result[],
  flattens: boolean,
): Pausable<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_BETWEEN_PAUSES === 0) yield;
    const result = resultOf(items[index] as Item, index);
    if (!flattens || !Array.isArray(result)) results.push(result as Result);
    else if (result.length > 0) results.push(...result);
  }
  if (items.length > ITEMS_BETWEEN_PAUSES) yield;
  return results;
}

export const pausableMap = <Item, Result>(
  items: Item[],
  resultOf: (item: Item, index: number) => Result,
) => collect<Item, Result>(items, resultOf, false);

export const pausableFlatMap = <Item, Result>(
  items: Item[],
  resultsOf: (item: Item, index: number) => Result | Result[],
) => collect(items, resultsOf, true);

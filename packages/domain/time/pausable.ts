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
export function* pausableMap<Item, Result>(
  items: Item[],
  resultOf: (item: Item, index: number) => Result,
): Pausable<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_BETWEEN_PAUSES === 0) yield;
    results.push(resultOf(items[index] as Item, index));
  }
  if (items.length > ITEMS_BETWEEN_PAUSES) yield;
  return results;
}

export function* pausableFlatMap<Item, Result>(
  items: Item[],
  resultsOf: (item: Item, index: number) => Result | Result[],
): Pausable<Result[]> {
  return (yield* pausableMap(items, resultsOf)).flat() as Result[];
}

import { unstable_LowPriority, unstable_scheduleCallback } from "scheduler";

const TURN_MS = 8;

let turnEndsAt = 0;

export const isTurnOver = (): boolean => performance.now() >= turnEndsAt;

/**
 * Long work awaits this between its steps. Once the work has had its turn, taps and drawing go first.
 * It uses React's scheduler, since a timer on a phone waits for a frame, and stands still in the background.
 */
export async function giveWay(): Promise<void> {
  if (!isTurnOver()) return;
  await new Promise<void>((resume) =>
    unstable_scheduleCallback(unstable_LowPriority, () => {
      turnEndsAt = performance.now() + TURN_MS;
      resume();
    }),
  );
}

/** `map` for what can come by the thousand: it gives way between the items. */
export async function mapInTurns<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    // An `await` for each item would take longer than most conversions.
    if (results.length > 0 && isTurnOver()) await giveWay();
    results.push(convert(item));
  }
  return results;
}

export async function flatMapInTurns<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item) => Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  await mapInTurns(items, (item) => results.push(...convert(item)));
  return results;
}

/** `groupBy` in the same way. */
export async function groupInTurns<Item, Key>(items: Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  await mapInTurns(items, (item) => {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

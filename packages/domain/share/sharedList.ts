import type { OwnerView, PublicView, Publication, TickRequest } from "./shareProtocol";

/** A retraction that overtook its tick has no item. */
type Tick = { id: string; itemId?: string; isRetracted?: true };

/** All that the server knows of a list. Ticks are in the order of their last change. */
export type SharedList = {
  seq: number;
  name: string;
  items: { id: string; title: string }[];
  ticks: Tick[];
  /** Items whose last ticks the owner has yet to see, each with the seq that removed it. */
  removed?: { id: string; seq: number }[];
};

/** Past this many on published items, a recipient can tick only an item that never had a tick. */
export const TICKS_MAX = 5000;
/** Kept for items that have left the list, since an undo brings an item back. */
export const PAST_TICKS_MAX = 1000;
export const REMOVED_MAX = 1000;

const isLive = (tick: Tick) => !tick.isRetracted;

function isOnOneOf(items: { id: string }[]): (tick: Tick) => boolean {
  const ids = new Set<string | undefined>(items.map((item) => item.id));
  return (tick) => ids.has(tick.itemId);
}

function withTicks(ticks: Tick[], added: Tick[]): Tick[] {
  const retracted = new Set(ticks.filter((tick) => tick.isRetracted).map((tick) => tick.id));
  const all = [...ticks, ...added.filter((tick) => !retracted.has(tick.id))];
  return [...new Map(all.map((tick) => [`${tick.id} ${tick.itemId}`, tick])).values()];
}

function withRetractions(ticks: Tick[], ids: string[]): Tick[] {
  const retracted = new Set(ids);
  const known = new Map(ticks.filter(({ id }) => retracted.has(id)).map((tick) => [tick.id, tick]));
  return [
    ...ticks.filter(({ id }) => !retracted.has(id)),
    ...[...retracted].map((id): Tick => ({ ...known.get(id), id, isRetracted: true })),
  ];
}

/** Gives up the oldest retractions first, then further ticks on an item that is done anyway. */
function atMost(count: number, ticks: Tick[]): Tick[] {
  if (ticks.length <= count) return ticks;
  const live = ticks.filter(isLive);
  const firstOfEachItem = new Map([...live].reverse().map((tick) => [tick.itemId, tick])).values();
  const byWorth = new Set([...firstOfEachItem, ...live, ...[...ticks].reverse()]);
  const kept = new Set([...byWorth].slice(0, count));
  return ticks.filter((tick) => kept.has(tick));
}

function removedUnseen(list: SharedList | null, { seq, seenSeq, items }: Publication) {
  // A list that is older than the owner's view is from a backup, and its ticks would mislead.
  if (!list || seenSeq === undefined || list.seq < seenSeq) return [];
  const published = new Set(items.map((item) => item.id));
  return [...(list.removed ?? []), ...list.items.map(({ id }) => ({ id, seq }))]
    .filter((item) => item.seq > seenSeq && !published.has(item.id))
    .slice(-REMOVED_MAX);
}

/** The owner is never refused: where there is no room, what matters least is forgotten. */
export function publish(list: SharedList | null, publication: Publication): SharedList {
  const { seq, name, items, retract } = publication;
  if (list && seq <= list.seq) return list;

  const added = items.flatMap((item) => item.ticks.map((id) => ({ id, itemId: item.id })));
  const ticks = withRetractions(withTicks(list?.ticks ?? [], added), retract);
  const removed = removedUnseen(list, publication);
  const next = { seq, name, items: items.map(({ id, title }) => ({ id, title })), removed };
  const isCurrent = isOnOneOf([...items, ...removed]);
  const past = ticks.filter((tick) => !isCurrent(tick)).slice(-PAST_TICKS_MAX);
  return { ...next, ticks: [...past, ...atMost(2 * TICKS_MAX, ticks.filter(isCurrent))] };
}

export function applyTick(
  list: SharedList,
  { itemId, tickId: id, done }: TickRequest,
): SharedList | "unknown_item" | "too_large" {
  if (!list.items.some((item) => item.id === itemId)) return "unknown_item";

  const known = list.ticks.find(
    (tick) => tick.id === id && (tick.isRetracted || tick.itemId === itemId),
  );
  if (known)
    return done || known.isRetracted ? list : { ...list, ticks: withRetractions(list.ticks, [id]) };

  const isFull =
    list.ticks.length >= TICKS_MAX && list.ticks.filter(isOnOneOf(list.items)).length >= TICKS_MAX;
  if (isFull && list.ticks.some((tick) => tick.itemId === itemId)) return "too_large";
  const tick: Tick = done ? { id, itemId } : { id, itemId, isRetracted: true };
  return { ...list, ticks: [...list.ticks, tick] };
}

export function publicViewOf(shareId: string, { name, items, ticks }: SharedList): PublicView {
  const done = new Set(ticks.filter(isLive).map((tick) => tick.itemId));
  return {
    v: 1,
    shareId,
    name,
    items: items.map(({ id, title }) => ({ id, title, done: done.has(id) })),
  };
}

export function ownerViewOf(shareId: string, list: SharedList): OwnerView {
  const view = publicViewOf(shareId, list);
  const items = view.items.map((item) => ({ ...item, ticks: [] as string[] }));
  const removed = (list.removed ?? []).map(({ id }) => ({ id, ticks: [] as string[] }));
  const ticksOf = new Map<string | undefined, string[]>(
    [...items, ...removed].map((item) => [item.id, item.ticks]),
  );
  for (const tick of list.ticks.filter(isLive)) ticksOf.get(tick.itemId)?.push(tick.id);
  return { ...view, seq: list.seq, items, ...(removed.length > 0 && { removed }) };
}

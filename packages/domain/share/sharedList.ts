import type { Instant } from "../time/wallTime";
import type { OwnerView, PublicView, Publication, TickRequest } from "./shareProtocol";

/** A retracted tick needs only its id. `at` is when it reached the server. */
type Tick = { id: string; itemId?: string; at?: Instant; isRetracted?: true };

/** All that the server knows of a list. New ticks and retractions are added at the end. */
export type SharedList = {
  seq: number;
  name: string;
  items: { id: string; title: string }[];
  ticks: Tick[];
  /** Items whose last ticks the owner has yet to see, each with the seq that removed it. */
  removed?: { id: string; seq: number }[];
};

/** Past this many live ticks on published items, a recipient can tick only what is open. */
export const TICKS_MAX = 5000;
/** A retraction is kept to stop a late copy of its tick, so the oldest can be forgotten. */
export const RETRACTIONS_MAX = 2000;
/** Kept for items that have left the list, since an undo brings an item back. */
export const PAST_TICKS_MAX = 1000;
export const REMOVED_MAX = 1000;

const isLive = (tick: Tick) => !tick.isRetracted;

function isOnOneOf(items: { id: string }[]): (tick: Tick) => boolean {
  const ids = new Set<string | undefined>(items.map((item) => item.id));
  return (tick) => ids.has(tick.itemId);
}

function withTicks(ticks: Tick[], added: Tick[]): Tick[] {
  const keyOf = ({ id, itemId, isRetracted }: Tick) => (isRetracted ? id : `${id} ${itemId}`);
  const all = new Map(ticks.map((tick) => [keyOf(tick), tick]));
  for (const tick of added)
    if (!all.has(tick.id) && !all.has(keyOf(tick))) all.set(keyOf(tick), tick);
  return [...all.values()];
}

function withRetractions(ticks: Tick[], ids: string[]): Tick[] {
  const retracted = new Set([...ticks.filter((tick) => !isLive(tick)).map(({ id }) => id), ...ids]);
  return [
    ...ticks.filter(({ id }) => !retracted.has(id)),
    ...[...retracted].slice(-RETRACTIONS_MAX).map((id): Tick => ({ id, isRetracted: true })),
  ];
}

/** Gives up only further ticks on an item that is done anyway. */
function atMost(count: number, live: Tick[]): Tick[] {
  if (live.length <= count) return live;
  const firstOfEachItem = new Map([...live].reverse().map((tick) => [tick.itemId, tick])).values();
  const kept = new Set([...new Set([...firstOfEachItem, ...live])].slice(0, count));
  return live.filter((tick) => kept.has(tick));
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
export function publish(
  list: SharedList | null,
  publication: Publication,
  at: Instant,
): SharedList {
  const { seq, name, items, retract } = publication;
  if (list && seq <= list.seq) return list;

  const added = items.flatMap((item) => item.ticks.map((id) => ({ id, itemId: item.id, at })));
  const ticks = withRetractions(withTicks(list?.ticks ?? [], added), retract);
  const removed = removedUnseen(list, publication);
  const next = { seq, name, items: items.map(({ id, title }) => ({ id, title })), removed };
  const isCurrent = isOnOneOf([...items, ...removed]);
  const live = ticks.filter(isLive);
  return {
    ...next,
    ticks: [
      ...live.filter((tick) => !isCurrent(tick)).slice(-PAST_TICKS_MAX),
      ...atMost(2 * TICKS_MAX, live.filter(isCurrent)),
      ...ticks.filter((tick) => !isLive(tick)),
    ],
  };
}

export function applyTick(
  list: SharedList,
  { itemId, tickId: id, done }: TickRequest,
  at: Instant,
): SharedList | "unknown_item" | "too_large" {
  if (!list.items.some((item) => item.id === itemId)) return "unknown_item";

  const known = list.ticks.find(
    (tick) => tick.id === id && (tick.isRetracted || tick.itemId === itemId),
  );
  if (known?.isRetracted) return list;
  if (!done) return { ...list, ticks: withRetractions(list.ticks, [id]) };
  if (known) return list;

  const live = list.ticks.filter(isLive);
  const isDone = live.some((tick) => tick.itemId === itemId);
  if (isDone && live.filter(isOnOneOf(list.items)).length >= TICKS_MAX) return "too_large";
  return { ...list, ticks: [...list.ticks, { id, itemId, at }] };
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
  const shown = list.ticks.filter((tick) => isLive(tick) && ticksOf.has(tick.itemId));
  for (const { id, itemId } of shown) ticksOf.get(itemId)?.push(id);
  const times = shown.flatMap(({ id, at }) => (at === undefined ? [] : [[id, at] as const]));
  return {
    ...view,
    seq: list.seq,
    items,
    ...(removed.length > 0 && { removed }),
    ...(times.length > 0 && { tickTimes: Object.fromEntries(times) }),
  };
}

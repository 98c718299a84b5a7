import type { Instant } from "../time/wallTime";
import { FIELDS, type Field, agreeOn, fieldsOf, pick, readValues } from "./syncValues";
import type { ItemValues, Side, SyncValues } from "./systemItem";

/**
 * The last synced values. Each side has its own, because they can rightly differ: the system
 * rewrites text, a locked event takes no edit, and a task keeps its wall time on a journey.
 */
export type Synced = Record<Side, SyncValues> & {
  /** The zone in which `system` was read. */
  zone: string;
  /** What the system is still to be told, or was told just before a crash. */
  sending: Partial<SyncValues>;
};

export const syncedAs = (app: SyncValues, system: ItemValues, zone: string): Synced => ({
  app,
  system: readValues(system, zone),
  zone,
  sending: {},
});

type Sides = {
  /** Null for a pair that meets for the first time, where every difference is a conflict. */
  synced: Synced | null;
  app: { values: SyncValues; editedAt: Instant };
  system: { values: ItemValues; editedAt: Instant | null };
  origin: Side;
  zone: string;
};

export type Merged = {
  toApp: Partial<SyncValues>;
  /** The task only follows its event's instant into another zone, which is no edit. */
  isZoneShift: boolean;
  synced: Synced;
};

function newerSide({ app, system, origin }: Sides): Side {
  if (system.editedAt === null || system.editedAt === app.editedAt) return origin;
  return system.editedAt > app.editedAt ? "system" : "app";
}

/** Field by field, the side that changed wins; if both did, the newer; on a tie, the origin. */
export function mergeValues(sides: Sides): Merged {
  const { synced, origin, zone } = sides;
  const ours = sides.app.values;
  const theirs = readValues(sides.system.values, zone);
  const inOldZone =
    synced && synced.zone !== zone ? readValues(sides.system.values, synced.zone) : theirs;

  function winnerOf(field: Field): Side | "zone" | null {
    if (agreeOn(field, ours, theirs)) return null;
    if (!synced) return newerSide(sides);
    const isSending = field in synced.sending;
    if (isSending && agreeOn(field, synced.app, inOldZone)) return "app";
    const appChanged = isSending || !agreeOn(field, ours, synced.app);
    const systemChanged = !agreeOn(field, inOldZone, synced.system);
    if (appChanged) return systemChanged ? newerSide(sides) : "app";
    if (systemChanged) return "system";
    return origin === "system" && agreeOn(field, ours, inOldZone) ? "zone" : null;
  }

  const winners = FIELDS.map(winnerOf);
  const wonBy = (winner: Side | "zone") => FIELDS.filter((_, index) => winners[index] === winner);
  const toApp = pick(theirs, [...wonBy("system"), ...wonBy("zone")]);
  return {
    toApp,
    isZoneShift: winners.includes("zone") && !winners.includes("system"),
    synced: { app: { ...ours, ...toApp }, system: theirs, zone, sending: pick(ours, wonBy("app")) },
  };
}

/**
 * After `sent` was written and the system answered with `saved`. A ticked reminder that recurs
 * is open again at once, which the next merge must see as the system's change.
 */
export function afterSending(synced: Synced, sent: Partial<SyncValues>, saved: ItemValues): Synced {
  const stored = { ...readValues(saved, synced.zone), isDone: synced.app.isDone };
  return { ...synced, system: { ...synced.system, ...pick(stored, fieldsOf(sent)) }, sending: {} };
}

import type { Instant } from "../time/wallTime";
import { isAsStamped, stampedAt } from "./stamp";
import type { Synced } from "./syncedSchema";
import type { SyncMark } from "./syncMark";
import { FIELDS, type Field, agreeOn, fieldsOf, pick, readValues } from "./syncValues";
import type { ItemValues, Side, SyncValues } from "./systemItem";

export const syncedAs = (app: SyncValues, system: ItemValues, zone: string): Synced => ({
  app,
  system: readValues(system, zone),
  zone,
  sending: {},
});

/** As if both sides had last been open, so that a tick on either counts and nothing is reopened. */
export const withoutTick = ({
  app,
  system,
  zone,
  sending: { isDone: _, ...sending },
}: Synced): Synced => ({
  app: { ...app, isDone: false },
  system: { ...system, isDone: false },
  zone,
  sending,
});

type Sides = {
  /** Null for a pair that meets for the first time. */
  synced: Synced | null;
  app: { values: SyncValues; editedAt: Instant };
  system: { values: ItemValues; editedAt: Instant | null; mark: SyncMark | null };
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

/** With no synced values, the stamp tells which side has changed. A tick counts from either. */
function firstWinner(sides: Sides, field: Field, theirs: SyncValues): Side {
  const { app, system } = sides;
  if (field === "isDone") return theirs.isDone ? "system" : "app";
  if (!system.mark) return newerSide(sides);
  const { stamp } = system.mark;
  // A task from a backup can be older than its item.
  if (app.editedAt < stampedAt(stamp) || isAsStamped(stamp, field, app.values)) return "system";
  return isAsStamped(stamp, field, theirs) ? "app" : newerSide(sides);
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
    if (!synced) return firstWinner(sides, field, theirs);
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

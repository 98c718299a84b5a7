import type { Instant } from "../time/wallTime";
import { isAsStamped, stampedAt } from "./stamp";
import type { Synced } from "./syncedSchema";
import type { SyncMark } from "./syncMark";
import {
  FIELDS,
  type Field,
  agree,
  agreeOn,
  fieldsOf,
  isEmpty,
  pick,
  readValues,
} from "./syncValues";
import type { ItemValues, Side, SyncValues } from "./systemItem";

export const syncedAs = (app: SyncValues, system: ItemValues, zone: string): Synced => ({
  app,
  system: readValues(system, zone),
  zone,
  sending: {},
});

export const syncedWith = (system: ItemValues, zone: string): Synced =>
  syncedAs(readValues(system, zone), system, zone);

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

type Versions = {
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

function newerSide({ app, system, origin }: Versions): Side {
  if (system.editedAt === null || system.editedAt === app.editedAt) return origin;
  return system.editedAt > app.editedAt ? "system" : "app";
}

/** With no synced values, the stamp tells which side has changed. A tick counts from either. */
function firstWinner(versions: Versions, field: Field, theirs: SyncValues): Side {
  const { app, system } = versions;
  if (field === "isDone") return theirs.isDone ? "system" : "app";
  if (!system.mark) return newerSide(versions);
  const { stamp } = system.mark;
  // A task from a backup can be older than its item.
  if (app.editedAt < stampedAt(stamp) || isAsStamped(stamp, field, app.values)) return "system";
  return isAsStamped(stamp, field, theirs) ? "app" : newerSide(versions);
}

/** Field by field, the side that changed wins; if both did, the newer; on a tie, the origin. */
export function mergeValues(versions: Versions): Merged {
  const { synced, origin, zone } = versions;
  const ours = versions.app.values;
  const theirs = readValues(versions.system.values, zone);
  // Nearly every pair, in nearly every run.
  const isAtRest = synced?.zone === zone && isEmpty(synced.sending);
  if (isAtRest && agree(ours, synced.app) && agree(theirs, synced.system))
    return { toApp: {}, isZoneShift: false, synced };

  const inOldZone =
    synced && synced.zone !== zone ? readValues(versions.system.values, synced.zone) : theirs;

  function winnerOf(field: Field): Side | "zone" | null {
    if (agreeOn(field, ours, theirs)) return null;
    if (!synced) return firstWinner(versions, field, theirs);
    const isSending = field in synced.sending;
    if (isSending && agreeOn(field, synced.app, inOldZone)) return "app";
    const appChanged = isSending || !agreeOn(field, ours, synced.app);
    const systemChanged = !agreeOn(field, inOldZone, synced.system);
    if (appChanged) return systemChanged ? newerSide(versions) : "app";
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

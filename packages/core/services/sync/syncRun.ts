import { dueIn } from "@packages/domain/sync/syncValues";
import { isInWindow } from "@packages/domain/sync/syncWindow";
import type { SyncKind, SystemItem } from "@packages/domain/sync/systemItem";
import type { Region } from "@packages/domain/time/region";
import type { Moment } from "@packages/domain/time/timeZone";
import type { Collection, ItemStore } from "@packages/platform/systemCalendar";

import { refusal } from "../../lib/refusal";
import { readSetting } from "../../rows/settings/setting";
import { type SyncChoice, readSyncState, syncSettings } from "../../rows/sync/syncChoice";
import type { SyncState } from "../../rows/sync/syncTables";
import { type Command, type Query, currentMoment } from "../../store/store";
import type { Core } from "../core";

/** What the steps of one sync of one kind share. */
export type SyncRun = {
  kind: SyncKind;
  choice: SyncChoice;
  state: Partial<SyncState>;
  now: Moment;
  region: Region;
  system: ItemStore;
  collections: Map<string, Collection>;
  hasFailed: boolean;
  read<Result>(query: Query<Result>): Promise<Result>;
  /** Ends the run instead when sync was switched off meanwhile, by hand or by a restore. */
  write<Result>(command: Command<Result>): Promise<Result>;
  /** For a call about one item, whose failure must not hold up the others. */
  tolerate<Result>(call: Promise<Result>): Promise<Result | undefined>;
};

/** For a read that the run can't go on without. */
export const needed = <Result>(call: Promise<Result>): Promise<Result> =>
  call.catch((cause) => {
    throw Object.assign(refusal("sync.failed"), { cause });
  });

export async function beginRun(core: Core, kind: SyncKind, choice: SyncChoice): Promise<SyncRun> {
  const { store, ports } = core;
  const system = ports.systemCalendar[kind];
  const collections = await needed(system.collections());
  const run: SyncRun = {
    kind,
    choice,
    state: await store.read((db) => readSyncState(db, kind)),
    now: currentMoment(ports.clock),
    region: ports.region(),
    system,
    collections: new Map(collections.map((collection) => [collection.id, collection])),
    hasFailed: false,
    read: store.read,
    write: (command) =>
      store.write(async (tx) => {
        const current = await readSetting(tx.db, syncSettings[kind]);
        if (JSON.stringify(current) !== JSON.stringify(choice)) throw refusal("sync.off");
        return command(tx);
      }),
    tolerate: (call) =>
      call.catch(() => {
        run.hasFailed = true;
        return undefined;
      }),
  };
  return run;
}

export const isWritable = (run: SyncRun, collectionId: string | null): collectionId is string =>
  collectionId !== null && run.collections.get(collectionId)?.isWritable === true;

/** Undefined when the system doesn't answer. Invitees take a call each, so ask only before a write. */
export async function isLocked(run: SyncRun, item: SystemItem): Promise<boolean | undefined> {
  return isPlainlyLocked(run, item) || run.tolerate(run.system.hasInvitees(item.id));
}

export const isPlainlyLocked = (run: SyncRun, item: SystemItem): boolean =>
  item.seriesId !== null || !isWritable(run, item.collectionId);

export const isInReach = ({ kind, now }: SyncRun, item: SystemItem): boolean =>
  kind === "reminders"
    ? !item.values.isDone
    : isInWindow(dueIn(item.values.due, now.zone), now.date);

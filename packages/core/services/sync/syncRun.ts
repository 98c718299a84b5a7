import type { SyncChoice } from "@packages/domain/sync/syncChoice";
import type { SyncKind } from "@packages/domain/sync/systemItem";
import type { Region } from "@packages/domain/time/region";
import type { ItemStore } from "@packages/platform/systemCalendar";

import { refusal } from "../../lib/refusal";
import { readSetting } from "../../rows/settings/setting";
import { syncSettings } from "../../rows/sync/syncSettings";
import type { Command, Query } from "../../store/store";
import type { Core } from "../core";

/** How one sync of one kind reaches both sides. */
export type SyncRun = {
  system: ItemStore;
  region: Region;
  hasFailed: boolean;
  read<Result>(query: Query<Result>): Promise<Result>;
  /** Ends the run instead when sync was switched off meanwhile, by hand or by a restore. */
  write<Result>(command: Command<Result>): Promise<Result>;
  /** For a call about one item, whose failure must not hold up the others. */
  tolerate<Result>(call: Promise<Result>): Promise<Result | undefined>;
  /** A tolerated write to the system. Like `write`, it ends the run when the choice has changed. */
  send<Result>(call: (system: ItemStore) => Promise<Result>): Promise<Result | undefined>;
};

export function beginRun({ store, ports }: Core, kind: SyncKind, choice: SyncChoice): SyncRun {
  const requireSameChoice: Query<void> = async (db) => {
    const current = await readSetting(db, syncSettings[kind]);
    if (JSON.stringify(current) !== JSON.stringify(choice)) throw refusal("sync.off");
  };
  const run: SyncRun = {
    system: ports.systemCalendar[kind],
    region: ports.region(),
    hasFailed: false,
    read: store.read,
    write: (command) => store.write((tx) => requireSameChoice(tx.db).then(() => command(tx))),
    tolerate: (call) =>
      call.catch(() => {
        run.hasFailed = true;
        return undefined;
      }),
    send: (call) => store.read(requireSameChoice).then(() => run.tolerate(call(run.system))),
  };
  return run;
}

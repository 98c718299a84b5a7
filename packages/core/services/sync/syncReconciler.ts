import { ASK_AGAIN } from "@packages/domain/sync/deletionRule";
import { UNDO_MS } from "@packages/domain/sync/operation";
import { type SystemSide, isWritable } from "@packages/domain/sync/sides";
import { type SyncChoice, chosenIds } from "@packages/domain/sync/syncChoice";
import { SYNC_KINDS, type SyncKind } from "@packages/domain/sync/systemItem";
import { MINUTE_MS } from "@packages/domain/time/wallTime";
import type { Unsubscribe } from "@packages/platform/subscription";

import { createEmitter } from "../../lib/emitter";
import { isRefusal } from "../../lib/refusal";
import { hasPro } from "../../queries/pro/proGate";
import { readSetting } from "../../rows/settings/setting";
import { readSyncState, syncSettings, updateSyncState } from "../../rows/sync/syncSettings";
import { type SyncProblem, syncLinks, syncStates } from "../../rows/sync/syncTables";
import { forgetSystemAlerts } from "../../rows/sync/systemAlerts";
import type { Tx } from "../../store/store";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { syncOnce } from "./syncOnce";

export type SyncProgress = { kind: SyncKind; done: number; total: number };

function hasWhatWasChosen(sides: SystemSide): boolean {
  const { choice, collections } = sides;
  const canWrite = choice.writeId === null || isWritable(sides, choice.writeId);
  return canWrite && chosenIds(choice).every((id) => collections.has(id));
}

async function noteOutcome(tx: Tx, kind: SyncKind, problem: SyncProblem | null): Promise<void> {
  if (!(await readSetting(tx.db, syncSettings[kind])).isOn) return;
  const state = await readSyncState(tx.db, kind);
  const syncedAt = problem ? state.syncedAt : tx.now.instant - (tx.now.instant % MINUTE_MS);
  if (problem === state.problem && syncedAt === state.syncedAt) return;
  const standsStill = problem !== null && problem !== "failed";
  await updateSyncState(tx, kind, { problem, syncedAt, ...(standsStill && ASK_AGAIN) });
  if (standsStill) await forgetSystemAlerts(tx, kind);
}

/** Keeps the calendar and the system's reminders in step with the tasks, both ways. */
export function createSyncReconciler(core: Core) {
  const { store, ports } = core;
  const progress = createEmitter<SyncProgress | null>();
  const wakes = createEmitter();
  let cancelWait: Unsubscribe | undefined;
  let stopWatching: Unsubscribe | undefined;

  async function sync(kind: SyncKind, choice: SyncChoice): Promise<SyncProblem | null> {
    if (!(await store.read(hasPro))) return "paused";
    if ((await ports.permissions.status(kind)) !== "granted") return "denied";
    // Android refuses an observer until the permission is there.
    stopWatching ??= ports.systemCalendar.onChange(wakes.emit);
    try {
      const { sides, hasFailed, isWaiting } = await syncOnce(core, kind, choice, (done, total) =>
        progress.emit({ kind, done, total }),
      );
      if (isWaiting) {
        cancelWait?.();
        cancelWait = ports.clock.after(UNDO_MS, wakes.emit);
      }
      if (hasFailed) return "failed";
      return hasWhatWasChosen(sides) ? null : "missing";
    } catch (error) {
      if (isRefusal(error, "sync.failed")) return "failed";
      throw error;
    } finally {
      progress.emit(null);
    }
  }

  const reconciler: Reconciler = {
    ignores: [syncLinks, syncStates],
    listen(wake) {
      const unsubscribe = wakes.subscribe(wake);
      return () => {
        for (const cancel of [unsubscribe, cancelWait, stopWatching]) cancel?.();
      };
    },
    async run() {
      for (const kind of SYNC_KINDS) {
        const choice = await store.read((db) => readSetting(db, syncSettings[kind]));
        if (!choice.isOn) continue;
        try {
          const problem = await sync(kind, choice);
          await store.write((tx) => noteOutcome(tx, kind, problem));
        } catch (error) {
          if (!isRefusal(error, "sync.off")) throw error;
        }
      }
    },
  };
  return { ...reconciler, onProgress: progress.subscribe };
}

import { withRunDay } from "@packages/domain/sweep/deletedDays";
import { planErasures } from "@packages/domain/sweep/planErasures";
import { giveWay } from "@packages/domain/time/giveWay";
import { v4 as newId } from "uuid";

import { eraseDeletedTasks } from "../../commands/review/eraseDeleted";
import { readMediaPaths } from "../../queries/media/mediaPaths";
import { readExpiredIds } from "../../queries/review/recentlyDeleted";
import { readWaitingImagePaths } from "../../rows/draft/keptDrafts";
import { readSetting, writeSetting } from "../../rows/settings/setting";
import { runDaysSetting } from "../../rows/sweep/runDaysSetting";
import { forgetErasures, insertErasures, readFoundPaths } from "../../rows/sweep/sweepRows";
import { pendingErasures } from "../../rows/sweep/sweepTables";
import { forgetOrphanedWork } from "../../rows/unsaved/unsavedRows";
import { MEDIA_FOLDER } from "../../store/mediaHolds";
import type { Db } from "../../store/store";
import { removeLeftovers } from "../../store/workFolder";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";

const readKeptPaths = async (db: Db) =>
  new Set([
    ...(await readMediaPaths(db)),
    ...(await readWaitingImagePaths(db)),
    ...(await readFoundPaths(db)),
  ]);

/** Erases tasks deleted long enough ago, and the files and unsaved work that belong to nothing. */
export function createMediaSweep({ ports, store, media }: Core): Reconciler {
  const { files, clock } = ports;
  let launchId: string | undefined;

  async function run(): Promise<void> {
    launchId ??= newId();
    const now = clock.now();
    // Files are listed before rows are read: one that is committed in between is then seen as used.
    const onDisk = await files.list(MEDIA_FOLDER);
    const runDays = await store.read((db) => readSetting(db, runDaysSetting));
    const [kept, expired, pending] = await store.read((db) =>
      Promise.all([
        readKeptPaths(db),
        readExpiredIds(db, now, runDays),
        db.select().from(pendingErasures),
      ]),
    );
    const isUsed = (path: string) => kept.has(path) || media.isHeld(path);
    const unused = new Set(onDisk.filter((path) => !kept.has(path)));
    const plan = planErasures([...unused, ...expired], pending, { now, launchId });

    // Files go first, since nothing can be written to a full disk.
    for (const path of plan.erase) {
      if (unused.has(path) && !isUsed(path)) await files.remove(path);
      await giveWay();
    }
    await removeLeftovers(files);
    const taskIds = plan.erase.filter((subject) => !unused.has(subject));
    const withToday = withRunDay(runDays, now);
    await store.write(async (tx) => {
      // Writing a setting wakes all that reads one.
      if (withToday.at(-1) !== runDays.at(-1)) await writeSetting(tx, runDaysSetting, withToday);
      await forgetErasures(tx, plan.forget);
      await insertErasures(tx, plan.notice);
      await forgetOrphanedWork(tx, isUsed);
      if (taskIds.length > 0) await eraseDeletedTasks(tx, taskIds);
    });
    if (taskIds.length > 0) await run();
  }

  return { ignores: "all", run };
}

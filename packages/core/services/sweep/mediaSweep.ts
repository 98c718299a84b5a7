import { eraseExpiredTasks } from "../../commands/review/eraseDeleted";
import { readMediaPaths } from "../../queries/media/mediaPaths";
import { readWaitingImagePaths } from "../../rows/draft/keptDrafts";
import { forgetOrphanedWork } from "../../rows/unsaved/unsavedRows";
import { MEDIA_FOLDER } from "../../store/mediaHolds";
import { removeLeftovers } from "../backup/workFolder";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";

/** Erases tasks deleted long enough ago, then the files and unsaved work that belong to nothing. */
export function createMediaSweep({ ports, store, media }: Core): Reconciler {
  return {
    tables: [],
    async run() {
      await store.write(eraseExpiredTasks);

      // Files are listed before rows are read: one that is committed in between is then seen as used.
      const candidates = (await ports.files.list(MEDIA_FOLDER)).filter(
        (path) => !media.isHeld(path),
      );
      const used = await store.read(
        async (db) =>
          new Set([...(await readMediaPaths(db)), ...(await readWaitingImagePaths(db))]),
      );
      const isUsed = (path: string) => used.has(path) || media.isHeld(path);
      for (const path of candidates) if (!isUsed(path)) await ports.files.remove(path);
      await store.write((tx) => forgetOrphanedWork(tx, isUsed));
      await removeLeftovers(ports.files);
    },
  };
}

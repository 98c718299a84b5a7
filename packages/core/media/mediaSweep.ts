import { DAY_MS } from "@packages/domain/time/wallTime";
import { and, eq, lt } from "drizzle-orm";

import { readMediaPaths } from "../attachment/attachmentRows";
import { removeLeftovers } from "../backup/workFolder";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { tasks } from "../task/taskTables";
import { MEDIA_FOLDER } from "./mediaHolds";

export const DAYS_IN_RECENTLY_DELETED = 30;

/** Erases tasks deleted long enough ago, then the files that no row refers to. */
export function createMediaSweep({ ports, store, media }: Core): Reconciler {
  return {
    tables: [],
    async run() {
      const expired = and(
        eq(tasks.status, "deleted"),
        lt(tasks.deletedAt, ports.clock.now() - DAYS_IN_RECENTLY_DELETED * DAY_MS),
      );
      // Every write makes screens read again, so look first.
      if (await store.read((db) => db.$count(tasks, expired)))
        await store.write(({ db }) => db.delete(tasks).where(expired));

      // Files are listed before rows are read: one that is committed in between is then seen as used.
      const candidates = (await ports.files.list(MEDIA_FOLDER)).filter(
        (path) => !media.isHeld(path),
      );
      const used = await store.read(readMediaPaths);
      for (const path of candidates) {
        if (!used.has(path) && !media.isHeld(path)) await ports.files.remove(path);
      }
      await removeLeftovers(ports.files);
    },
  };
}

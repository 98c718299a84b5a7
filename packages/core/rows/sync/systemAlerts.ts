import type { SyncKind } from "@packages/domain/sync/systemItem";
import type { Instant } from "@packages/domain/time/wallTime";
import { and, eq, inArray, isNotNull } from "drizzle-orm";

import type { Db, Tx } from "../../store/store";
import { reminders } from "../reminder/reminderTables";
import { syncLinks } from "./syncTables";

const hasAlerts = isNotNull(syncLinks.alertsAt);

export const selectTasksWithSystemAlerts = (db: Db) =>
  db
    .select({ id: syncLinks.taskId })
    .from(syncLinks)
    .where(and(hasAlerts, isNotNull(syncLinks.taskId)));

/** Tells whether the calendar or the reminders app gives an alert for that task at that time. */
export async function readSystemAlerts(db: Db) {
  const links = await db
    .select({ taskId: syncLinks.taskId, alertsAt: syncLinks.alertsAt })
    .from(syncLinks)
    .where(
      and(
        hasAlerts,
        inArray(syncLinks.taskId, db.select({ id: reminders.taskId }).from(reminders)),
      ),
    );
  const given = new Set(
    links.flatMap((link) => link.alertsAt?.map((at) => `${link.taskId} ${at}`)),
  );
  return ({ task, at }: { task: { id: string }; at: Instant }) => given.has(`${task.id} ${at}`);
}

/** While the app can't see the system's alarms, it doesn't rely on them. */
export async function forgetSystemAlerts({ db }: Tx, kind: SyncKind): Promise<void> {
  await db
    .update(syncLinks)
    .set({ alertsAt: null })
    .where(and(eq(syncLinks.kind, kind), isNotNull(syncLinks.alertsAt)));
}

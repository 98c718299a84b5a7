import type { SyncKind } from "@packages/domain/sync/systemItem";
import type { Instant } from "@packages/domain/time/wallTime";
import { and, eq, inArray, isNotNull } from "drizzle-orm";

import type { Db, Tx } from "../../store/store";
import { syncLinks } from "./syncTables";

/** Leaves out the alerts that the calendar or the reminders app gives for that task at that time. */
export async function withoutSystemAlerts<Alert extends { task: { id: string }; at: Instant }>(
  db: Db,
  alerts: Alert[],
): Promise<Alert[]> {
  const taskIds = alerts.map(({ task }) => task.id);
  const links = await db
    .select({ taskId: syncLinks.taskId, alertsAt: syncLinks.alertsAt })
    .from(syncLinks)
    .where(and(inArray(syncLinks.taskId, taskIds), isNotNull(syncLinks.alertsAt)));
  return alerts.filter(
    ({ task, at }) => !links.some((link) => link.taskId === task.id && link.alertsAt?.includes(at)),
  );
}

/** While the app can't see the system's alarms, it doesn't rely on them. */
export async function forgetSystemAlerts({ db }: Tx, kind: SyncKind): Promise<void> {
  await db
    .update(syncLinks)
    .set({ alertsAt: null })
    .where(and(eq(syncLinks.kind, kind), isNotNull(syncLinks.alertsAt)));
}

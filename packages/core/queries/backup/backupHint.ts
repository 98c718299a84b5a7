import { DAY_MS, type Instant } from "@packages/domain/time/wallTime";
import { eq, sql } from "drizzle-orm";
import { z } from "zod";

import { attachments } from "../../rows/attachment/attachmentTables";
import { lists } from "../../rows/list/listTables";
import { defineSetting, readSetting, writeSetting } from "../../rows/settings/setting";
import { tasks } from "../../rows/task/taskTables";
import type { Db, Tx } from "../../store/store";

const QUIET_MS = 30 * DAY_MS;
const MANY_TASKS = 20;
const MANY_ATTACHMENTS = 5;

export const lastBackupSetting = defineSetting("lastBackupAt", () => z.number().nullable(), null);
const hintDismissedSetting = defineSetting("backupHintDismissedAt", () => z.number(), 0);

export const dismissBackupHint = (tx: Tx) => writeSetting(tx, hintDismissedSetting, tx.now.instant);

async function holdsAtLeast(db: Db, table: typeof tasks | typeof attachments, count: number) {
  const rows = await db.select({ one: sql`1` }).from(table).limit(count);
  return rows.length === count;
}

async function readInstalledAt(db: Db): Promise<Instant> {
  const [inbox] = await db.select().from(lists).where(eq(lists.isInbox, true)).limit(1);
  return inbox?.createdAt ?? 0;
}

/** There is much to lose, and 30 days have passed without a backup or a "not now". */
export async function isBackupDue(db: Db, now: Instant): Promise<boolean> {
  const safeAt = (await readSetting(db, lastBackupSetting)) ?? (await readInstalledAt(db));
  // Checked before the tasks are counted, so that on most days this query doesn't run again
  // whenever a task changes.
  if (now - Math.max(safeAt, await readSetting(db, hintDismissedSetting)) < QUIET_MS) return false;
  return (
    (await holdsAtLeast(db, tasks, MANY_TASKS)) || holdsAtLeast(db, attachments, MANY_ATTACHMENTS)
  );
}

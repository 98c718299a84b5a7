import { foldText } from "@packages/domain/search/foldText";
import { and, desc, eq, isNotNull, ne, sql } from "drizzle-orm";

import { dateOffers, senders } from "../../rows/reading/readingTables";
import { shares } from "../../rows/share/shareTables";
import { tasks } from "../../rows/task/taskTables";
import type { Db } from "../../store/store";

/** The newest date that waits for an answer, on one task or on any. */
export async function findDateOffer(db: Db, taskId?: string) {
  const [offer] = await db
    .select({ taskId: tasks.id, title: tasks.title, due: dateOffers.due })
    .from(dateOffers)
    // With an inner join, SQLite may go through all open tasks to find these few.
    .crossJoin(tasks)
    .where(
      and(
        eq(tasks.id, dateOffers.taskId),
        taskId ? eq(dateOffers.taskId, taskId) : undefined,
        eq(tasks.status, "open"),
        isNotNull(dateOffers.due),
        sql`${dateOffers.due} is not ${tasks.due}`,
      ),
    )
    .orderBy(desc(dateOffers.since))
    .limit(1);
  return offer ?? null;
}

/** The list that the sender's last letter is in, unless others can see that list through a link. */
export async function findListOfSender(db: Db, sender?: string | null): Promise<string | null> {
  if (!sender) return null;
  const [last] = await db
    .select({ listId: tasks.listId, shareId: shares.id })
    .from(senders)
    .innerJoin(tasks, eq(tasks.id, senders.taskId))
    .leftJoin(shares, and(eq(shares.listId, tasks.listId), ne(shares.state, "revoked")))
    .where(and(eq(senders.name, foldText(sender)), ne(tasks.status, "deleted")))
    .orderBy(desc(sql`${senders}.rowid`))
    .limit(1);
  return last && !last.shareId ? last.listId : null;
}

import { searchText } from "@packages/domain/search/searchText";
import { mapInTurns } from "@packages/domain/time/giveWay";
import { eq, notInArray, sql } from "drizzle-orm";

import { attachmentTexts, attachments } from "../../rows/attachment/attachmentTables";
import { paymentLine } from "../../rows/payment/paymentRows";
import { searchEntries, searchTexts } from "../../rows/search/searchTables";
import { stepLines } from "../../rows/step/stepRows";
import { tasks } from "../../rows/task/taskTables";
import { batches } from "../../store/batches";
import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import type { Db, Reaction } from "../../store/store";

async function indexTasks(db: Db, taskIds: string[]): Promise<void> {
  const partText = sql<string>`coalesce(group_concat(${attachments.partText}, char(10)), '')`;
  for (const ids of batches(taskIds)) {
    const rows = await db
      .select({
        taskId: tasks.id,
        notes: tasks.notes,
        title: tasks.title,
        stepLines,
        paymentLine,
        partText,
      })
      .from(tasks)
      .leftJoin(attachments, eq(attachments.taskId, tasks.id))
      .where(isAmong(tasks.id, ids))
      .groupBy(tasks.id);
    // No search word holds a line break, so none is found across two texts.
    const entries = await mapInTurns(rows, ({ taskId, ...texts }) => ({
      taskId,
      own: Object.values(texts).map(searchText).join("\n"),
    }));
    await insertRows(db, searchEntries, entries, {
      target: [searchEntries.taskId],
      set: { own: sql`excluded.own` },
    });
  }
}

async function indexTexts(db: Db, textsIds: string[]): Promise<void> {
  const { id, ocrText, transcript } = attachmentTexts;
  for (const ids of batches(textsIds)) {
    const rows = await db
      .select({ id, ocrText, transcript })
      .from(attachmentTexts)
      .where(isAmong(id, ids));
    const entries = await mapInTurns(rows, (row) => ({
      textsId: row.id,
      folded: searchText(row.ocrText ?? row.transcript ?? ""),
    }));
    await insertRows(db, searchTexts, entries);
  }
}

export const updateSearchIndex: Reaction = async ({ db, changed }) => {
  await indexTasks(db, [...changed.taskTexts]);
  await indexTexts(db, [...changed.addedTexts]);
};

/** Indexes whatever has no entry. It follows each migration, since SQL can't fold text. */
export async function fillSearchIndex(db: Db): Promise<void> {
  const newTasks = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(notInArray(tasks.id, db.select({ id: searchEntries.taskId }).from(searchEntries)))
    .values();
  const newTexts = await db
    .select({ id: attachmentTexts.id })
    .from(attachmentTexts)
    .where(notInArray(attachmentTexts.id, db.select({ id: searchTexts.textsId }).from(searchTexts)))
    .values();
  await indexTasks(db, newTasks.flat());
  await indexTexts(db, newTexts.flat());
}

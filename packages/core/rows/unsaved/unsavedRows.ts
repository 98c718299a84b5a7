import { and, eq, notExists } from "drizzle-orm";

import type { Db, Tx } from "../../store/store";
import { attachments } from "../attachment/attachmentTables";
import { lists } from "../list/listTables";
import { tasks } from "../task/taskTables";
import { templates } from "../template/templateTables";
import { unsavedWork } from "./unsavedTables";
import { WORK_SCHEMAS, type Work, type WorkKind } from "./workSchema";

export type WorkSlot<Kind extends WorkKind = WorkKind> = { kind: Kind; subject: string };

const inSlot = ({ kind, subject }: WorkSlot) =>
  and(eq(unsavedWork.subject, subject), eq(unsavedWork.kind, kind));

export async function findWork<Kind extends WorkKind>(db: Db, slot: WorkSlot<Kind>) {
  const [row] = await db.select().from(unsavedWork).where(inSlot(slot));
  return row && WORK_SCHEMAS[slot.kind].parse(JSON.parse(row.content));
}

export async function keepWork({ db }: Tx, slot: WorkSlot, work: Work[WorkKind]): Promise<void> {
  const content = JSON.stringify(WORK_SCHEMAS[slot.kind].parse(work));
  await db
    .insert(unsavedWork)
    .values({ ...slot, content })
    .onConflictDoUpdate({ target: [unsavedWork.subject, unsavedWork.kind], set: { content } });
}

export async function forgetWork({ db }: Tx, slot: WorkSlot): Promise<void> {
  await db.delete(unsavedWork).where(inSlot(slot));
}

/** Erases the work whose list, task, template, attachment or file is gone. */
export async function forgetOrphanedWork({ db }: Tx, isFileUsed: (path: string) => boolean) {
  const { subject } = unsavedWork;
  const isOnNoRow = [lists, tasks, templates, attachments].map((table) =>
    notExists(db.select({ id: table.id }).from(table).where(eq(table.id, subject))),
  );
  const candidates = await db
    .select({ subject })
    .from(unsavedWork)
    .where(and(...isOnNoRow));
  for (const row of candidates)
    if (!isFileUsed(row.subject)) await db.delete(unsavedWork).where(eq(subject, row.subject));
}

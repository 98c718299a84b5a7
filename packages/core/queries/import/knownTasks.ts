import { type Due, dueToText } from "@packages/domain/due/due";
import type { ImportedTask } from "@packages/domain/import/entry/entry";
import { groupInTurns, mapInTurns } from "@packages/domain/time/giveWay";
import { and, eq, ne } from "drizzle-orm";

import { importOrigins } from "../../rows/import/importTables";
import { type Task, tasks } from "../../rows/task/taskTables";
import { asOneColumn } from "../../store/asOneColumn";
import { isAmong } from "../../store/isAmong";
import type { Db } from "../../store/store";

export const originOf = ({ title, writtenDate }: ImportedTask): string =>
  `${title}\n${writtenDate}`.toLowerCase();

const contentOf = (listId: string | undefined, task: { title: string; due: Due | null }) =>
  `${listId} ${task.due && dueToText(task.due)} ${task.title}`;

const PACKED_ORIGIN = asOneColumn<{ origin: string; list: string }>({
  origin: importOrigins.origin,
  list: importOrigins.list,
});
const PACKED_TASK = asOneColumn<Pick<Task, "listId" | "title" | "due">>({
  listId: tasks.listId,
  title: tasks.title,
  due: tasks.due,
});

/** Gives a function that finds each row's key as often as it is there. */
async function counting<Row>(rows: Row[], keyOf: (row: Row) => string) {
  const left = await groupInTurns(rows, keyOf);
  return (key: string): boolean => left.get(key)?.pop() !== undefined;
}

/**
 * Says for each of a file's tasks whether the app has it: from an earlier import, or open in the
 * same list, as after an export. A deleted task doesn't count.
 */
export async function findKnownTasks(
  db: Db,
  imported: ImportedTask[],
  listIdOf: (name: string) => string | undefined,
): Promise<boolean[]> {
  const origins = await mapInTurns(imported, originOf);
  const earlier = await PACKED_ORIGIN.read(
    db
      .select({ origin: PACKED_ORIGIN.column })
      .from(importOrigins)
      .innerJoin(tasks, eq(tasks.id, importOrigins.taskId))
      .where(and(ne(tasks.status, "deleted"), isAmong(importOrigins.origin, origins))),
  );
  // Two projects may share a "Passport". Where all is the same, only the file's name has changed.
  const byOrigin = await mapInTurns(origins, await counting(earlier, ({ origin }) => origin));
  if (!byOrigin.includes(false)) return byOrigin;

  const titles = imported.map(({ title }) => title);
  const open = await PACKED_TASK.read(
    db
      .select({ task: PACKED_TASK.column })
      .from(tasks)
      .where(and(eq(tasks.status, "open"), isAmong(tasks.title, titles))),
  );
  const wasImported = await counting(earlier, ({ origin, list }) => `${list}\n${origin}`);
  const isOpen = await counting(open, (task) => contentOf(task.listId, task));
  return mapInTurns(imported, (task) =>
    [
      wasImported(`${task.list}\n${originOf(task)}`),
      isOpen(contentOf(listIdOf(task.list), task)),
    ].includes(true),
  );
}

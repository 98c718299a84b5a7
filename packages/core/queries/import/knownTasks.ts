import { type Due, dueToText } from "@packages/domain/due/due";
import type { ImportedTask } from "@packages/domain/import/entry/entry";
import { mapInTurns } from "@packages/domain/time/giveWay";
import { and, eq, ne } from "drizzle-orm";

import { importOrigins } from "../../rows/import/importTables";
import { tasks } from "../../rows/task/taskTables";
import { isAmong } from "../../store/isAmong";
import type { Db } from "../../store/store";

export const originOf = ({ title, writtenDate }: ImportedTask): string =>
  `${title}\n${writtenDate}`.toLowerCase();

const contentOf = (listId: string | undefined, task: { title: string; due: Due | null }) =>
  `${listId} ${task.due && dueToText(task.due)} ${task.title}`;

/** Gives a function that finds each key as often as it is there. */
function counting(keys: string[]) {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key: string): boolean => {
    const left = counts.get(key) ?? 0;
    if (left > 0) counts.set(key, left - 1);
    return left > 0;
  };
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
  const earlier = await db
    .select({ origin: importOrigins.origin, list: importOrigins.list })
    .from(importOrigins)
    .innerJoin(tasks, eq(tasks.id, importOrigins.taskId))
    .where(and(ne(tasks.status, "deleted"), isAmong(importOrigins.origin, imported.map(originOf))));
  // Two projects may share a "Passport". Where all is the same, only the file's name has changed.
  const hasOrigin = counting(earlier.map(({ origin }) => origin));
  if (imported.every((task) => hasOrigin(originOf(task)))) return imported.map(() => true);

  const titles = imported.map(({ title }) => title);
  const open = await db
    .select({ listId: tasks.listId, title: tasks.title, due: tasks.due })
    .from(tasks)
    .where(and(eq(tasks.status, "open"), isAmong(tasks.title, titles)));
  const wasImported = counting(earlier.map(({ origin, list }) => `${list}\n${origin}`));
  const isOpen = counting(open.map((task) => contentOf(task.listId, task)));
  return mapInTurns(imported, (task) =>
    [
      wasImported(`${task.list}\n${originOf(task)}`),
      isOpen(contentOf(listIdOf(task.list), task)),
    ].includes(true),
  );
}

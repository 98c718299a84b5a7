import type { ImportedTask } from "@packages/domain/import/entry/entry";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { asSeen } from "@packages/domain/list/listSchema";
import { type FullDraft, NOTES_MAX } from "@packages/domain/task/taskSchema";
import { and, eq, ne } from "drizzle-orm";

import { type Reminding, readTargetLists } from "../../queries/import/importPreview";
import { originOf } from "../../queries/import/knownTasks";
import { importOrigins } from "../../rows/import/importTables";
import { updateEachTask } from "../../rows/task/manyTasks";
import { tasks as taskTable } from "../../rows/task/taskTables";
import { batches } from "../../store/batches";
import { insertRows } from "../../store/insertRows";
import type { Tx } from "../../store/store";
import { createList } from "../list/createList";
import { deleteList } from "../list/deleteList";
import { createTasks } from "../task/createTasks";
import { takeBackTasks } from "../task/takeBackTasks";

/** With a `listId`, all go there, whatever lists the file names. */
export type ImportChoice = Reminding & { listId?: string };
type Added = { taskIds: string[]; listIds: string[]; newListIds: string[] };

const COLORS = Object.values(PRESET_COLORS);

async function ensureLists(tx: Tx, tasks: ImportedTask[]) {
  const idOfName = new Map<string, string>();
  const made = new Map<string, string>();
  for (const { name, list } of await readTargetLists(tx.db, tasks)) {
    const colorHex = COLORS[made.size % COLORS.length] ?? PRESET_COLORS.stone;
    const id = list?.id ?? made.get(asSeen(name)) ?? (await createList(tx, { name, colorHex }));
    if (!list) made.set(asSeen(name), id);
    idOfName.set(name, id);
  }
  return { idOfName, newListIds: [...made.values()] };
}

const draftOf = (task: ImportedTask, choice: ImportChoice): FullDraft & Reminding => ({
  title: task.title,
  notes: task.notes.slice(0, NOTES_MAX),
  listId: choice.listId,
  due: task.due,
  repeatRule: task.repeatRule,
  steps: task.steps,
  reminders: task.due ? choice.reminders : undefined,
  dueKind: choice.dueKind,
  requireProof: undefined,
  eventMinutes: undefined,
  attachments: undefined,
  place: undefined,
  payment: task.payment,
});

/** `onAdded` hears how many more are in. When it throws, none stays. */
export async function addImported(
  tx: Tx,
  tasks: ImportedTask[],
  choice: ImportChoice,
  onAdded?: (count: number) => Promise<void>,
): Promise<Added> {
  const { idOfName, newListIds } = await ensureLists(tx, choice.listId ? [] : tasks);
  const listIdOf = (task: ImportedTask) => String(choice.listId ?? idOfName.get(task.list));
  const taskIds: string[] = [];

  // Each batch goes to the top of its lists, so the last goes first.
  for (const batch of batches(tasks).reverse()) {
    const ids = await createTasks(
      tx,
      batch.map((task) => draftOf(task, { ...choice, listId: listIdOf(task) })),
    );
    const added = batch.map((task, index) => ({ task, id: String(ids[index]) }));
    await insertRows(
      tx.db,
      importOrigins,
      added.map(({ task, id }) => ({ taskId: id, origin: originOf(task), list: task.list })),
    );
    const placed = added.flatMap(({ task, id }) =>
      task.repeatSlot ? { id, listId: listIdOf(task), repeatSlot: task.repeatSlot } : [],
    );
    await updateEachTask(tx, placed, ["repeatSlot"]);
    taskIds.push(...ids);
    await onAdded?.(batch.length);
  }
  return { taskIds, listIds: [...new Set(tasks.map(listIdOf))], newListIds };
}

export async function takeBackImport(tx: Tx, { taskIds, newListIds }: Added): Promise<void> {
  await takeBackTasks(tx, taskIds);
  // A list that still holds something stays, since the Inbox may be shared.
  for (const id of newListIds) {
    const left = await tx.db.$count(
      taskTable,
      and(eq(taskTable.listId, id), ne(taskTable.status, "deleted")),
    );
    if (left === 0) await deleteList(tx, id, "moveToInbox");
  }
}

import { isSameDue } from "@packages/domain/task/due";
import type { ChangeSource, TaskChange } from "@packages/domain/task/taskHistory";
import { type TaskEdit, taskEditSchema } from "@packages/domain/task/taskSchema";

import type { Tx } from "../store/store";
import { readHistory, recordChanges } from "./taskHistory";
import { requireTask, updateTask } from "./taskRows";

export async function editTask(
  tx: Tx,
  taskId: string,
  input: TaskEdit,
  source: ChangeSource = "app",
): Promise<void> {
  const edit = taskEditSchema.parse(input);
  const task = await requireTask(tx.db, taskId);
  const { title = task.title, listId = task.listId, due = task.due } = edit;

  const changes: TaskChange[] = [];
  if (title !== task.title) {
    // A title is saved as it is typed; the history shows that once.
    const [last] = await readHistory(tx.db, taskId, 1);
    if (last?.change.kind !== "renamed" || last.source !== source)
      changes.push({ kind: "renamed" });
  }
  if (listId !== task.listId) changes.push({ kind: "moved" });
  if (!isSameDue(due, task.due)) changes.push({ kind: "rescheduled", due });

  await updateTask(tx, task, edit);
  await recordChanges(
    tx,
    changes.map((change) => ({ taskId, change })),
    source,
  );
}

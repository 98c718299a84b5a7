import { editTask } from "@packages/core/commands/task/editTask";
import type { Task } from "@packages/core/rows/task/taskTables";

import { useSavedText } from "../../components/common/useSavedText";
import { useCore } from "../../hooks/useCore";

export function useTaskTexts(task: Task) {
  const { store } = useCore();
  const title = useSavedText(task.title, (text) =>
    store.write((tx) => editTask(tx, task.id, { title: text })),
  );
  const notes = useSavedText(task.notes, (text) =>
    store.write((tx) => editTask(tx, task.id, { notes: text })),
  );
  const readOnly = task.status === "deleted";
  return { title, notes, readOnly };
}

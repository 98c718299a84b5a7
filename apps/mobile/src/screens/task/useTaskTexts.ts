import { editAttachment } from "@packages/core/commands/attachment/attachmentCommands";
import { editTask } from "@packages/core/commands/task/editTask";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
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

export type PageTextName = "ocrText" | "partText";

export function usePageText(page: Attachment, field: PageTextName) {
  const { store } = useCore();
  return useSavedText(page[field] ?? "", (text) =>
    store.write((tx) => editAttachment(tx, page.id, { [field]: text })),
  );
}

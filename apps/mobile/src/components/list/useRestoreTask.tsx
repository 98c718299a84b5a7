import { restoreTask } from "@packages/core/commands/task/deleteTasks";
import { editTask } from "@packages/core/commands/task/editTask";
import { readSharedListIds } from "@packages/core/queries/share/shareQueries";
import { requireList } from "@packages/core/rows/list/listRows";
import { requireTask } from "@packages/core/rows/task/taskRows";
import { listLabel } from "@packages/i18n/listLabel";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { openSheet } from "../../state/sheets";
import { RestoreToSharedSheet } from "./RestoreToSharedSheet";

/** Asks first if a link would show the title: the task may come from a private list that is gone. */
export function useRestoreTask() {
  const { store } = useCore();
  const { t } = useTranslator();
  const nameOf = async (listId: string) =>
    listLabel(await store.read((db) => requireList(db, listId)), t);

  return (taskId: string, onRestored?: (listName: string) => void) =>
    attempt(async () => {
      const { title, listId } = await store.read((db) => requireTask(db, taskId));
      async function restoreTo(chosenId: string): Promise<void> {
        await store.write(async (tx) => {
          await restoreTask(tx, taskId);
          if (chosenId !== listId) await editTask(tx, taskId, { listId: chosenId });
        });
        onRestored?.(await nameOf(chosenId));
      }
      if (!(await store.read(readSharedListIds)).includes(listId)) return restoreTo(listId);
      const onRestore = (chosenId: string) => attempt(() => restoreTo(chosenId));
      openSheet(
        <RestoreToSharedSheet
          title={title}
          listId={listId}
          name={await nameOf(listId)}
          onRestore={onRestore}
        />,
      );
    });
}

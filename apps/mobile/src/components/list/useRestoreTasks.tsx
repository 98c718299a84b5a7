import { type BulkChange, restoreSelected } from "@packages/core/commands/selection/changeSelected";
import { readInSharedLists } from "@packages/core/queries/share/inSharedLists";

import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";
import { openSheet } from "../../state/sheets";
import { RestoreToSharedSheet } from "./RestoreToSharedSheet";

/** Asks first if a link would show a title: the task may come from a private list that is gone. */
export function useRestoreTasks() {
  const { store } = useCore();

  return (ids: string[], onRestored?: (change: BulkChange) => unknown) =>
    attempt(async () => {
      const exposed = await store.read((db) => readInSharedLists(db, ids));
      async function restore(listId?: string): Promise<void> {
        const elsewhere = listId ? { listId, ids: exposed.map((task) => task.id) } : undefined;
        const change = await store.write((tx) => restoreSelected(tx, ids, elsewhere));
        await onRestored?.(change);
      }
      if (exposed.length === 0) return restore();
      openSheet(
        <RestoreToSharedSheet
          tasks={exposed}
          onRestore={(listId) => attempt(() => restore(listId))}
        />,
      );
    });
}

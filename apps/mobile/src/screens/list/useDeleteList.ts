import { type TasksFate, deleteList } from "@packages/core/commands/list/deleteList";
import { readListState, undoDeleteList } from "@packages/core/commands/list/undoDeleteList";
import type { ListDetail } from "@packages/core/queries/list/listQueries";
import { INBOX_ID } from "@packages/domain/list/builtIns";

import { showDueUndo } from "../../components/due/showDueUndo";
import { useCore } from "../../hooks/useCore";
import { useIsShared } from "../../hooks/useIsShared";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";

export function useDeleteList({ id, name }: ListDetail, onLeave: () => void) {
  const { store } = useCore();
  const { t } = useTranslator();
  const isShared = useIsShared();

  const remove = (fate: TasksFate) =>
    attempt(async () => {
      closeSheet();
      onLeave();
      const before = await store.write(async (tx) => {
        const state = await readListState(tx.db, id);
        await deleteList(tx, id, fate);
        return state;
      });
      showDueUndo(store, t("lists.deleted", { name }), before.held, (tx) =>
        undoDeleteList(tx, before),
      );
    });

  return { remove, isShared: isShared(id), isInboxShared: isShared(INBOX_ID) };
}

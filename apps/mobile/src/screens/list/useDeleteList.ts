import { type TasksFate, deleteList } from "@packages/core/commands/list/deleteList";
import type { ListDetail } from "@packages/core/queries/list/listQueries";
import { INBOX_ID } from "@packages/domain/list/builtIns";

import { useCore } from "../../hooks/useCore";
import { useIsShared } from "../../hooks/useIsShared";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";
import { showToast } from "../../state/toast";

export function useDeleteList({ id, name }: ListDetail, onLeave: () => void) {
  const { store } = useCore();
  const { t } = useTranslator();
  const isShared = useIsShared();

  const remove = (fate: TasksFate) =>
    attempt(async () => {
      closeSheet();
      onLeave();
      await store.write((tx) => deleteList(tx, id, fate));
      showToast({ message: t("lists.deleted", { name }) });
    });

  return { remove, isShared: isShared(id), isInboxShared: isShared(INBOX_ID) };
}

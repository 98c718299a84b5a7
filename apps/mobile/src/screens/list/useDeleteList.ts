import { type TasksFate, deleteList } from "@packages/core/commands/list/deleteList";
import type { ListDetail } from "@packages/core/queries/list/listQueries";
import { readListLink } from "@packages/core/queries/share/shareQueries";
import { INBOX_ID } from "@packages/domain/list/builtIns";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";
import { showToast } from "../../state/toast";

function useIsShared(listId: string): boolean {
  const status = useLiveQuery(readListLink, listId)?.status ?? "revoked";
  return status !== "revoked" && status !== "revoking";
}

export function useDeleteList({ id, name }: ListDetail, onLeave: () => void) {
  const { store } = useCore();
  const { t } = useTranslator();

  const remove = (fate: TasksFate) =>
    attempt(async () => {
      closeSheet();
      onLeave();
      await store.write((tx) => deleteList(tx, id, fate));
      showToast({ message: t("lists.deleted", { name }) });
    });

  return { remove, isShared: useIsShared(id), isInboxShared: useIsShared(INBOX_ID) };
}

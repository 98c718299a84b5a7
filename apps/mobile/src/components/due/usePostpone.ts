import { postponeTask, undoPostpone } from "@packages/core/commands/task/postponeTasks";
import type { Due } from "@packages/domain/due/due";

import { useCore } from "../../hooks/useCore";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { showDueUndo } from "./showDueUndo";

export function usePostpone(taskId: string, onPostponed?: () => void) {
  const { store } = useCore();
  const { t, formats } = useTranslator();
  const today = useNow().date;

  return (due: Due) =>
    attempt(async () => {
      const before = await store.write((tx) => postponeTask(tx, taskId, due));
      const message = t("due.postponed", { when: formats.due(due, today) });
      showDueUndo(store, message, before, (tx) => undoPostpone(tx, before));
      onPostponed?.();
    });
}

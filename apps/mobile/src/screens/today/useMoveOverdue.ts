import { moveOverdueToToday, saveDates } from "@packages/core/commands/task/postponeTasks";

import { showDueUndo } from "../../components/due/showDueUndo";
import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";

export function useMoveOverdue() {
  const { store } = useCore();
  const { t } = useTranslator();
  const run = useSingleRun();

  return () =>
    run(async () => {
      const before = await store.write(moveOverdueToToday);
      const message = t("today.moved", { count: before.length });
      showDueUndo(store, message, before, (tx) => saveDates(tx, before));
    });
}

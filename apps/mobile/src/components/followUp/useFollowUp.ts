import { followUp } from "@packages/core/commands/followUp/followUp";
import { takeBackTasks } from "@packages/core/commands/task/takeBackTasks";
import { addDays } from "@packages/domain/time/wallTime";

import { useCore } from "../../hooks/useCore";
import { useNow } from "../../hooks/useNow";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet } from "../../state/sheets";
import { showUndo } from "../../state/toast";

const WEEKS = [1, 2, 4];

export function useFollowUp(taskId: string) {
  const { store } = useCore();
  const { t, formats } = useTranslator();
  const run = useSingleRun();
  const today = useNow().date;

  return WEEKS.map((weeks) => {
    const date = addDays(today, 7 * weeks);
    const day = formats.date(date, "medium");
    async function add() {
      const id = await store.write((tx) => followUp(tx, taskId, date, t("followUp.prefix")));
      closeSheet();
      showUndo(t("followUp.added", { day }), () => store.write((tx) => takeBackTasks(tx, [id])));
    }
    return { label: t("followUp.in", { count: weeks }), value: day, onPress: () => run(add) };
  });
}

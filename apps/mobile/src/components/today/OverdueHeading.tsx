import { moveOverdueToToday, undoPostpone } from "@packages/core/task/postponeTasks";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useWording } from "../../hooks/useWording";
import { SectionLabel } from "../common/SectionLabel";
import { showUndo } from "../common/toast";

export function OverdueHeading() {
  const { store } = useCore();
  const { t } = useWording();
  const { run } = useSingleRun();

  async function moveAll() {
    const before = await store.write(moveOverdueToToday);
    showUndo(t("today.moved", { count: before.length }), () =>
      store.write((tx) => undoPostpone(tx, before)),
    );
  }
  return (
    <SectionLabel
      label={t("today.overdue")}
      tone="danger"
      action={{ label: t("today.moveToToday"), onPress: () => run(moveAll) }}
    />
  );
}

import { moveOverdueToToday, undoPostpone } from "@packages/core/commands/task/postponeTasks";
import { readStandings } from "@packages/core/rows/task/taskRows";
import { undoUnlessChanged } from "@packages/core/store/undoUnlessChanged";

import { SectionLabel } from "../../components/common/SectionLabel";
import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { showUndo } from "../../state/toast";

export function OverdueHeading() {
  const { store } = useCore();
  const { t } = useTranslator();
  const { run } = useSingleRun();

  async function moveAll() {
    const before = await store.write(moveOverdueToToday);
    showUndo(
      t("today.moved", { count: before.length }),
      undoUnlessChanged(
        store,
        (db) => readStandings(db, before),
        (tx) => undoPostpone(tx, before),
      ),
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

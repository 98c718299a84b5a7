import { catchUp, undoCatchUp } from "@packages/core/commands/repeat/catchUp";
import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { readStandings } from "@packages/core/rows/task/taskRows";
import { undoUnlessChanged } from "@packages/core/store/undoUnlessChanged";
import { catchUpDue } from "@packages/domain/repeat/occurrences";
import type { Moment } from "@packages/domain/time/timeZone";
import FastForward from "lucide-react-native/icons/fast-forward";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { showUndo } from "../../state/toast";
import { Banner } from "../common/Banner";

export function CatchUpBanner({ task, now }: { task: TaskDetail; now: Moment }) {
  const { store } = useCore();
  const { t, formats } = useTranslator();
  const { run } = useSingleRun();
  const due = task.status === "open" && catchUpDue(task, now);
  if (!due) return null;
  const when = formats.due(due, now.date);

  async function skipAhead() {
    const before = await store.write((tx) => catchUp(tx, task.id));
    showUndo(
      t("repeat.caughtUp", { when }),
      undoUnlessChanged(
        store,
        (db) => readStandings(db, [before]),
        (tx) => undoCatchUp(tx, before),
      ),
    );
  }
  return (
    <Banner
      icon={FastForward}
      message={t("repeat.behind", { when })}
      action={{ label: t("repeat.catchUp"), onPress: () => run(skipAhead) }}
    />
  );
}

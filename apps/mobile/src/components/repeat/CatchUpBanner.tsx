import { catchUp, undoCatchUp } from "@packages/core/repeat/catchUp";
import { undoUnlessChanged } from "@packages/core/store/undoUnlessChanged";
import type { TaskDetail } from "@packages/core/task/taskDetailQuery";
import { readStandings } from "@packages/core/task/taskRows";
import { catchUpDue } from "@packages/domain/repeat/occurrences";
import type { Moment } from "@packages/domain/time/timeZone";
import FastForward from "lucide-react-native/icons/fast-forward";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useWording } from "../../hooks/useWording";
import { Banner } from "../common/Banner";
import { showUndo } from "../common/toast";

export function CatchUpBanner({ task, now }: { task: TaskDetail; now: Moment }) {
  const { store } = useCore();
  const { t, formats } = useWording();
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

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { isOverdue } from "@packages/domain/due/due";
import { slotAfterCatchUp } from "@packages/domain/repeat/occurrences";
import type { Moment } from "@packages/domain/time/timeZone";
import FastForward from "lucide-react-native/icons/fast-forward";

import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { useMoveInSeries } from "../due/useMoveInSeries";

export function CatchUpBanner({ task, now }: { task: TaskDetail; now: Moment }) {
  const { t, formats } = useTranslator();
  const { catchUp } = useMoveInSeries();
  const next = task.status === "open" && slotAfterCatchUp(task, now);
  if (!next) return null;

  return (
    <Banner
      icon={FastForward}
      message={t(isOverdue(next, now) ? "repeat.ended" : "repeat.behind", {
        when: formats.due(next, now.date),
      })}
      action={{ label: t("repeat.catchUp"), onPress: () => catchUp(task.id) }}
    />
  );
}

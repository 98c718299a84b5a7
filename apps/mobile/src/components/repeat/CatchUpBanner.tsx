import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import type { Moment } from "@packages/domain/time/timeZone";
import FastForward from "lucide-react-native/icons/fast-forward";

import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { useCatchUp } from "./useCatchUp";

export function CatchUpBanner({ task, now }: { task: TaskDetail; now: Moment }) {
  const { t } = useTranslator();
  const offer = useCatchUp(task, now);
  if (!offer) return null;
  const { when, skipAhead } = offer;

  return (
    <Banner
      icon={FastForward}
      message={t("repeat.behind", { when })}
      action={{ label: t("repeat.catchUp"), onPress: skipAhead }}
    />
  );
}

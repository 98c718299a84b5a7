import type { Task } from "@packages/core/rows/task/taskTables";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import SkipForward from "lucide-react-native/icons/skip-forward";

import { useTranslator } from "../../hooks/useTranslator";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { ScreenFoot } from "../common/ScreenFoot";
import { openSheet } from "../common/sheets";
import { PostponeSheet } from "../due/PostponeSheet";
import { useCompletion } from "../task/useCompletion";

export function FocusActions({ task, onSkip }: { task: Task; onSkip(): void }) {
  const { t } = useTranslator();
  const { complete } = useCompletion();
  return (
    <ScreenFoot>
      <Button
        variant="amber"
        icon={task.requireProof ? Camera : Check}
        label={t("task.done")}
        onPress={() => complete(task)}
        className="min-h-14"
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Clock}
          label={t("due.postpone")}
          onPress={() => openSheet(<PostponeSheet task={task} />)}
          className="min-w-[45%] grow"
        />
        <Button
          variant="secondary"
          icon={SkipForward}
          label={t("focus.skip")}
          onPress={onSkip}
          className="min-w-[45%] grow"
        />
      </ButtonRow>
    </ScreenFoot>
  );
}

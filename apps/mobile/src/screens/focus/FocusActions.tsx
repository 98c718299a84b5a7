import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import SkipForward from "lucide-react-native/icons/skip-forward";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { PostponeSheet } from "../../components/due/PostponeSheet";
import { useCompletion } from "../../components/task/useCompletion";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";

export function FocusActions({ task, onSkip }: { task: TaskDetail; onSkip(): void }) {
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

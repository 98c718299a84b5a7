import { restoreTask } from "@packages/core/commands/task/deleteTasks";
import type { Task } from "@packages/core/rows/task/taskTables";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { PostponeSheet } from "../../components/due/PostponeSheet";
import { useCompletion } from "../../components/task/useCompletion";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { openSheet } from "../../state/sheets";

export function TaskActions({ task, onFinished }: { task: Task; onFinished(): void }) {
  const { store } = useCore();
  const { t } = useTranslator();
  const { complete, reopen } = useCompletion();
  const finish = async () => {
    if (await complete(task)) onFinished();
  };
  const restore = () => attempt(() => store.write((tx) => restoreTask(tx, task.id)));

  return (
    <ScreenFoot>
      <ButtonRow>
        {task.status === "open" && (
          <>
            <Button
              variant="secondary"
              icon={Clock}
              label={t("due.postpone")}
              onPress={() => openSheet(<PostponeSheet task={task} />)}
              className="grow"
            />
            <Button icon={Check} label={t("task.done")} onPress={finish} className="grow-[8]" />
          </>
        )}
        {task.status === "done" && (
          <Button
            variant="secondary"
            icon={RotateCcw}
            label={t("task.reopen")}
            onPress={() => reopen(task)}
            className="grow"
          />
        )}
        {task.status === "deleted" && (
          <Button icon={RotateCcw} label={t("task.restore")} onPress={restore} className="grow" />
        )}
      </ButtonRow>
    </ScreenFoot>
  );
}

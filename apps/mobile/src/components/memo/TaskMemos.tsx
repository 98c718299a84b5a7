import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import Mic from "lucide-react-native/icons/mic";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { Row, RowCard } from "../common/Row";
import { MemoCard } from "./MemoCard";
import { recordMemo } from "./recordMemo";

export function TaskMemos({ task }: { task: TaskDetail }) {
  const core = useCore();
  const { t } = useTranslator();
  const run = useSingleRun();
  const readOnly = task.status === "deleted";
  return (
    <>
      {task.memos.map((memo) => (
        <MemoCard key={memo.id} memo={memo} readOnly={readOnly} />
      ))}
      {!readOnly && (
        <RowCard>
          <Row
            icon={Mic}
            label={t("memo.record")}
            onPress={() => run(() => recordMemo(core, { taskId: task.id }))}
          />
        </RowCard>
      )}
    </>
  );
}

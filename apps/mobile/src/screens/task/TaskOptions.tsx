import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { isLate } from "@packages/domain/due/due";
import type { Moment } from "@packages/domain/time/timeZone";
import Calendar from "lucide-react-native/icons/calendar";
import ImagePlus from "lucide-react-native/icons/image-plus";

import { Row, RowCard } from "../../components/common/Row";
import { DueSheet } from "../../components/due/DueSheet";
import { useMoveInSeries } from "../../components/due/useMoveInSeries";
import { ListRow } from "../../components/list/ListRow";
import { PlaceRow } from "../../components/place/PlaceRow";
import { ProofRow } from "../../components/proof/ProofRow";
import { TaskReminderRow } from "../../components/reminder/TaskReminderRow";
import { RepeatRow } from "../../components/repeat/RepeatRow";
import { SyncOriginRow } from "../../components/sync/SyncOriginRow";
import { useTaskEdit } from "../../components/task/useTaskEdit";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";

export function TaskOptions({ task, now }: { task: TaskDetail; now: Moment }) {
  const { t, formats } = useTranslator();
  const edit = useTaskEdit(task.id);
  const { removeDue } = useMoveInSeries();
  const isOpen = task.status === "open";
  const isDeleted = task.status === "deleted";
  const pickDue = () =>
    openSheet(
      <DueSheet
        value={task.due}
        onPick={(due) => edit({ due })}
        onClear={() => removeDue(task.id)}
      />,
    );

  return (
    <RowCard>
      {(isOpen || task.due) && (
        <Row
          icon={Calendar}
          label={t("task.due")}
          value={task.due ? formats.due(task.due, now.date) : t("due.none")}
          valueTone={isLate(task, now) ? "danger" : "muted"}
          onPress={isOpen ? pickDue : undefined}
        />
      )}
      <TaskReminderRow task={task} now={now} />
      <RepeatRow task={task} readOnly={!isOpen} onChange={edit} />
      <ListRow listId={task.listId} onChange={(listId) => edit({ listId })} readOnly={isDeleted} />
      <PlaceRow task={task} />
      <ProofRow task={task} />
      <SyncOriginRow task={task} />
      {!task.photo && !isDeleted && (
        <Row
          icon={ImagePlus}
          label={t("task.addPhoto")}
          onPress={() => openScreen("AddPage", { owner: { taskId: task.id } })}
        />
      )}
    </RowCard>
  );
}

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import Camera from "lucide-react-native/icons/camera";
import ImageMinus from "lucide-react-native/icons/image-minus";
import Trash from "lucide-react-native/icons/trash";

import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { SplitTaskRow } from "../../components/split/SplitTaskRow";
import { useRemoveAttachment } from "../../components/task/useRemoveAttachment";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { closeSheet } from "../../state/sheets";

type Props = { task: TaskDetail; photo: Attachment; onDelete(): void };

export function TaskMenuSheet({ task, photo, onDelete }: Props) {
  const removeWithUndo = useRemoveAttachment();
  const { t } = useTranslator();

  function removePhoto() {
    closeSheet();
    removeWithUndo(photo, t("task.photoRemoved"));
  }

  function deleteTask() {
    closeSheet();
    onDelete();
  }

  return (
    <Sheet title={t("task.more")} subject={task.title}>
      <Rows>
        <Row
          icon={Camera}
          label={t("task.replacePhoto")}
          onPress={() => openScreen("AddPhoto", { taskId: task.id })}
        />
        <Row icon={ImageMinus} label={t("task.removePhoto")} onPress={removePhoto} />
        <SplitTaskRow task={task} photo={photo} />
        <Row icon={Trash} label={t("task.delete")} isDestructive onPress={deleteTask} />
      </Rows>
    </Sheet>
  );
}

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import Camera from "lucide-react-native/icons/camera";
import Files from "lucide-react-native/icons/files";
import ImageMinus from "lucide-react-native/icons/image-minus";
import Trash from "lucide-react-native/icons/trash";

import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { removePage } from "../../components/page/pageActions";
import { SplitTaskRow } from "../../components/split/SplitTaskRow";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { closeSheet } from "../../state/sheets";

type Props = { task: TaskDetail; photo: Attachment; onDelete(): void };

export function TaskMenuSheet({ task, photo, onDelete }: Props) {
  const core = useCore();
  const owner = { taskId: task.id };
  const { t } = useTranslator();

  function removePhoto() {
    closeSheet();
    removePage(core, owner, photo.id);
  }

  function deleteTask() {
    closeSheet();
    onDelete();
  }

  return (
    <Sheet title={t("task.more")} subject={task.title}>
      <Rows>
        {task.pages.length > 1 ? (
          <Row
            icon={Files}
            label={t("page.editAll")}
            onPress={() => openScreen("PageViewer", { owner, index: 0 })}
          />
        ) : (
          <>
            <Row
              icon={Camera}
              label={t("task.replacePhoto")}
              onPress={() => openScreen("AddPage", { owner, replacedId: photo.id })}
            />
            <Row icon={ImageMinus} label={t("task.removePhoto")} onPress={removePhoto} />
          </>
        )}
        <SplitTaskRow task={task} />
        <Row icon={Trash} label={t("task.delete")} isDestructive onPress={deleteTask} />
      </Rows>
    </Sheet>
  );
}

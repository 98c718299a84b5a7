import { removeAttachment } from "@packages/core/attachment/attachmentCommands";
import type { Attachment } from "@packages/core/attachment/attachmentTables";
import { DAYS_IN_RECENTLY_DELETED } from "@packages/core/review/recentlyDeleted";
import { deleteTasks, restoreTask } from "@packages/core/task/deleteTasks";
import type { TaskDetail } from "@packages/core/task/taskDetailQuery";
import Camera from "lucide-react-native/icons/camera";
import ImageMinus from "lucide-react-native/icons/image-minus";
import Trash from "lucide-react-native/icons/trash";

import { useCore } from "../../hooks/useCore";
import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { confirm } from "../common/confirm";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { closeSheet } from "../common/sheets";
import { attempt, showUndo } from "../common/toast";
import { SplitTaskRow } from "../split/SplitTaskRow";
import { offerAttachmentBack } from "./offerAttachmentBack";

export function TaskMenuSheet({ task, onDeleted }: { task: TaskDetail; onDeleted(): void }) {
  const core = useCore();
  const { t } = useWording();
  const { title, photo } = task;

  async function removePhoto(removed: Attachment) {
    closeSheet();
    await core.store.write((tx) => removeAttachment(tx, removed.id));
    offerAttachmentBack(core, removed, t("task.photoRemoved"));
  }

  async function deleteTask() {
    closeSheet();
    const body = t("task.deleteBody", { title, days: DAYS_IN_RECENTLY_DELETED });
    if (!(await confirm({ title: t("task.deleteTitle"), body, confirmLabel: t("common.delete") })))
      return;
    await core.store.write((tx) => deleteTasks(tx, [task]));
    onDeleted();
    showUndo(t("task.deleted", { title }), () =>
      core.store.write((tx) => restoreTask(tx, task.id)),
    );
  }

  return (
    <Sheet title={t("task.more")} subtitle={title}>
      <Rows>
        {photo && (
          <>
            <Row
              icon={Camera}
              label={t("task.replacePhoto")}
              onPress={() => openScreen("AddPhoto", { taskId: task.id })}
            />
            <Row
              icon={ImageMinus}
              label={t("task.removePhoto")}
              onPress={() => attempt(() => removePhoto(photo))}
            />
            <SplitTaskRow task={task} photo={photo} />
          </>
        )}
        <Row
          icon={Trash}
          label={t("task.delete")}
          isDestructive
          onPress={() => attempt(deleteTask)}
        />
      </Rows>
    </Sheet>
  );
}

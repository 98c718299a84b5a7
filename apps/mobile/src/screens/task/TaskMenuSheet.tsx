import { type TaskDetail, readTaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import Banknote from "lucide-react-native/icons/banknote";
import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Files from "lucide-react-native/icons/files";
import ImageMinus from "lucide-react-native/icons/image-minus";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trash from "lucide-react-native/icons/trash";

import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { removePage } from "../../components/page/pageActions";
import { useTaskPayment } from "../../components/payment/useTaskPayment";
import { SplitTaskRow } from "../../components/split/SplitTaskRow";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { closeAnd } from "../../state/sheets";

type Props = { task: TaskDetail; onAddSteps(task: TaskDetail): void; onDelete(): void };

export function TaskMenuSheet({ task: atFirst, onAddSteps, onDelete }: Props) {
  // A page that is still being stored arrives while the sheet is open.
  const task = useLiveQuery(readTaskDetail, atFirst.id) ?? atFirst;
  const core = useCore();
  const owner = { taskId: task.id };
  const { t } = useTranslator();
  const addPayment = useTaskPayment(task);
  const { photo, pages } = task;

  return (
    <Sheet title={t("task.more")} subject={task.title}>
      <Rows>
        {task.steps.length === 0 && (
          <Row
            icon={ListChecks}
            label={t("steps.addSome")}
            onPress={closeAnd(() => onAddSteps(task))}
          />
        )}
        {!task.payment && (
          <Row icon={Banknote} label={t("payment.add")} onPress={closeAnd(addPayment)} />
        )}
        {(photo || task.proofPhoto) && (
          <Row
            icon={FileText}
            label={t("task.allText")}
            onPress={() => openScreen("AllText", owner)}
          />
        )}
        {pages.length > 1 && (
          <Row
            icon={Files}
            label={t("page.editAll")}
            onPress={() => openScreen("PageViewer", { owner, index: 0 })}
          />
        )}
        {photo && pages.length === 1 && (
          <>
            <Row
              icon={Camera}
              label={t("task.replacePhoto")}
              onPress={() => openScreen("AddPage", { owner, replacedId: photo.id })}
            />
            <Row
              icon={ImageMinus}
              label={t("task.removePhoto")}
              onPress={closeAnd(() => removePage(core, owner, photo.id))}
            />
          </>
        )}
        {photo && <SplitTaskRow task={task} />}
        <Row icon={Trash} label={t("task.delete")} isDestructive onPress={closeAnd(onDelete)} />
      </Rows>
    </Sheet>
  );
}

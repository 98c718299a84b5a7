import type { Attachment } from "@packages/core/attachment/attachmentTables";
import type { TaskDetail } from "@packages/core/task/taskDetailQuery";
import Scissors from "lucide-react-native/icons/scissors";

import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { Row } from "../common/Row";
import { ProBadge } from "../pro/ProBadge";
import { usePro } from "../pro/usePro";

export function SplitTaskRow({ task, photo }: { task: TaskDetail; photo: Attachment }) {
  const { t } = useWording();
  const { withPro } = usePro();
  const split = () => openScreen("Split", { photo, base: { listId: task.listId } });
  return (
    <Row
      icon={Scissors}
      label={t("split.ofTask")}
      detail={t("split.taskStays")}
      onPress={() => withPro("split", split)}
    >
      <ProBadge />
    </Row>
  );
}

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import Scissors from "lucide-react-native/icons/scissors";

import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Row } from "../common/Row";
import { ProBadge } from "../pro/ProBadge";
import { usePro } from "../pro/usePro";

export function SplitTaskRow({ task }: { task: TaskDetail }) {
  const { t } = useTranslator();
  const { withPro } = usePro();
  const { listId, due, payment } = task;
  const split = () => openScreen("Split", { pages: task.pages, base: { listId, due, payment } });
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

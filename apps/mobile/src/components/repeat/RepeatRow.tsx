import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import type { Moment } from "@packages/domain/time/timeZone";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import Repeat from "lucide-react-native/icons/repeat";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { useTaskEdit } from "../task/useTaskEdit";
import { RepeatSheet } from "./RepeatSheet";

export function RepeatRow({ task, now }: { task: TaskDetail; now: Moment }) {
  const translator = useTranslator();
  const edit = useTaskEdit(task.id);
  const isOpen = task.status === "open";
  if (!isOpen && !task.repeatRule) return null;
  const openEditor = () =>
    openSheet(
      <RepeatSheet task={task} today={now.date} onPick={(repeatRule) => edit({ repeatRule })} />,
    );
  return (
    <Row
      icon={Repeat}
      label={translator.t("repeat.title")}
      value={
        task.repeatRule ? describeRepeat(task.repeatRule, translator) : translator.t("repeat.never")
      }
      onPress={isOpen ? openEditor : undefined}
    />
  );
}

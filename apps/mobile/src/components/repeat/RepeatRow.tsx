import { describeRepeat } from "@packages/core/repeat/describeRepeat";
import type { TaskDetail } from "@packages/core/task/taskDetailQuery";
import type { Moment } from "@packages/domain/time/timeZone";
import Repeat from "lucide-react-native/icons/repeat";

import { useWording } from "../../hooks/useWording";
import { Row } from "../common/Row";
import { openSheet } from "../common/sheets";
import { useTaskEdit } from "../task/useTaskEdit";
import { RepeatSheet } from "./RepeatSheet";

export function RepeatRow({ task, now }: { task: TaskDetail; now: Moment }) {
  const wording = useWording();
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
      label={wording.t("repeat.title")}
      value={task.repeatRule ? describeRepeat(task.repeatRule, wording) : wording.t("repeat.never")}
      onPress={isOpen ? openEditor : undefined}
    />
  );
}

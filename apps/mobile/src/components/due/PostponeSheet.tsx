import type { Task } from "@packages/core/rows/task/taskTables";
import type { Due } from "@packages/domain/due/due";
import { type PostponeOption, postponeOptions } from "@packages/domain/due/postponeOptions";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet, openSheet } from "../../state/sheets";
import { Icon } from "../common/Icon";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { DueSheet } from "./DueSheet";
import { usePostpone } from "./usePostpone";

const ICONS = { laterToday: Sunset, tomorrow: Sunrise, nextWeek: CalendarArrowUp };

export function PostponeSheet({
  task,
  onPostponed,
}: {
  task: Pick<Task, "id" | "title" | "due">;
  onPostponed?(): void;
}) {
  const { t, formats } = useTranslator();
  const now = useNow();
  const postpone = usePostpone(task.id, onPostponed);

  const choose = (due: Due) => {
    closeSheet();
    postpone(due);
  };
  const pickDate = () => {
    closeSheet();
    const start = task.due && task.due.date < now.date ? { ...task.due, date: now.date } : task.due;
    openSheet(<DueSheet value={start} onPick={postpone} />);
  };
  const describe = ({ kind, due }: PostponeOption) =>
    [kind !== "laterToday" && formats.date(due.date, "medium"), due.time && formats.time(due.time)]
      .filter(Boolean)
      .join(", ");

  return (
    <Sheet title={t("due.postpone")} subject={task.title}>
      <Rows>
        {postponeOptions(task.due, now).map((option) => (
          <Row
            key={option.kind}
            icon={ICONS[option.kind]}
            label={t(`due.${option.kind}`)}
            value={describe(option)}
            onPress={() => choose(option.due)}
          />
        ))}
        <Row icon={Calendar} label={t("due.pick")} onPress={pickDate}>
          <Icon as={ChevronRight} tone="muted" />
        </Row>
      </Rows>
    </Sheet>
  );
}

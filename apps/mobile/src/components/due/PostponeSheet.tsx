import type { Task } from "@packages/core/rows/task/taskTables";
import type { Due } from "@packages/domain/due/due";
import {
  type PostponeOption,
  firstLaterDue,
  isLater,
  postponeOptions,
} from "@packages/domain/due/postponeOptions";
import { slotAfterSkip } from "@packages/domain/repeat/occurrences";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd, openSheet } from "../../state/sheets";
import { Icon } from "../common/Icon";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { DueSheet } from "./DueSheet";
import { useMoveInSeries } from "./useMoveInSeries";
import { usePostpone } from "./usePostpone";

const ICONS = { laterToday: Sunset, tomorrow: Sunrise, nextWeek: CalendarArrowUp };

export function PostponeSheet({
  task,
}: {
  task: Pick<Task, "id" | "title" | "due"> & { repeats: boolean };
}) {
  const { t, formats } = useTranslator();
  const now = useNow();
  const { current, postpone, describePassed } = usePostpone(task.id);
  const { skip } = useMoveInSeries();
  const { due } = current ?? task;
  const afterSkip = current && slotAfterSkip(current, now.date);

  const pickDate = () =>
    openSheet(
      <DueSheet
        value={firstLaterDue(due, now)}
        earliest={due && due.date > now.date ? due.date : now.date}
        errorOf={(to: Due) => (isLater(to, due, now) ? undefined : t("due.notLater"))}
        noteOn={describePassed}
        onPick={postpone}
      />,
    );
  const describe = ({ kind, due }: PostponeOption) =>
    [kind !== "laterToday" && formats.date(due.date, "medium"), due.time && formats.time(due.time)]
      .filter(Boolean)
      .join(", ");

  return (
    <Sheet title={t("due.postpone")} subject={task.title}>
      <Rows>
        {postponeOptions(due, now).map((option) => (
          <Row
            key={option.kind}
            icon={ICONS[option.kind]}
            label={t(`due.${option.kind}`)}
            value={describe(option)}
            detail={describePassed(option.due)}
            onPress={closeAnd(() => postpone(option.due))}
          />
        ))}
        <Row icon={Calendar} label={t("due.pick")} onPress={closeAnd(pickDate)}>
          <Icon as={ChevronRight} tone="muted" />
        </Row>
        {task.repeats && !current?.successorId && (
          <Row
            icon={SkipForward}
            label={t("repeat.skip")}
            detail={
              afterSkip === null
                ? t("repeat.isLast")
                : afterSkip && t("repeat.next", { dates: formats.due(afterSkip, now.date) })
            }
            onPress={closeAnd(() => skip(task.id))}
          />
        )}
      </Rows>
    </Sheet>
  );
}

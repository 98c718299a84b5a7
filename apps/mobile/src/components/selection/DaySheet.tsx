import { nextMonday } from "@packages/domain/due/postponeOptions";
import { type WallDate, addDays } from "@packages/domain/time/wallTime";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd, openSheet } from "../../state/sheets";
import { Icon } from "../common/Icon";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { DueSheet } from "../due/DueSheet";

type Props = { hasRepeats: boolean; onPick(date: WallDate | null): void };

export function DaySheet({ hasRepeats, onPick }: Props) {
  const { t, formats } = useTranslator();
  const today = useNow().date;
  const days = [
    { icon: Sun, label: t("common.today"), date: today },
    { icon: Sunrise, label: t("due.tomorrow"), date: addDays(today, 1) },
    { icon: CalendarArrowUp, label: t("due.nextWeek"), date: nextMonday(today) },
  ];
  const choose = (date: WallDate | null) => closeAnd(() => onPick(date));
  const pickDate = closeAnd(() =>
    openSheet(<DueSheet value={null} isDayOnly onPick={({ date }) => onPick(date)} />),
  );

  return (
    <Sheet
      title={t("selection.date")}
      subtitle={t(hasRepeats ? "selection.repeatsStay" : "selection.timesStay")}
    >
      <Rows>
        {days.map(({ date, ...day }) => (
          <Row
            key={day.label}
            {...day}
            value={formats.date(date, "medium")}
            onPress={choose(date)}
          />
        ))}
        <Row icon={Calendar} label={t("due.pick")} onPress={pickDate}>
          <Icon as={ChevronRight} tone="muted" />
        </Row>
        <Row
          icon={CalendarOff}
          label={t("due.none")}
          detail={hasRepeats ? t("selection.repeatsKeepDate") : undefined}
          onPress={choose(null)}
        />
      </Rows>
    </Sheet>
  );
}

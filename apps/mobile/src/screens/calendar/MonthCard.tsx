import { memo } from "react";

import type { Calendar } from "@packages/core/queries/calendar/calendarQuery";
import type { WallDate } from "@packages/domain/time/wallTime";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { Card } from "../../components/common/Card";
import { MonthGrid } from "../../components/due/MonthGrid";
import { useSwipe } from "../../components/task/useSwipe";
import { useTranslator } from "../../hooks/useTranslator";
import { AllDoneMark, DayDots } from "./DayDots";

type Props = {
  calendar: Calendar;
  today: WallDate;
  onSelect(date: WallDate): void;
  onTurn(months: number): void;
};

export const MonthCard = memo(function MonthCard({ calendar, today, onSelect, onTurn }: Props) {
  const { t } = useTranslator();
  const swipe = useSwipe(true, (toward) => onTurn(toward === "left" ? 1 : -1));

  function annotate(date: WallDate) {
    const [open, coming] = [calendar.openDots[date], calendar.comingDots[date]];
    const done = calendar.doneDots[date];
    if (done && !open && !coming)
      return { view: <AllDoneMark />, label: t("review.doneOnDay", { count: done.count }) };
    return {
      view: <DayDots solid={open?.colors} faint={coming?.colors} />,
      label: [
        open && t("calendar.tasks", { count: open.count }),
        coming && t("calendar.repeats", { count: coming.count }),
      ]
        .filter(Boolean)
        .join(", "),
    };
  }

  return (
    <Card className="overflow-hidden px-1 pt-3 pb-1">
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={swipe.style}>
          <MonthGrid
            month={calendar.date}
            today={today}
            selected={calendar.date}
            onSelect={(date) => swipe.unlessSwiping(() => onSelect(date))()}
            annotate={annotate}
          />
        </Animated.View>
      </GestureDetector>
    </Card>
  );
});

import { memo } from "react";

import type { Calendar } from "@packages/core/calendar/calendarQuery";
import type { WallDate } from "@packages/domain/time/wallTime";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { useWording } from "../../hooks/useWording";
import { Card } from "../common/Card";
import { MonthGrid } from "../due/MonthGrid";
import { useListColor } from "../pro/useListColor";
import { useSwipe } from "../task/useSwipe";

const MAX_DOTS = 4;

const Dot = memo(function Dot({ colorHex, isFaint }: { colorHex: string; isFaint: boolean }) {
  const { fill } = useListColor(colorHex);
  return (
    <View
      className="h-1.5 w-1.5 rounded-full"
      style={{ backgroundColor: fill, opacity: isFaint ? 0.45 : 1 }}
    />
  );
});

type Props = {
  calendar: Calendar;
  today: WallDate;
  onSelect(date: WallDate): void;
  onTurn(months: number): void;
};

export const MonthCard = memo(function MonthCard({ calendar, today, onSelect, onTurn }: Props) {
  const { t } = useWording();
  const swipe = useSwipe(true, (toward) => onTurn(toward === "left" ? 1 : -1));

  function annotate(date: WallDate) {
    const [open, coming] = [calendar.openMarks[date], calendar.comingMarks[date]];
    const solid = open?.colors ?? [];
    // Keyed by position, so that turning a month reuses the dots.
    const dot = (color: string, position: number) => (
      <Dot key={position} colorHex={color} isFaint={position >= solid.length} />
    );
    return {
      view: (
        <View className="mt-0.5 h-2.5 flex-row gap-0.5">
          {[...new Set([...solid, ...(coming?.colors ?? [])])].slice(0, MAX_DOTS).map(dot)}
        </View>
      ),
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

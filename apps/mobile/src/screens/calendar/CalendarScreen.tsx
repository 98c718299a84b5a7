import { memo } from "react";

import type { Moment } from "@packages/domain/time/timeZone";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Repeat from "lucide-react-native/icons/repeat";
import { View } from "react-native";

import { LongList } from "../../components/common/LongList";
import { Screen } from "../../components/common/Screen";
import { SectionLabel } from "../../components/common/SectionLabel";
import { Text } from "../../components/common/Text";
import { QuickAdd } from "../../components/quickAdd/QuickAdd";
import { TaskRow } from "../../components/task/TaskRow";
import { useIsTyping } from "../../hooks/useIsTyping";
import { useTranslator } from "../../hooks/useTranslator";
import { FaintRow } from "./FaintRow";
import { MonthCard } from "./MonthCard";
import { MonthHeader } from "./MonthHeader";
import { type DayItem, useCalendar } from "./useCalendar";

function DayRow({ kind, task, now }: DayItem & { now: Moment }) {
  const { t } = useTranslator();
  if (kind === "coming")
    return <FaintRow task={task} icon={Repeat} note={t("calendar.comingRepeat")} />;
  if (task.eventMinutes !== null && task.status === "open")
    return <FaintRow task={task} icon={CalendarSync} note={t("sync.event")} />;
  return <TaskRow task={task} now={now} isUnderItsDay />;
}

// Memoised, so that choosing a day draws the page once, when its answer arrives.
const CalendarPage = memo(function CalendarPage({
  now,
  calendar,
  items,
  choose,
  turn,
  showMore,
}: ReturnType<typeof useCalendar>) {
  const { t, formats } = useTranslator();
  const isTyping = useIsTyping();
  if (!calendar) return null;
  const backToToday = { label: t("calendar.backToToday"), onPress: () => choose(now.date) };

  return (
    <Screen>
      <MonthHeader month={calendar.date} onTurn={turn} />
      <LongList
        subject={calendar.date.slice(0, 7)}
        data={items}
        keyExtractor={({ kind, task }) =>
          kind === "task" ? task.id : `${task.id} ${task.due?.time}`
        }
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <DayRow {...item} now={now} />}
        onEndReached={showMore}
        ListHeaderComponent={
          <View className="pb-2">
            {/* The month makes way for the keyboard, which would cover the field. */}
            {!isTyping && (
              <MonthCard calendar={calendar} today={now.date} onSelect={choose} onTurn={turn} />
            )}
            <View className="min-h-11 justify-end">
              <SectionLabel
                label={formats.date(calendar.date, "long")}
                action={calendar.date === now.date ? undefined : backToToday}
              />
            </View>
            <QuickAdd now={now} date={calendar.date} />
          </View>
        }
        ListEmptyComponent={
          <Text tone="muted" className="py-6 text-center">
            {t("calendar.nothing")}
          </Text>
        }
      />
    </Screen>
  );
});

export const CalendarScreen = () => <CalendarPage {...useCalendar()} />;

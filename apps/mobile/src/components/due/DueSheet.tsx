import { useState } from "react";

import { type Due, allDay } from "@packages/domain/due/due";
import { type WallDate, addToDate } from "@packages/domain/time/wallTime";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd } from "../../state/sheets";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { Text } from "../common/Text";
import { MonthGrid } from "./MonthGrid";
import { TimeChips } from "./TimeChips";

type Props = {
  value: Due | null;
  earliest?: WallDate;
  isDayOnly?: boolean;
  /** Why a date can't be set, */
  errorOf?(due: Due): string | undefined;
  /** and what else setting it would do. */
  noteOn?(due: Due): string | undefined;
  onPick(due: Due): void;
  onClear?(): void;
};

export function DueSheet({ value, earliest, isDayOnly, errorOf, noteOn, onPick, onClear }: Props) {
  const { t, formats } = useTranslator();
  const today = useNow().date;
  const [due, setDue] = useState(value ?? allDay(today));
  const [month, setMonth] = useState(due.date);
  const clear = value ? onClear : undefined;
  const error = errorOf?.(due);
  const note = !error && noteOn?.(due);

  return (
    <Sheet title={t("due.pick")} subtitle={formats.due(due, today, "long")}>
      <View>
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            isRepeatable
            label={t("due.previousMonth")}
            onPress={() => setMonth(addToDate(month, -1, "month"))}
          />
          <Text weight="semibold" aria-live="polite" className="flex-1 text-center">
            {formats.date(month, "month")}
          </Text>
          <IconButton
            icon={ChevronRight}
            isRepeatable
            label={t("due.nextMonth")}
            onPress={() => setMonth(addToDate(month, 1, "month"))}
          />
        </View>
        {/* Room for six weeks, so that the arrows stay under the thumb from month to month. */}
        <View className="min-h-72">
          <MonthGrid
            month={month}
            today={today}
            selected={due.date}
            earliest={earliest}
            onSelect={(date) => setDue({ ...due, date })}
          />
        </View>
      </View>
      {!isDayOnly && <TimeChips value={due.time} onChange={(time) => setDue({ ...due, time })} />}
      <FieldError message={error} />
      {note ? (
        <Text size="detail" tone="muted" aria-live="polite">
          {note}
        </Text>
      ) : null}
      <SheetButtons
        label={t("due.set")}
        disabled={Boolean(error)}
        onPress={closeAnd(() => onPick(due))}
        cancel={clear && { label: t("due.none"), onPress: closeAnd(clear) }}
      />
    </Sheet>
  );
}

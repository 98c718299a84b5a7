import { useState } from "react";

import { allDay } from "@packages/domain/due/due";
import { DATES_MAX } from "@packages/domain/repeat/repeatRule";
import { type WallDate, addDays } from "@packages/domain/time/wallTime";
import Plus from "lucide-react-native/icons/plus";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Chip } from "../common/Chip";
import { DueSheet } from "../due/DueSheet";
import { ChipGroup } from "./ChipGroup";

type Props = {
  dates: WallDate[];
  /** The dates before this one are over, and are not shown. */
  from: WallDate;
  today: WallDate;
  onChange(dates: WallDate[]): void;
};

const PAGE = 12;

export function DateList({ dates, from, today, onChange }: Props) {
  const { t, formats } = useTranslator();
  const [limit, setLimit] = useState(PAGE);
  const coming = dates.filter((date) => date >= from);
  const add = () =>
    openSheet(
      <DueSheet
        value={allDay(addDays(coming.at(-1) ?? from, 1))}
        earliest={from}
        isDayOnly
        onPick={({ date }) => onChange([...new Set([...dates, date])].sort())}
      />,
    );
  return (
    <ChipGroup label={t("repeat.weekdays")}>
      {coming.slice(0, limit).map((date) => (
        <Chip
          key={date}
          label={formats.day(date, today)}
          isRemovable={coming.length > 1}
          disabled={coming.length === 1}
          aria-label={t("repeat.remove", { when: formats.day(date, today) })}
          onPress={() => onChange(dates.filter((each) => each !== date))}
        />
      ))}
      {coming.length > limit && (
        <Chip
          label={t("repeat.moreDates", { count: coming.length - limit })}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
      {dates.length < DATES_MAX && (
        <Chip icon={Plus} label={t("repeat.date")} aria-label={t("repeat.addDate")} onPress={add} />
      )}
    </ChipGroup>
  );
}

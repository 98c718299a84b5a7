import { LAST_DAY, LAST_WEEK, NTH_WEEKS } from "@packages/domain/repeat/repeatRule";
import { slotAt } from "@packages/domain/repeat/seriesDates";
import { describeMonthDays } from "@packages/i18n/describeRepeat";

import { useTranslator } from "../../hooks/useTranslator";
import { Chip, Chips } from "../common/Chip";
import { Segments } from "../common/Segments";
import type { RepeatEditor } from "./useRepeatEditor";
import { WeekdayPicker } from "./WeekdayPicker";

const WEEKS = NTH_WEEKS.map((week) => `${week}` as const);

/** Which day of the month: the same as now, the last, or a weekday such as the third Thursday. */
export function MonthDayPicker({ editor }: { editor: RepeatEditor }) {
  const translator = useTranslator();
  const { t } = translator;
  const { weekdays, change } = editor;
  const { nth, monthDays } = editor.draft;
  const { anchorDay } = { ...slotAt(editor.start), ...editor.start };
  const isLastDay = !nth && monthDays?.join() === String(LAST_DAY);
  const ownDays = isLastDay ? undefined : monthDays;
  const ownWeek = NTH_WEEKS[Math.floor((anchorDay - 1) / 7)] ?? LAST_WEEK;

  return (
    <>
      <Chips role="radiogroup" aria-label={t("repeat.monthDay.label")}>
        <Chip
          label={t("repeat.monthDay.same", {
            days: describeMonthDays(ownDays ?? [anchorDay], translator),
          })}
          isChosen={!nth && !isLastDay}
          onPress={() => change({ nth: undefined, monthDays: ownDays })}
        />
        {anchorDay !== LAST_DAY || isLastDay ? (
          <Chip
            label={t("repeat.monthDay.last")}
            isChosen={isLastDay}
            onPress={() => change({ nth: undefined, monthDays: [LAST_DAY] })}
          />
        ) : null}
        <Chip
          label={t("repeat.monthDay.weekday")}
          isChosen={Boolean(nth)}
          onPress={() => change({ nth: nth ?? [ownWeek], weekdays })}
        />
      </Chips>
      {nth && (
        <>
          <Segments
            label={t("repeat.monthDay.which")}
            options={WEEKS}
            value={`${nth[0] ?? ownWeek}`}
            describe={(week) => t(`repeat.week.${week}`)}
            onChange={(week) => change({ nth: NTH_WEEKS.filter((each) => `${each}` === week) })}
          />
          <WeekdayPicker chosen={weekdays} onToggle={editor.toggleWeekday} />
        </>
      )}
    </>
  );
}

import { type Due, allDay } from "@packages/domain/due/due";
import type { Repeating } from "@packages/domain/repeat/occurrences";
import { REPEAT_MODES, REPEAT_UNITS, TIMES_MAX } from "@packages/domain/repeat/repeatRule";
import type { WallDate } from "@packages/domain/time/wallTime";
import Plus from "lucide-react-native/icons/plus";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet, openSheet } from "../../state/sheets";
import { Chip, Chips } from "../common/Chip";
import { CountField } from "../common/CountField";
import { Segments } from "../common/Segments";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { DueSheet } from "../due/DueSheet";
import { TimeSheet } from "../due/TimeSheet";
import { ChipGroup } from "./ChipGroup";
import { DateList } from "./DateList";
import { MonthDayPicker } from "./MonthDayPicker";
import { RepeatResult } from "./RepeatResult";
import { type RepeatEditor, useRepeatEditor } from "./useRepeatEditor";
import { WeekdayPicker } from "./WeekdayPicker";

export type RepeatChoice = Pick<Repeating, "repeatRule"> & { due?: Due };
type Props = { task: Repeating; onPick(choice: RepeatChoice): void };

const USUAL_COUNT = "10";

function Rhythm({ editor: { draft, start, change } }: { editor: RepeatEditor }) {
  const { t } = useTranslator();
  return (
    <Chips role="radiogroup" aria-label={t("repeat.rhythm.label")}>
      {REPEAT_UNITS.map((unit) => (
        <Chip
          key={unit}
          label={t(`repeat.rhythm.${unit}`)}
          isChosen={!draft.dates && unit === draft.unit}
          onPress={() => change({ unit, dates: undefined })}
        />
      ))}
      <Chip
        label={t("repeat.rhythm.dates")}
        isChosen={Boolean(draft.dates)}
        onPress={() => change({ mode: "fixed", dates: draft.dates ?? [start.date] })}
      />
    </Chips>
  );
}

function Times({ editor: { draft, change, addTime } }: { editor: RepeatEditor }) {
  const { t, formats } = useTranslator();
  const { times } = draft;
  const add = () =>
    openSheet(<TimeSheet value={times.length > 0 ? "20:00" : "08:00"} onPick={addTime} />);
  return (
    <ChipGroup label={t("repeat.at")}>
      {times.map((time) => (
        <Chip
          key={time}
          label={formats.time(time)}
          isRemovable
          aria-label={t("repeat.remove", { when: formats.time(time) })}
          onPress={() => change({ times: times.filter((each) => each !== time) })}
        />
      ))}
      {times.length < (draft.mode === "fixed" ? TIMES_MAX : 1) && (
        <Chip icon={Plus} label={t("due.time")} aria-label={t("repeat.addTime")} onPress={add} />
      )}
    </ChipGroup>
  );
}

function End({ editor, today }: { editor: RepeatEditor; today: WallDate }) {
  const { t, formats } = useTranslator();
  const { draft, start, countText } = editor;
  function setEnd(until: WallDate | undefined, count: string | null) {
    editor.change({ until });
    editor.setCountText(count);
  }
  const pickDay = () =>
    openSheet(
      <DueSheet
        value={allDay(draft.until ?? start.date)}
        earliest={start.date}
        isDayOnly
        onPick={({ date }) => setEnd(date, null)}
      />,
    );
  return (
    <>
      <ChipGroup label={t("repeat.ends")} role="radiogroup">
        <Chip
          label={t("repeat.never")}
          isChosen={!draft.until && countText === null}
          onPress={() => setEnd(undefined, null)}
        />
        <Chip
          label={draft.until ? formats.day(draft.until, today) : t("repeat.endsOn")}
          isChosen={Boolean(draft.until)}
          onPress={pickDay}
        />
        <Chip
          label={t("repeat.endsAfter")}
          isChosen={countText !== null}
          onPress={() => setEnd(undefined, countText ?? USUAL_COUNT)}
        />
      </ChipGroup>
      {countText !== null && (
        <CountField
          label={t("repeat.count")}
          text={countText}
          error={editor.isInvalid("count") ? t("repeat.invalidCount") : undefined}
          onChange={editor.setCountText}
        />
      )}
    </>
  );
}

export function RepeatSheet({ task, onPick }: Props) {
  const { t } = useTranslator();
  const now = useNow();
  const editor = useRepeatEditor(task, now);
  const { draft, series, change } = editor;
  const namedUnit = draft.mode === "fixed" && !draft.dates && draft.unit;
  const pick = (choice: RepeatChoice) => {
    closeSheet();
    onPick(choice);
  };

  return (
    <Sheet title={t("repeat.title")}>
      <Rhythm editor={editor} />
      {!draft.dates && (
        <CountField
          label={t(`repeat.interval.${draft.unit}`)}
          text={editor.intervalText}
          error={editor.isInvalid("interval") ? t("repeat.invalidInterval") : undefined}
          onChange={editor.setIntervalText}
        />
      )}
      {namedUnit === "week" && (
        <WeekdayPicker chosen={editor.weekdays} onToggle={editor.toggleWeekday} />
      )}
      {namedUnit === "month" && <MonthDayPicker editor={editor} />}
      {draft.dates && (
        <DateList
          dates={draft.dates}
          from={editor.start.date}
          today={now.date}
          onChange={(dates) => change({ dates })}
        />
      )}
      <Times editor={editor} />
      {!draft.dates && (
        <>
          <End editor={editor} today={now.date} />
          {draft.times.length < 2 && (
            <Segments
              label={t("repeat.mode.label")}
              options={REPEAT_MODES}
              value={draft.mode}
              describe={(mode) => t(`repeat.mode.${mode}`)}
              onChange={(mode) => change({ mode })}
            />
          )}
        </>
      )}
      {series && <RepeatResult series={series} today={now.date} />}
      <SheetButtons
        label={t("repeat.set")}
        disabled={!series}
        onPress={() => series && pick({ due: series.due, repeatRule: series.repeatRule })}
        cancel={
          task.repeatRule
            ? { label: t("repeat.stop"), onPress: () => pick({ repeatRule: null }) }
            : undefined
        }
      />
    </Sheet>
  );
}

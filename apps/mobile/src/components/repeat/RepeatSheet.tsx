import type { Repeating } from "@packages/domain/repeat/occurrences";
import { REPEAT_MODES, REPEAT_UNITS, type RepeatRule } from "@packages/domain/repeat/repeatRule";
import type { WallDate } from "@packages/domain/time/wallTime";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import CalendarSync from "lucide-react-native/icons/calendar-sync";

import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet } from "../../state/sheets";
import { CountField } from "../common/CountField";
import { ResultHint } from "../common/ResultHint";
import { Segments } from "../common/Segments";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { useRepeatEditor } from "./useRepeatEditor";
import { WeekdayPicker } from "./WeekdayPicker";

type Props = { task: Repeating; today: WallDate; onPick(rule: RepeatRule | null): void };

export function RepeatSheet({ task, today, onPick }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const editor = useRepeatEditor(task, today);
  const { draft, rule, change } = editor;
  const pick = (picked: RepeatRule | null) => {
    closeSheet();
    onPick(picked);
  };

  return (
    <Sheet title={t("repeat.title")} subtitle={rule ? describeRepeat(rule, translator) : " "}>
      <Segments
        label={t("repeat.mode.label")}
        options={REPEAT_MODES}
        value={draft.mode}
        describe={(mode) => t(`repeat.mode.${mode}`)}
        onChange={(mode) => change({ mode })}
      />
      <CountField
        label={t("repeat.interval")}
        text={editor.intervalText}
        error={editor.error}
        onChange={editor.setIntervalText}
      />
      <Segments
        label={t("reminder.unit.label")}
        options={REPEAT_UNITS}
        value={draft.unit}
        describe={(unit) => t(`repeat.unit.${unit}`, { count: rule?.interval ?? 0 })}
        onChange={(unit) => change({ unit })}
      />
      {draft.mode === "fixed" && draft.unit === "week" && (
        <WeekdayPicker chosen={editor.weekdays} onToggle={editor.toggleWeekday} />
      )}
      {editor.dates ? <ResultHint icon={CalendarSync} text={editor.dates} /> : null}
      <SheetButtons
        label={t("repeat.set")}
        disabled={!rule}
        onPress={() => rule && pick(rule)}
        cancel={
          task.repeatRule ? { label: t("repeat.stop"), onPress: () => pick(null) } : undefined
        }
      />
    </Sheet>
  );
}

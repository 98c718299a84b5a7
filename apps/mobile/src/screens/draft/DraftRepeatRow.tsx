import { allDay } from "@packages/domain/due/due";
import { onDates } from "@packages/domain/repeat/repeatRule";
import { describeDues } from "@packages/i18n/describeRepeat";
import Repeat from "lucide-react-native/icons/repeat";

import { SwitchRow } from "../../components/common/SwitchRow";
import { RepeatRow } from "../../components/repeat/RepeatRow";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";

const DATES_SHOWN = 3;

/** A bill's instalments from the chosen one on, or else from the proposed one. */
function instalmentDates({ draft: { due }, suggestion }: DraftState) {
  const dates = suggestion.document?.instalments.map(({ date }) => date.value) ?? [];
  const proposed = suggestion.due?.wasDue ?? suggestion.due?.due.date;
  const first = due && (dates.includes(due.date) ? due.date : proposed);
  return first && dates.includes(first) ? dates.filter((date) => date >= first) : [];
}

/** The offer of a bill's instalments, or the repeat that the words ask for. */
export function DraftRepeatRow({ state }: { state: DraftState }) {
  const translator = useTranslator();
  const today = useNow().date;
  const { draft, hint, choose } = state;
  const { due, repeatRule } = draft;
  const dates = instalmentDates(state);

  if (dates.length > 1) {
    const shown = describeDues(dates.slice(0, DATES_SHOWN).map(allDay), today, translator);
    return (
      <SwitchRow
        icon={Repeat}
        label={translator.t("repeat.instalments", { count: dates.length })}
        detail={dates.length > DATES_SHOWN ? `${shown}\u00a0…` : shown}
        isOn={Boolean(repeatRule)}
        onChange={(isOn) => choose({ repeatRule: isOn ? onDates(dates) : null })}
      />
    );
  }
  if (!repeatRule && hint !== "unclearRepeat" && !state.suggestion.due?.repeatRule) return null;
  return (
    <RepeatRow task={{ due, repeatRule, repeatSlot: null, successorId: null }} onChange={choose} />
  );
}

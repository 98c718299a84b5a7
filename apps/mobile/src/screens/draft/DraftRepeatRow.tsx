import { InstalmentsRow } from "../../components/payment/InstalmentsRow";
import { RepeatRow } from "../../components/repeat/RepeatRow";
import type { DraftState } from "./useDraft";

/** A bill's instalments from the chosen one on, or else from the proposed one. */
function instalmentDates({ draft: { due }, suggestion }: DraftState) {
  const dates = suggestion.document?.instalments.map(({ date }) => date.value) ?? [];
  const proposed = suggestion.due?.wasDue ?? suggestion.due?.due.date;
  const first = due && (dates.includes(due.date) ? due.date : proposed);
  return first && dates.includes(first) ? dates.filter((date) => date >= first) : [];
}

/** The offer of a bill's instalments, or the repeat that the words ask for. */
export function DraftRepeatRow({ state }: { state: DraftState }) {
  const { draft, hint, choose } = state;
  const { due, repeatRule } = draft;
  const dates = instalmentDates(state);

  if (dates.length > 1) return <InstalmentsRow dates={dates} rule={repeatRule} onChange={choose} />;
  if (!repeatRule && hint !== "unclearRepeat" && !state.suggestion.due?.repeatRule) return null;
  return (
    <RepeatRow task={{ due, repeatRule, repeatSlot: null, successorId: null }} onChange={choose} />
  );
}

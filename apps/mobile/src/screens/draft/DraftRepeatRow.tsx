import { InstalmentsRow } from "../../components/payment/InstalmentsRow";
import { RepeatRow } from "../../components/repeat/RepeatRow";
import type { DraftState } from "./useDraft";

/** The offer of a bill's instalments, or the repeat that the words ask for. */
export function DraftRepeatRow({ state }: { state: DraftState }) {
  const { draft, hint, instalmentDates: dates, choose } = state;
  const { due, repeatRule } = draft;

  if (dates.length > 1) return <InstalmentsRow dates={dates} rule={repeatRule} onChange={choose} />;
  if (!repeatRule && hint !== "unclearRepeat" && !state.suggestion.due?.repeatRule) return null;
  return (
    <RepeatRow task={{ due, repeatRule, repeatSlot: null, successorId: null }} onChange={choose} />
  );
}

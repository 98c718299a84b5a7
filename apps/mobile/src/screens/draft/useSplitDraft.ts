import { usePro } from "../../components/pro/usePro";
import { openScreen } from "../../navigation/routes";
import type { DraftState } from "./useDraft";
import { useWhenReady } from "./useWhenReady";

/** Opens Split once Pro is there and the pages are read. */
export function useSplitDraft(state: DraftState) {
  const { withPro } = usePro();
  const { ask, isWaiting } = useWhenReady<true>(!state.isReading && !state.isBehind, () => {
    if (!state.notStored) openScreen("Split", { pages: state.pages, base: state.draft });
  });
  return { split: () => withPro("split", () => ask(true)), isWaiting };
}

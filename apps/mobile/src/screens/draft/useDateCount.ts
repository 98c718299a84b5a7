import type { TextLine } from "@packages/domain/attachment/correctedLines";
import { countDates, withPageNumbers } from "@packages/domain/split/splitBlocks";
import type { ReadingContext } from "@packages/domain/suggestion/dates/readingContext";

import { usePausable } from "../../hooks/usePausable";
import { useStable } from "../../hooks/useStable";
import type { DraftState } from "./useDraft";

// Nobody wants a task for each date of a booklet.
const LETTER_PAGES = 6;

const count = ({ read, context }: { read: TextLine[][]; context: ReadingContext }) =>
  countDates(withPageNumbers(read), context);

/** Counted after the suggestion shows, and from the text as it was read, so that typing doesn't restart it. */
export function useDateCount({ pages, suggestion, isReading, context }: DraftState): number {
  const { title, document } = suggestion;
  // A bill's other dates are readings and price changes, which nobody wants tasks for.
  const isWanted =
    title &&
    !isReading &&
    pages.length > 0 &&
    pages.length <= LETTER_PAGES &&
    document?.kind !== "bill" &&
    !document?.hasNothingToPay;
  const input = useStable({ read: pages.map((page) => page.ocrLines ?? []), context });
  return usePausable(count, isWanted ? input : null).result ?? 0;
}

import { useDeferredValue, useMemo } from "react";

import { currentMoment } from "@packages/core/store/store";
import { countDates, withPageNumbers } from "@packages/domain/split/splitBlocks";

import { useCore } from "../../hooks/useCore";
import { useStable } from "../../hooks/useStable";
import type { DraftState } from "./useDraft";

// Counting a booklet's dates would hold the screen up for a second.
const LETTER_PAGES = 6;

/** Counted after the suggestion shows, and from the text as it was read, so that no typing waits for it. */
export function useDateCount({ pages, suggestion: { document }, isReading }: DraftState): number {
  const { clock, region } = useCore().ports;
  // A bill's other dates are readings and price changes, which nobody wants tasks for.
  const isWanted =
    !isReading &&
    pages.length <= LETTER_PAGES &&
    document?.kind !== "bill" &&
    !document?.hasNothingToPay;
  const read = useDeferredValue(
    useStable(isWanted ? pages.map((page) => page.ocrLines ?? []) : []),
  );
  return useMemo(
    () => countDates(withPageNumbers(read), { now: currentMoment(clock), locale: region().tag }),
    [read, clock, region],
  );
}

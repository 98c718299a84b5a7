import { correctedLines } from "../attachment/correctedLines";
import { countDates, withPageNumbers } from "../split/splitBlocks";
import { suggestSteps } from "../stepOffer/suggestSteps";
import type { ReadingContext } from "../suggestion/dates/readingContext";
import type { PageText } from "../suggestion/document/document";
import { findSuggestion } from "../suggestion/suggestTask";

// Nobody wants a task for each date of a booklet.
const LETTER_PAGES = 6;

const linesOf = ({ text, lines = [] }: PageText) => correctedLines(lines, text);

/**
 * All that a draft offers for its pages: a task, its steps, and how many tasks Split would make.
 * They are given together, since a row that came later would move the others under the thumb.
 */
export function* findOffers({ pages, context }: { pages: PageText[]; context: ReadingContext }) {
  const suggestion = yield* findSuggestion(pages, context);
  const { document } = suggestion;
  // A bill's other dates are readings and price changes, which nobody wants tasks for.
  const isWorthSplitting =
    pages.length <= LETTER_PAGES && document?.kind !== "bill" && !document?.hasNothingToPay;
  yield;
  const dateCount = isWorthSplitting
    ? yield* countDates(withPageNumbers(pages.map(linesOf)), context)
    : 0;
  return { suggestion, dateCount, steps: suggestSteps(document, pages) };
}

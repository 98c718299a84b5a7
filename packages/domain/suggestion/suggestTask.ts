import type { Box, RecognizedLine } from "../attachment/recognizedLine";
import { type Due, dueToText } from "../due/due";
import { shorten } from "../text/shorten";
import { type ReadingContext, readText } from "./readText";
import { locator } from "./text/photoBoxes";
import { tidyText } from "./text/tidyText";
import { findTitles } from "./titles/findTitles";
import { textOfSpans } from "./titles/withoutDate";

/** `boxes` say where on the photo it stands; they are empty without recognised lines. */
export type TitleCandidate = { text: string; boxes: Box[] };
export type DueCandidate = { due: Due; phrase: string; boxes: Box[] };

export type Suggestion = {
  title: TitleCandidate | null;
  due: DueCandidate | null;
  otherTitles: TitleCandidate[];
  otherDues: DueCandidate[];
};

const MAX_TITLES = 4;
const MAX_DUES = 4;

function firstDistinct<Item>(items: Item[], count: number, keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter(
    (item) => seen.size < count && !seen.has(keyOf(item)) && seen.add(keyOf(item)),
  );
}

/** `lines` are what was recognised on a photo; `text` may have been edited since. */
export function suggestTask(
  { text, lines = [] }: { text: string; lines?: RecognizedLine[] },
  context: ReadingContext,
): Suggestion {
  const tidied = tidyText(text);
  const locate = locator(tidied, lines);
  const { page, dates } = readText(tidied, context);
  const proposed = dates.find((date) => date.isProposed);

  const dues = firstDistinct(dates, MAX_DUES, ({ due }) => dueToText(due)).map(
    ({ due, phrases }) => ({
      due,
      phrase: textOfSpans(
        tidied,
        phrases.map(({ first, last }) => ({ start: first.start, end: last.end })),
      ),
      boxes: phrases.flatMap(({ core, last }) => locate({ start: core.start, end: last.end })),
    }),
  );
  const found = findTitles(page, proposed?.phrases ?? [], locate);
  const titles = firstDistinct(found, MAX_TITLES, (title) => title.text.toLowerCase()).map(
    (title) => ({
      text: title.text,
      boxes: title.spans.flatMap(locate),
    }),
  );
  // A bare link, or emoji alone, is still better than no title.
  const wordless =
    page.words.length === 0 && lines.length === 0 && shorten(tidied.split("\n", 1).join());

  return {
    title: titles[0] ?? (wordless ? { text: wordless, boxes: [] } : null),
    due: (proposed && dues[0]) ?? null,
    otherTitles: titles.slice(1),
    otherDues: proposed ? dues.slice(1) : dues,
  };
}

import type { Due } from "../due/due";
import type { ReadingContext } from "./dates/readingContext";
import { readText } from "./readText";
import { SEARCHED_CHARACTERS, tidyLine } from "./text/tidyText";
import { spansWithout, textOfSpans } from "./titles/withoutDate";

/** One typed line, split into its date and the rest. Unlike a suggested title, the rest is never cut. */
export function readTypedTask(
  text: string,
  context: ReadingContext,
): { title: string; due: Due | null } {
  const line = tidyLine(text);
  const { dates } = readText(line.slice(0, SEARCHED_CHARACTERS), context);
  const date = dates.find(({ isProposed }) => isProposed);
  const title =
    date && textOfSpans(line, spansWithout(line, { start: 0, end: line.length }, date.phrases));
  return title ? { title, due: date.due } : { title: text, due: null };
}

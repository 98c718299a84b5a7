import { allDay, dueToText } from "../due/due";
import { distinctBy } from "../lib/distinctBy";
import { shorten } from "../text/shorten";
import { daysBetween } from "../time/wallTime";
import { yearBefore } from "./dates/calendar";
import type { ReadingContext } from "./dates/readingContext";
import type { PageText } from "./document/document";
import { type ParsedText, readText } from "./readText";
import { locator } from "./text/photoBoxes";
import { tidyText } from "./text/tidyText";
import { findTitles } from "./titles/findTitles";
import { textOfSpans } from "./titles/withoutDate";

const JUST_PASSED_DAYS = 14;

/** The titles and dates of a note, a list, a card or a chat. The first date is proposed if `isDue`. */
export function readNote(
  { text, lines = [] }: PageText,
  pageIndex: number,
  context: ReadingContext,
  parsed?: ParsedText,
) {
  const tidied = tidyText(text);
  const locate = locator(tidied, lines);
  const { page, dates, repeat, hasUnclearRepeat } = readText(tidied, context, { parsed });
  const proposed = dates.find((date) => date.isProposed);
  const titles = findTitles(page, proposed?.phrases ?? [], locate);
  // A bare link, or emoji alone, is still better than no title.
  if (tidied && page.words.length === 0 && lines.length === 0)
    titles.push({ text: shorten(tidied.split("\n", 1).join()), spans: [] });

  // "3 March", read a week after it, may well be late and not a year off.
  const { calendar } = proposed?.phrases[0]?.parts ?? {};
  const today = context.now.date;
  if (proposed && calendar?.month && !calendar.year && !repeat) {
    const daysLate = daysBetween(yearBefore(proposed.due.date), today);
    if (daysLate <= JUST_PASSED_DAYS) dates.splice(1, 0, { ...proposed, due: allDay(today) });
  }

  return {
    titles: titles.map(({ text, spans }) => ({
      text,
      page: pageIndex,
      boxes: spans.flatMap(locate),
    })),
    dates: distinctBy(dates, ({ due }) => dueToText(due)).map(({ due, phrases }) => ({
      due,
      ...(repeat && { repeatRule: repeat.repeatRule }),
      phrase: textOfSpans(
        tidied,
        phrases.map(({ first, last }) => ({ start: first.start, end: last.end })),
      ),
      page: pageIndex,
      boxes: phrases.flatMap(({ core, last }) => locate({ start: core.start, end: last.end })),
    })),
    hasUnclearRepeat,
    isDue: Boolean(proposed),
  };
}

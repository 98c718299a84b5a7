import type { FoundDate } from "../dates/findDates";
import { namesDay } from "../dates/phrase";
import type { Page } from "../text/page";
import { findRepeat } from "./findRepeat";

/** On anything longer, a repeat past the first sentence is a timetable or a remark. */
const SHORT_NOTE_LINES = 4;

/** A note's repeat. An appointment card that also says "brush twice a day" has none. */
export function repeatOfNote(
  { words, lines, kind }: Page,
  dates: FoundDate[],
  context: Parameters<typeof findRepeat>[1],
): ReturnType<typeof findRepeat> {
  const hasOpeningHours =
    lines.length > 1 &&
    words.some(({ is }) => is.open || (is.openingHours && !is.pluralWeekday && !is.pluralDayGroup));
  if (kind === "chat" || hasOpeningHours) return;
  const inSentence = (number: number) =>
    findRepeat(
      words.filter(({ sentence }) => sentence === number),
      context,
    );
  const dated = dates.find(({ isProposed }) => isProposed)?.phrases[0];
  const isShort = lines.length <= SHORT_NOTE_LINES;
  const repeat = isShort ? findRepeat(words, context) : inSentence(0);
  // A date in another sentence belongs to the repeat only if it says that it is its start or end.
  const isApart =
    repeat &&
    dated &&
    namesDay(dated.parts) &&
    !dated.first.previous.ends.starting &&
    !dated.first.is.starting &&
    !dated.first.is.until &&
    !inSentence(dated.core.sentence);
  return isApart ? undefined : repeat;
}

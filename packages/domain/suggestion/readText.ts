import { atOnce } from "../time/pausable";
import type { WallDate } from "../time/wallTime";
import { type FoundDate, findDates } from "./dates/findDates";
import { namesDay } from "./dates/phrase";
import { type ReadingContext, isMonthFirstIn } from "./dates/readingContext";
import { resolveTime } from "./dates/resolvePhrase";
import { inOwnZone } from "./dates/zonedTime";
import type { Language } from "./languages/language";
import { findRepeat } from "./repeats/findRepeat";
import { repeatOfNote } from "./repeats/repeatOfNote";
import type { Repeat } from "./repeats/resolveRepeat";
import { blankChatClocks } from "./text/chatClocks";
import { chooseLanguages } from "./text/chooseLanguages";
import { type Page, pageOf } from "./text/page";
import { splitWords } from "./text/splitWords";
import { tagWords } from "./text/tagWords";
import { blankLinks } from "./text/tidyText";
import type { Word } from "./text/word";

const SHORT_WORD = 4;

/** With a repeat that no rule can hold, no date is proposed, so that the words stay together. */
type Reading = { page: Page; dates: FoundDate[]; repeat?: Repeat; hasUnclearRepeat?: boolean };

/** The words of a text that was first tried as a document. They serve again if the text is the same. */
export type ParsedText = { text: string; words: Word[]; language: Language };

function onDay(day: WallDate, date: FoundDate): FoundDate {
  const parts = date.phrases[0]?.parts;
  return !parts || namesDay(parts)
    ? date
    : { ...date, due: { date: day, time: resolveTime(parts) } };
}

/** A tidied text's words and dates, in its own language or, failing that, the device's. */
export function readText(
  tidied: string,
  { now, locale, day }: ReadingContext,
  { isTyped = false, parsed }: { isTyped?: boolean; parsed?: ParsedText } = {},
): Reading {
  const withoutLinks = blankLinks(tidied);
  const chat = blankChatClocks(withoutLinks);
  const text = chat ?? withoutLinks;
  const isMonthFirst = isMonthFirstIn(locale);

  function readIn(language: Language | undefined, words: Word[]): Reading {
    if (words !== parsed?.words) tagWords(words, language);
    const page = pageOf(text, words, chat !== undefined);
    if (!language) return { page, dates: [] };
    const context = { now, language, isMonthFirst, day, isTyped };
    const dates = findDates(page, context)
      .map((date) => (day ? onDay(day, date) : date))
      .map((date) => inOwnZone(date, now.zone));
    const repeat = isTyped ? findRepeat(words, context) : repeatOfNote(page, dates, context);
    if (repeat === "unclear")
      return {
        page,
        dates: dates.map((date) => ({ ...date, isProposed: false })),
        hasUnclearRepeat: true,
      };
    return repeat ? { page, dates: [{ ...repeat, isProposed: true }], repeat } : { page, dates };
  }

  const split = () => atOnce(splitWords(text));
  const known = parsed?.text === text ? parsed : undefined;
  const words = known?.words ?? split();
  const [likeliest, device] = chooseLanguages(words, locale);
  const reading = readIn(likeliest, known && known.language !== likeliest ? split() : words);
  // A few words can be taken for the wrong language, but not a whole letter.
  const isRead = reading.dates.length > 0 || reading.hasUnclearRepeat;
  if (isRead || !device || reading.page.lines.length > 1) return reading;
  const second = readIn(device, split());
  const isBeyondDoubt = second.dates.some(({ phrases }) =>
    phrases.some(({ core, last }) => last.end - core.start > SHORT_WORD),
  );
  return isBeyondDoubt ? second : reading;
}

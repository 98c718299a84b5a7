import type { WallDate } from "../time/wallTime";
import { type FoundDate, findDates } from "./dates/findDates";
import { namesDay } from "./dates/phrase";
import { type ReadingContext, isMonthFirstIn } from "./dates/readingContext";
import { resolveTime } from "./dates/resolvePhrase";
import type { Language } from "./languages/language";
import { blankChatClocks } from "./text/chatClocks";
import { chooseLanguages } from "./text/chooseLanguages";
import { type Page, readPage } from "./text/page";
import { splitWords } from "./text/splitWords";
import { blankLinks } from "./text/tidyText";
import type { Word } from "./text/word";

const SHORT_WORD = 4;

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
): { page: Page; dates: FoundDate[] } {
  const withoutLinks = blankLinks(tidied);
  const chat = blankChatClocks(withoutLinks);
  const text = chat ?? withoutLinks;
  const isMonthFirst = isMonthFirstIn(locale);

  function readIn(language: Language | undefined, words: Word[]) {
    const page = readPage(text, words, language, chat !== undefined);
    const dates = language ? findDates(page, { now, language, isMonthFirst }) : [];
    return { page, dates: day ? dates.map((date) => onDay(day, date)) : dates };
  }

  const words = splitWords(text);
  const [likeliest, device] = chooseLanguages(words, locale);
  const reading = readIn(likeliest, words);
  // A few words can be taken for the wrong language, but not a whole letter.
  if (reading.dates.length > 0 || !device || reading.page.lines.length > 1) return reading;
  const second = readIn(device, splitWords(text));
  const isBeyondDoubt = second.dates.some(({ phrases }) =>
    phrases.some(({ core, last }) => last.end - core.start > SHORT_WORD),
  );
  return isBeyondDoubt ? second : reading;
}

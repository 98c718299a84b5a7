import { dueToText } from "../due/due";
import type { RepeatRule } from "../repeat/repeatRule";
import type { ReadingContext } from "./dates/readingContext";
import type { DueCandidate } from "./deadlines/offeredDates";
import type { PageText, Weighing } from "./document/document";
import { parseDocument } from "./document/parseDocument";
import type { Title } from "./heading/documentTitle";
import { isDocument, isExcerpt, isInformal } from "./isDocument";
import { type DocumentFacts, readDocument } from "./readDocument";
import { readNote } from "./readNote";
import { blankChatClocks } from "./text/chatClocks";

/** A note's date can be the first of a repeat. */
type SuggestedDue = DueCandidate & { repeatRule?: RepeatRule };

export type Suggestion = {
  title: Title | null;
  due: SuggestedDue | null;
  otherTitles: Title[];
  otherDues: SuggestedDue[];
  /** A note asks for a repeat that no rule can hold. */
  hasUnclearRepeat?: boolean;
  /** Null for a note, a list, a card or a chat. */
  document: DocumentFacts | null;
  /** How a document's candidates were scored. */
  weighings: Weighing[];
};

type Reading = {
  titles: Title[];
  dates: SuggestedDue[];
  isDue: boolean;
  facts?: DocumentFacts;
  hasUnclearRepeat?: boolean;
};

const MAX_TITLES = 4;
const MAX_DUES = 4;

function firstDistinct<Item>(items: Item[], count: number, keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter(
    (item) => seen.size < count && !seen.has(keyOf(item)) && seen.add(keyOf(item)),
  );
}

/** Notes are read one by one. The first gives the title, and the first with a date gives that. */
function readNotes(pages: PageText[], context: ReadingContext): Reading {
  const notes = pages.map((page, index) => readNote(page, index, context));
  const dated = notes.find(({ isDue }) => isDue);
  return {
    titles: notes.flatMap(({ titles }) => titles),
    dates: [dated ?? [], notes].flat().flatMap(({ dates }) => dates),
    isDue: Boolean(dated),
    hasUnclearRepeat: notes[0]?.hasUnclearRepeat,
  };
}

/** A task for a text or a photo, or for the pages of one letter in their order. */
export function suggestTask(input: PageText | PageText[], context: ReadingContext): Suggestion {
  const pages = [input].flat();
  const isChat = blankChatClocks(pages[0]?.text ?? "") !== undefined;
  const document = parseDocument(pages, context);

  function read(): Reading {
    if (document && isDocument(document, isChat)) {
      const reading = readDocument(document);
      if (!reading.isDue && isInformal(document)) {
        const notes = readNotes(pages, context);
        if (notes.isDue && notes.dates[0]?.due.time) return notes;
      }
      return reading.titles.length > 0
        ? reading
        : { ...reading, titles: readNotes(pages.slice(0, 1), context).titles };
    }
    const notes = readNotes(pages, context);
    if (notes.dates[0]?.repeatRule) return notes;
    const excerpt = document && !isChat && isExcerpt(document) ? readDocument(document) : undefined;
    const date = excerpt?.isDue && excerpt.dates[0];
    if (!document || !date) return notes;
    // A title from the sentence that calls a day off would mislead.
    const isMoved = date.role === "attend" && date.due.date !== notes.dates[0]?.due.date;
    const text =
      isMoved &&
      document.sentences
        .map(({ start, end }) => document.text.slice(start, end))
        .find((each) => each.includes(date.phrase));
    return {
      ...excerpt,
      titles: [...(text ? readNote({ text }, 0, context).titles : []), ...notes.titles],
    };
  }

  const { isDue, facts, ...found } = read();
  const titles = firstDistinct(found.titles, MAX_TITLES, ({ text }) => text.toLowerCase());
  const dues = firstDistinct(found.dates, MAX_DUES, ({ due }) => dueToText(due));
  return {
    title: titles[0] ?? null,
    due: (isDue && dues[0]) || null,
    otherTitles: titles.slice(1),
    otherDues: dues.slice(isDue ? 1 : 0),
    hasUnclearRepeat: found.hasUnclearRepeat,
    document: facts ?? null,
    weighings: document?.weighings ?? [],
  };
}

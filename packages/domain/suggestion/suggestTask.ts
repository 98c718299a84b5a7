import { dueToText } from "../due/due";
import { distinctBy } from "../lib/distinctBy";
import type { RepeatRule } from "../repeat/repeatRule";
import { type Pausable, atOnce } from "../time/pausable";
import type { ReadingContext } from "./dates/readingContext";
import type { DueCandidate } from "./deadlines/offeredDates";
import type { Document, PageText, Weighing } from "./document/document";
import { parseDocument } from "./document/parseDocument";
import type { Title } from "./heading/documentTitle";
import { asksForTransfer, isDocument, isExcerpt, isInformal } from "./isDocument";
import { titleWithoutMoney } from "./payment/withoutMoney";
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

/** Notes are read one by one. The first gives the title, and the first with a date gives that. */
function* readNotes(
  pages: PageText[],
  context: ReadingContext,
  parsed?: Document,
): Pausable<Reading> {
  const notes = [];
  for (const [index, page] of pages.entries()) {
    yield;
    notes.push(readNote(page, index, context, parsed));
  }
  const dated = notes.find(({ isDue }) => isDue);
  return {
    titles: notes.flatMap(({ titles }) => titles),
    dates: [dated ?? [], notes].flat().flatMap(({ dates }) => dates),
    isDue: Boolean(dated),
    hasUnclearRepeat: notes[0]?.hasUnclearRepeat,
  };
}

/** A document, with what reading it as a note adds where it has no title or asks for nothing. */
function* readAsDocument(
  document: Document,
  pages: PageText[],
  context: ReadingContext,
): Pausable<Reading> {
  const reading = yield* readDocument(document);
  if (!reading.isDue && isInformal(document)) {
    const notes = yield* readNotes(pages, context);
    if (notes.isDue && notes.dates[0]?.due.time) return notes;
  }
  if (reading.titles.length > 0) return reading;
  return { ...reading, titles: (yield* readNotes(pages.slice(0, 1), context)).titles };
}

/** A note's titles are its own words, so what its payment holds has to be taken out of them. */
function withPrivateTitles(reading: Reading): Reading {
  const payment = reading.facts?.payment;
  if (!payment) return reading;
  const titles = reading.titles.map((each) => ({
    ...each,
    text: titleWithoutMoney(each.text, payment),
  }));
  return { ...reading, titles };
}

/** A few lines in a document's words get its date, and keep the titles of a note. */
function* readAsExcerpt(
  document: Document,
  notes: Reading,
  context: ReadingContext,
): Pausable<Reading> {
  const excerpt = yield* readDocument(document, asksForTransfer(document));
  const date = excerpt.isDue && excerpt.dates[0];
  const { facts } = excerpt;
  if (!date)
    return facts.payment?.iban || facts.payment?.accountNumber
      ? withPrivateTitles({ ...notes, facts })
      : notes;
  // A title from the sentence that calls a day off would mislead.
  const isMoved = date.role === "attend" && date.due.date !== notes.dates[0]?.due.date;
  const text =
    isMoved &&
    document.sentences
      .map(({ start, end }) => document.text.slice(start, end))
      .find((each) => each.includes(date.phrase));
  const titles = [...(text ? readNote({ text }, 0, context).titles : []), ...notes.titles];
  return withPrivateTitles({ ...excerpt, titles });
}

function* read(
  document: Document | undefined,
  pages: PageText[],
  context: ReadingContext,
): Pausable<Reading> {
  const isChat = blankChatClocks(pages[0]?.text ?? "") !== undefined;
  if (document && isDocument(document, isChat))
    return yield* readAsDocument(document, pages, context);
  const notes = yield* readNotes(pages, context, document);
  return document && !isChat && !notes.dates[0]?.repeatRule && isExcerpt(document)
    ? yield* readAsExcerpt(document, notes, context)
    : notes;
}

/** A task for a text or a photo, or for the pages of one letter in their order. */
export function* findSuggestion(pages: PageText[], context: ReadingContext): Pausable<Suggestion> {
  const document = yield* parseDocument(pages, context);
  const { isDue, facts, ...found } = yield* read(document, pages, context);
  const titles = distinctBy(found.titles, ({ text }) => text.toLowerCase());
  const dues = distinctBy(found.dates, ({ due }) => dueToText(due));
  return {
    title: titles[0] ?? null,
    due: (isDue && dues[0]) || null,
    otherTitles: titles.slice(1, MAX_TITLES),
    otherDues: dues.slice(isDue ? 1 : 0, MAX_DUES),
    hasUnclearRepeat: found.hasUnclearRepeat,
    document: facts ?? null,
    weighings: document?.weighings ?? [],
  };
}

/** The same without pauses, for a note or a single page. */
export const suggestTask = (input: PageText | PageText[], context: ReadingContext): Suggestion =>
  atOnce(findSuggestion([input].flat(), context));

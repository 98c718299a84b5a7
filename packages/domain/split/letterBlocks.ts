import type { TextLine } from "../attachment/correctedLines";
import { textOfLines } from "../attachment/recognizedLine";
import type { Due } from "../due/due";
import { groupBy } from "../lib/groupBy";
import { memoize } from "../lib/memoize";
import type { ReadingContext } from "../suggestion/dates/readingContext";
import { has } from "../suggestion/document/cues";
import { type Block, lettered } from "../suggestion/document/document";
import { parseDocument } from "../suggestion/document/parseDocument";
import { readDocument } from "../suggestion/readDocument";
import { boxOfSpan } from "../suggestion/text/photoBoxes";
import { type Span, overlap } from "../suggestion/text/word";
import { type Pausable, pausableFlatMap } from "../time/pausable";
import type { WallDate } from "../time/wallTime";
import { type Passage, findDatedPassages } from "./datedPassages";
import { headingOf, titleOf } from "./passageTitles";

export type LetterBlock = {
  lines: TextLine[];
  task?: { title: string; due: Due };
  isSelected?: boolean;
  /** It has the date that the letter is about. */
  isMain?: boolean;
};

const NAMING_LETTERS = 4;

const pagesOf = (lines: TextLine[]) =>
  Array.from({ length: (lines.at(-1)?.page ?? 0) + 1 }, (_, index) => {
    const own = lines.filter(({ page = 0 }) => page === index);
    return {
      text: textOfLines(own),
      lines: own.flatMap(({ box, ...line }) => (box ? { ...line, box } : [])),
    };
  });

const linesOf = (block: Block, span: Span = block): TextLine[] =>
  block.lines
    .filter((line) => overlap(line, span))
    .map(({ box, ...line }) => ({
      text: line.text.slice(Math.max(0, span.start - line.start), span.end - line.start).trim(),
      box: box && boxOfSpan(span, { ...line, box }),
      page: block.page,
    }));

type Headed = Passage & { heading?: Block };

const namingWordsOf = ({ date, heading }: Headed) =>
  lettered([...date.sentence.words, ...(heading?.words ?? [])])
    .filter((word) => word.text.length >= NAMING_LETTERS && !overlap(word, date))
    .map(({ text }) => text);

/** A reply slip names the trip's day again, but a newsletter can have two events on one day. */
function repeats(later: Headed, earlier: Headed): boolean {
  const words = namingWordsOf(earlier);
  const isNamed = (later.heading && later.heading !== earlier.heading) || later.date.isField;
  return !isNamed || namingWordsOf(later).some((word) => words.includes(word));
}

/** A letter's paragraphs and cells. Each date ahead has a block of its own, with its heading. */
export function* findLetterBlocks(
  lines: TextLine[],
  context: ReadingContext,
): Pausable<LetterBlock[]> {
  const document = yield* parseDocument(pagesOf(lines), context);
  if (!document) return [];
  const { titles, dates, isDue, facts } = yield* readDocument(document);
  const all = yield* findDatedPassages(document, facts.ownDate);
  const withDate = new Set(all.map(({ block }) => block));
  const passages: Headed[] = [];
  const keptOn = memoize((_day: WallDate): Headed[] => []);
  for (const passage of all) {
    const heading = headingOf(passage.block);
    const headed = heading && !withDate.has(heading) ? { ...passage, heading } : passage;
    const sameDay = keptOn(passage.date.due.date);
    if (sameDay.some((earlier) => repeats(headed, earlier))) continue;
    sameDay.push(headed);
    passages.push(headed);
    yield;
  }
  const byHeading = groupBy(passages, ({ heading }) => heading);
  const byBlock = groupBy(passages, ({ block }) => block);

  const subject = document.blocks.find(({ zone }) => zone === "heading");
  const isBill = facts.kind === "bill" && has(subject?.cues ?? [], "bill", "reminder");
  const mainDue = isDue ? dates[0]?.due : undefined;
  const mainDate = mainDue?.date;
  const paydays = [isBill && mainDate, ...facts.instalments.map(({ date }) => date.value)];
  const payments = paydays.map((day) => passages.find(({ date }) => date.due.date === day));

  function blockOf(passage: Headed, index: number, siblings: Headed[]): LetterBlock {
    const { block, heading, date } = passage;
    const section = byHeading.get(heading) ?? [];
    const [isMain, isPayment] = [date.due.date === mainDate, payments.includes(passage)];
    const letterTitle = isMain || isPayment ? titles[0]?.text : undefined;
    const title =
      (isPayment && letterTitle) || titleOf(passage, { heading, section, letterTitle }, context);
    // Whatever was said about a repeated date stays with its neighbour.
    const start = index === 0 ? block.start : passage.start;
    const end = siblings[index + 1]?.start ?? block.end;
    const headingLines = heading && passage === section[0] ? linesOf(heading) : [];
    return {
      lines: [...headingLines, ...linesOf(block, { start, end })],
      task: { title, due: date.due },
      // A bill's other dates are readings and price changes, which few want tasks for.
      isSelected: isPayment || !isBill,
      isMain,
    };
  }

  return yield* pausableFlatMap(document.blocks, (block) => {
    const own = byBlock.get(block);
    if (own) return own.map(blockOf);
    // No passage names the day of "within 14 days" or "at once".
    if (block === subject && mainDue && !passages.some(({ date }) => date.due.date === mainDate)) {
      const task = { title: titles[0]?.text ?? block.text, due: mainDue };
      return { lines: linesOf(block), task, isSelected: true, isMain: true };
    }
    return byHeading.has(block) ? [] : { lines: linesOf(block) };
  });
}

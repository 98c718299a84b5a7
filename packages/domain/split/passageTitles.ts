import type { ReadingContext } from "../suggestion/dates/readingContext";
import { has } from "../suggestion/document/cues";
import { type Block, type Sentence, lettered } from "../suggestion/document/document";
import { gapBetween, walk } from "../suggestion/document/neighbours";
import { LARGE_PRINT } from "../suggestion/document/zones";
import { withoutMoney } from "../suggestion/payment/withoutMoney";
import { readNote } from "../suggestion/readNote";
import { type Span, overlap } from "../suggestion/text/word";
import { startsInLowerCase, withCapital } from "../text/letters";
import { MAX_TITLE, withEllipsis } from "../text/shorten";
import { unicodeGlobal } from "../text/unicodePattern";
import type { Passage } from "./datedPassages";

const HEADING_WORDS = 8;
const CLAUSE_WORDS = 5;
const SECTION_PARAGRAPHS = 3;
// In line heights.
const PARAGRAPH_GAP = 2.6;
const SLACK = 0.2;
const BUT_OR = /^(?:but|or|aber|oder|mais|ou|pero|oppure|maar)$/;

const isParagraph = (block: Block) => block.isProse || /\D[.!?]$|\d{4}[.!]$/.test(block.text);

/** The last line of a list or a table is no closer to the paragraph below than to its own kind. */
const isSetOff = ({ above, below, ...block }: Block) =>
  !above ||
  !below ||
  block.size > LARGE_PRINT ||
  gapBetween(above, block) > gapBetween(block, below) ||
  isParagraph(above);

function isHeading(block: Block): boolean {
  const { words, text, zone } = block;
  const is = words[0]?.is;
  return (
    words.length <= HEADING_WORDS &&
    !startsInLowerCase(text) &&
    /.[^.,;]$/.test(text) &&
    zone !== "recipient" &&
    isSetOff(block) &&
    !(is?.salutation || is?.greeting || is?.closing || /\d{5}/.test(text) || block.isBareValue)
  );
}

/** "Due date" or "When?" names no task. */
const onlyLabelsDate = ({ words, cues, text }: Block) =>
  has(cues, "date", "due", "deadline", "time") || words[0]?.is.by || /^\S+\?$/.test(text);

const fitted = (text: string) => withEllipsis(withoutMoney(text));

/** A date that stands alone is named in its row, or else by the closer of the texts above and below. */
function labelOf(date: Block): Block | undefined {
  const nearestIn = (cells: Block[]) => cells.find((cell) => !cell.isBareValue) ?? [];
  const gapTo = (cell: Block) => Math.max(gapBetween(cell, date), gapBetween(date, cell) + SLACK);
  const inRow = [walk(date, "before"), walk(date, "after")].flatMap(nearestIn);
  const inColumn = [walk(date, "above", PARAGRAPH_GAP), walk(date, "below", PARAGRAPH_GAP)]
    .flatMap(nearestIn)
    .sort((a, b) => gapTo(a) - gapTo(b));
  return [...inRow, ...inColumn].find((cell) => cell.lines.length <= 2);
}

export function headingOf(block: Block): Block | undefined {
  if (block.isBareValue) return labelOf(block);
  if (!isParagraph(block)) return;
  const nearest = walk(block, "above", PARAGRAPH_GAP, SECTION_PARAGRAPHS).find(
    (above) => isHeading(above) || !isParagraph(above),
  );
  // A letter's subject says little about the asides further down.
  const isOwn = nearest && (nearest.zone !== "heading" || nearest === block.above);
  return isOwn && isHeading(nearest) ? nearest : undefined;
}

/** Past the "and" or "but" that tied these words to the rest of their sentence. */
function startOf({ start }: Span, { words }: Sentence): number {
  const first = words.find((word) => word.start === start);
  const isTie = first && (first.is.and || BUT_OR.test(first.text));
  return isTie ? first.next.start : start;
}

/** What a passage says: its sentence, or the clause with the date if that is too long. */
function ownWordsOf({ block, date, ...passage }: Passage, context: ReadingContext) {
  const { sentence, clause } = date;
  const says = (span: Span, atLeast = 1) =>
    lettered(sentence.words).filter((word) => overlap(word, span) && !overlap(word, date)).length >=
    atLeast;
  const textOf = (span: Span) =>
    block.text
      .slice(startOf(span, sentence) - block.start, span.end - block.start)
      .replace(unicodeGlobal`-\n(?=\p{Ll})|\n|[\s,;]+$`, "");
  const part = {
    start: Math.max(passage.start, sentence.start),
    end:
      sentence.words.findLast(({ end, is }) => end <= passage.end && !is.and)?.end ?? sentence.end,
  };
  const isLabelled = date.isField && block.text.includes(": ") && onlyLabelsDate(block);
  if (isLabelled || !says(sentence)) return { text: "", isWhole: false };
  const whole = textOf(says(part, 2) ? part : sentence);
  const isWhole = whole.length <= MAX_TITLE;
  const text = withCapital(isWhole || !says(clause, CLAUSE_WORDS) ? whole : textOf(clause));
  const withoutDate = readNote({ text }, 0, context).titles[0]?.text ?? text;
  // A sentence that starts with its date falls apart without it.
  return {
    text: text.startsWith(withoutDate) || !isParagraph(block) ? withoutDate : text,
    isWhole,
  };
}

type Naming = {
  heading?: Block;
  /** All the passages under that heading. */
  section: Passage[];
  /** Given for the date that the letter is about. */
  letterTitle?: string;
};

export function titleOf(passage: Passage, naming: Naming, context: ReadingContext): string {
  const { heading, section, letterTitle } = naming;
  const own = ownWordsOf(passage, context);
  const saysLittle = heading
    ? !own.text && onlyLabelsDate(heading)
    : !own.isWhole || passage.date.action === "pay";
  if (letterTitle && saysLittle) return letterTitle;
  if (!heading) return fitted(own.text || passage.block.text);
  const name = heading.text.replace(/\n|:$/g, "");
  // A question is answered first. What follows it in a sentence of its own is other news.
  if (name.endsWith("?") && own.isWhole && passage.date.sentence !== section[0]?.date.sentence)
    return fitted(own.text);
  // A trip gets its heading alone, and the deadline for its form says which it is.
  const event = section.find(({ date }) => !date.isLimit);
  // "You may join it" means nothing without the rest of its advert.
  const isScrap = !own.isWhole && has(passage.date.wide, "offer", "may");
  if (passage === event || !own.text || isScrap) return fitted(name);
  return fitted(`${name}${/[?!…]$/.test(name) ? "" : ":"} ${own.text}`);
}

import type { Edges } from "../../attachment/edges";
import type { Box, RecognizedLine } from "../../attachment/recognizedLine";
import { firstIndexWhere } from "../../lib/firstIndexWhere";
import { pausableFlatMap } from "../../time/pausable";
import type { DateContext } from "../dates/phrase";
import type { CueName } from "../languages/postWords";
import { boxOfSpan } from "../text/photoBoxes";
import { type Span, type Word, overlap } from "../text/word";

/** `lines` are what was recognised on a photo; `text` may have been edited since. */
export type PageText = { text: string; lines?: RecognizedLine[] };

/** Where something was read. Pages count from 0, and a text without a photo has no boxes. */
export type Source = { page: number; boxes: Box[] };

export type Neighbours<Item> = { above?: Item; below?: Item; before?: Item; after?: Item };

/** Measured by the page's usual print: across in letters, down in line heights, and its `size` is 1. */
export type PrintedLine = Edges & { text: string; size: number; box?: Box };

/** A phrase of the language's `PostWords`. */
export type Cue = Span & { name: CueName; first: Word; last: Word };

export type Sentence = Span & { block: Block; words: Word[]; cues: Cue[]; isQuestion: boolean };

export type Zone =
  "letterhead" | "recipient" | "information" | "heading" | "body" | "table" | "footer" | "terms";

/** A paragraph, a heading, a cell of a table, or one line of an address. */
export interface Block extends Edges, Span, Neighbours<Block> {
  page: number;
  text: string;
  size: number;
  zone: Zone;
  lines: (PrintedLine & Span)[];
  words: Word[];
  cues: Cue[];
  sentences: Sentence[];
  /** Running text, as opposed to a label, a value or a heading. */
  isProse: boolean;
  /** A number, a date or a time, with next to no words. */
  isBareValue: boolean;
  hasPostcode: boolean;
  isAddress: boolean;
}

/** A candidate for something, and the evidence that gave it its score. */
export type Weighing = {
  topic: string;
  text: string;
  score: number;
  evidence: string[];
};

export type Document = DateContext & {
  /** Every span is a part of this. */
  text: string;
  words: Word[];
  /** In reading order. */
  blocks: Block[];
  sentences: Sentence[];
  /** Gathered on first use, by `occurs`. */
  cueNames?: Set<CueName>;
  weighings: Weighing[];
};

/** A date, an amount or a number, and the sentence or cell that holds it. */
export type Value = Span & { sentence: Sentence };

export const sourceOf = ({ page, lines }: Block, span: Span): Source => ({
  page,
  boxes: lines
    .filter((line) => overlap(span, line))
    .flatMap(({ text, start, box }) => (box ? boxOfSpan(span, { text, start, box }) : [])),
});

const sentenceAt = ({ sentences }: Document | Block, position: number): Sentence | undefined =>
  sentences.length === 1
    ? sentences[0]
    : (sentences[firstIndexWhere(sentences, ({ end }) => end > position)] ?? sentences.at(-1));

export function valueAt(document: Document, { start, end }: Span): Value | undefined {
  const sentence = sentenceAt(document, start);
  return sentence && { start, end, sentence };
}

/** Every match of a global pattern in these blocks. It sees the line breaks around each. */
export const findValues = (document: Document, blocks: Block[], pattern: RegExp) =>
  pausableFlatMap(blocks, (block) => {
    const from = block.start && block.start - 1;
    const text = document.text.slice(from, block.end + 1);
    const values: (Value & { match: RegExpExecArray })[] = [];
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const start = from + match.index;
      const sentence = sentenceAt(block, start);
      if (sentence) values.push({ start, end: start + match[0].length, sentence, match });
    }
    return values;
  });

/** Tells whether a span touches any of these, in a time that doesn't grow with their number. */
export function coverageOf({ text }: Document, spans: Span[]): (span: Span) => boolean {
  if (spans.length === 0) return () => false;
  const covered = new Uint8Array(text.length);
  spans.forEach(({ start, end }) => {
    covered.fill(1, start, end);
  });
  return ({ start, end }) => {
    for (let at = start; at < end; at++) if (covered[at]) return true;
    return false;
  };
}

const PROSE_WORDS = 9;

export const lettered = (words: Word[]): Word[] =>
  words.filter(({ digits }) => digits === undefined);

export const isProse = (words: Word[]): boolean =>
  words.length >= PROSE_WORDS && lettered(words).length >= PROSE_WORDS;

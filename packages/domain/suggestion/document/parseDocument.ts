import { firstIndexWhere } from "../../lib/firstIndexWhere";
import { type Pausable, pausableMap } from "../../time/pausable";
import { type ReadingContext, isMonthFirstIn } from "../dates/readingContext";
import type { Language } from "../languages/language";
import { buildLexicon } from "../languages/lexicon";
import { chooseLanguages } from "../text/chooseLanguages";
import { splitWords } from "../text/splitWords";
import { tagWords } from "../text/tagWords";
import { blankLinks } from "../text/tidyText";
import type { Span, Word } from "../text/word";
import { hasPostcode, namesStreet } from "./address";
import { has } from "./cues";
import type { Block, Document, PageText, PrintedLine, Sentence } from "./document";
import { type Cue, isProse } from "./document";
import { cueFinder, phrasesOf } from "./findCues";
import { linkNeighbours } from "./neighbours";
import { findParagraphs } from "./paragraphs";
import { printedLines } from "./printedLines";

/** No phrase, date or sentence is read across this. */
const BLOCK_END = "\n;\n";

// In words.
const LONGEST_VALUE = 12;
const LONGEST_SENTENCE = 70;
const SHORT_BLOCK = 6;
const SAMPLE_WORDS = 300;
const SECOND_LANGUAGE_SHARE = 0.7;

/** Stands for a list that is handed out later. */
const NONE_YET: never[] = [];

function blockOf(paragraph: PrintedLine[], page: number, start: number): Block {
  const lines: Block["lines"] = [];
  const block: Block = {
    page,
    text: "",
    start,
    end: start,
    lines,
    size: 0,
    left: Number.POSITIVE_INFINITY,
    right: Number.NEGATIVE_INFINITY,
    top: Number.POSITIVE_INFINITY,
    bottom: Number.NEGATIVE_INFINITY,
    above: undefined,
    below: undefined,
    before: undefined,
    after: undefined,
    zone: "body",
    words: NONE_YET,
    cues: NONE_YET,
    sentences: NONE_YET,
    isProse: false,
    isBareValue: false,
    hasPostcode: false,
    isAddress: false,
  };
  paragraph.forEach(({ text, size, box, left, right, top, bottom }) => {
    // After a hyphen the line break stays, so that the two halves are read as one word.
    if (block.text) block.text += /\S-/.test(block.text.slice(-2)) ? "\n" : " ";
    block.text += text;
    const end = start + block.text.length;
    lines.push({ text, size, box, left, right, top, bottom, start: end - text.length, end });
    block.end = end;
    block.size += size * (text.length + 1);
    block.left = Math.min(block.left, left);
    block.right = Math.max(block.right, right);
    block.top = Math.min(block.top, top);
    block.bottom = Math.max(block.bottom, bottom);
  });
  block.size /= block.text.length + 1;
  return block;
}

/** Hands each item to the part that it starts in. Both are in the order of the text. */
function handOut<Key extends string, Item extends Span>(
  items: Item[],
  parts: (Span & Record<NoInfer<Key>, Item[]>)[],
  key: Key,
) {
  let to = 0;
  parts.forEach((part) => {
    const from = to;
    while ((items[to]?.start ?? part.end) < part.end) to++;
    const lists: Record<Key, Item[]> = part;
    lists[key] = items.slice(from, to);
  });
}

function endsAbbreviation(word: Word, cues: Cue[]): boolean {
  const from = firstIndexWhere(cues, ({ end }) => end >= word.end);
  const to = firstIndexWhere(cues, ({ end }) => end > word.end);
  return has(cues.slice(from, to), "abbreviation");
}

/** A camera reads the word "I" as a stroke, and the next one starts in lower case. */
const LOST_OPENING = /^[.!?] [|!] $/;

/** After "p.m." can come a time zone. */
const startsSentence = ({ sentence, previous, raw, gap }: Word, block: Block) =>
  (sentence > previous.sentence || (gap.length > 2 && LOST_OPENING.test(gap))) &&
  !endsAbbreviation(previous, block.cues) &&
  !(previous.ends.meridiem && /^[A-Z]{2,4}$/.test(raw));

function sentenceOf(block: Block, words: Word[], { end, next }: Word): Sentence {
  const isQuestion = next.gap.includes("?");
  return { block, start: words[0]?.start ?? end, end, words, cues: NONE_YET, isQuestion };
}

function sentencesOf(block: Block): Sentence[] {
  const { words } = block;
  const sentences: Sentence[] = [];
  let from = 0;
  // A short block is one label or value, whatever dots it has.
  if (words.length > SHORT_BLOCK)
    for (let at = 1, word = words[1]; word; word = words[++at])
      if (at - from === LONGEST_SENTENCE || (word.gap !== " " && startsSentence(word, block))) {
        sentences.push(sentenceOf(block, words.slice(from, at), word.previous));
        from = at;
      }
  const last = words.at(-1);
  if (last) sentences.push(sentenceOf(block, words.slice(from), last));
  return sentences;
}

const isPartOfValue = ({ digits, text, is }: Word) =>
  digits !== undefined || text.length <= 3 || is.month || is.weekday || is.measure;

/** Nearly every rule asks this of a block or of its neighbours, so it is worked out once. */
function classify(block: Block) {
  const { text, words } = block;
  block.isProse = isProse(words);
  if (!/\d/.test(text)) return;
  block.isBareValue = words.length <= LONGEST_VALUE && words.every(isPartOfValue);
  block.hasPostcode = hasPostcode(text);
  block.isAddress = block.hasPostcode || namesStreet(block);
}

/** Of a document in two languages, the phone's own is read. */
function* languageOf(words: Word[], locale: string): Pausable<Language | undefined> {
  const languages = chooseLanguages(words, locale);
  for (const language of languages) {
    yield;
    phrasesOf(language);
  }
  const [likeliest, device] = languages;
  if (!likeliest || !device) return likeliest;
  const sample = words.slice(0, SAMPLE_WORDS);
  const knownIn = (language: Language) =>
    cueFinder(language)(sample).filter(({ start, end }) => end - start > 3).length;
  return knownIn(device) > SECOND_LANGUAGE_SHARE * knownIn(likeliest) ? device : likeliest;
}

/** The region's order, unless the document's language or its own dates show the other. */
function readsMonthFirst(text: string, language: Language, locale: string): boolean {
  const dates = text.match(/\b\d\d?([./-])\d\d?\1(?:20)\d\d\b/g) ?? [];
  const dayFirst = dates.some((date) => /^(?:1[3-9]|2\d|3[01])\D(?:0?\d|1[0-2])\D/.test(date));
  const monthFirst = dates.some((date) => /^(?:0?\d|1[0-2])\D(?:1[3-9]|2\d|3[01])\D/.test(date));
  return dayFirst === monthFirst ? isMonthFirstIn(locale) && !language.hasOrdinalDot : monthFirst;
}

/** Pages as blocks, sentences and words. Nothing for a language that we don't read. */
export function* parseDocument(
  pages: PageText[],
  { now, locale }: ReadingContext,
): Pausable<Document | undefined> {
  yield* buildLexicon();

  let start = 0;
  const blocks: Block[] = [];
  for (const [index, page] of pages.entries()) {
    const lines = printedLines(page);
    yield;
    const onPage = findParagraphs(lines).map((paragraph) => {
      const block = blockOf(paragraph, index, start);
      start = block.end + BLOCK_END.length;
      return block;
    });
    linkNeighbours(onPage);
    blocks.push(...onPage);
    yield;
  }

  const text = blocks.map((block) => blankLinks(block.text)).join(BLOCK_END);
  const words = yield* splitWords(text);
  const language = yield* languageOf(words, locale);
  if (!language) return;

  handOut(words, blocks, "words");
  const findCues = cueFinder(language);
  const sentences: Sentence[] = [];
  yield* pausableMap(blocks, (block) => {
    tagWords(block.words, language);
    classify(block);
    block.cues = findCues(block.words);
    block.sentences = sentencesOf(block);
    sentences.push(...block.sentences);
    handOut(block.cues, block.sentences, "cues");
  });
  const isMonthFirst = readsMonthFirst(text, language, locale);
  return { text, words, blocks, sentences, now, language, isMonthFirst, weighings: [] };
}

import { type Pausable, pausableMap } from "../../time/pausable";
import { type ReadingContext, isMonthFirstIn } from "../dates/readingContext";
import type { Language } from "../languages/language";
import { LANGUAGES } from "../languages/languages";
import { lexiconOf } from "../languages/lexicon";
import { chooseLanguages } from "../text/chooseLanguages";
import { mendNearMisses } from "../text/nearMisses";
import { splitWords } from "../text/splitWords";
import { tagWords } from "../text/tagWords";
import { blankLinks } from "../text/tidyText";
import type { Span, Word } from "../text/word";
import type { Block, Document, PageText, PrintedLine, Sentence } from "./document";
import { cueFinder, phrasesOf } from "./findCues";
import { linkNeighbours } from "./neighbours";
import { findParagraphs } from "./paragraphs";
import { printedLines } from "./printedLines";

/** No phrase, date or sentence is read across this. */
const BLOCK_END = "\n;\n";

const LONGEST_SENTENCE = 70;
const SHORT_BLOCK = 6;
const SAMPLE_WORDS = 300;
const SECOND_LANGUAGE_SHARE = 0.7;

function blockOf(paragraph: PrintedLine[], page: number, start: number): Block {
  const block: Block = {
    page,
    text: "",
    start,
    end: start,
    lines: [],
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
    words: [],
    cues: [],
    sentences: [],
  };
  for (const { text, size, box, left, right, top, bottom } of paragraph) {
    // After a hyphen the line break stays, so that the two halves are read as one word.
    if (block.text) block.text += /\S-$/.test(block.text) ? "\n" : " ";
    block.text += text;
    const end = start + block.text.length;
    block.lines.push({ text, size, box, left, right, top, bottom, start: end - text.length, end });
    block.end = end;
    block.size += size * (text.length + 1);
    block.left = Math.min(block.left, left);
    block.right = Math.max(block.right, right);
    block.top = Math.min(block.top, top);
    block.bottom = Math.max(block.bottom, bottom);
  }
  block.size /= block.text.length + 1;
  return block;
}

/** Hands each item to the part that it starts in. Both are in the order of the text. */
function handOut<Key extends string, Item extends Span>(
  items: Item[],
  parts: (Span & Record<NoInfer<Key>, Item[]>)[],
  key: Key,
) {
  let index = 0;
  for (const part of parts) {
    const list: Item[] = part[key];
    for (let item = items[index]; item && item.start < part.end; item = items[++index])
      list.push(item);
  }
}

/** A short block is one label or value, whatever dots it has. After "p.m." can come a time zone. */
const startsSentence = ({ sentence, previous, raw }: Word, block: Block) =>
  sentence > previous.sentence &&
  block.words.length > SHORT_BLOCK &&
  !block.cues.some(({ name, last }) => name === "abbreviation" && last === previous) &&
  !(previous.ends.meridiem && /^[A-Z]{2,4}$/.test(raw));

function sentencesOf(block: Block): Sentence[] {
  let sentence: Sentence | undefined;
  for (const word of block.words) {
    if (!sentence || startsSentence(word, block) || sentence.words.length >= LONGEST_SENTENCE) {
      sentence = {
        block,
        start: word.start,
        end: word.end,
        words: [],
        cues: [],
        isQuestion: false,
      };
      block.sentences.push(sentence);
    }
    sentence.words.push(word);
    sentence.end = word.end;
    sentence.isQuestion = word.next.gap.includes("?");
  }
  return block.sentences;
}

/** Of a document in two languages, the phone's own is read. */
function* languageOf(words: Word[], locale: string): Pausable<Language | undefined> {
  const languages = chooseLanguages(words, locale);
  for (const language of languages) yield void phrasesOf(language);
  const [likeliest, device] = languages;
  if (!likeliest || !device) return likeliest;
  const sample = words.slice(0, SAMPLE_WORDS);
  const knownIn = (language: Language) =>
    cueFinder(language)(sample).filter(({ start, end }) => end - start > 3).length;
  return knownIn(device) > SECOND_LANGUAGE_SHARE * knownIn(likeliest) ? device : likeliest;
}

/** The region's order, unless the document's language or its own dates show the other. */
function readsMonthFirst(text: string, language: Language, locale: string): boolean {
  const dayFirst = /\b(?:1[3-9]|2\d|3[01])([./-])(?:0?\d|1[0-2])\1(?:20)\d\d\b/.test(text);
  const monthFirst = /\b(?:0?\d|1[0-2])([./-])(?:1[3-9]|2\d|3[01])\1(?:20)\d\d\b/.test(text);
  return dayFirst === monthFirst ? isMonthFirstIn(locale) && !language.hasOrdinalDot : monthFirst;
}

/** Pages as blocks, sentences and words. Nothing for a language that we don't read. */
export function* parseDocument(
  pages: PageText[],
  { now, locale }: ReadingContext,
): Pausable<Document | undefined> {
  // The word lists are built on first use. Here that can pause after each.
  for (const language of LANGUAGES) yield void lexiconOf(language);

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
    mendNearMisses(block.words, language);
    tagWords(block.words, language);
    block.cues = findCues(block.words);
    sentences.push(...sentencesOf(block));
    handOut(block.cues, block.sentences, "cues");
  });
  const isMonthFirst = readsMonthFirst(text, language, locale);
  return { text, words, blocks, sentences, now, language, isMonthFirst, weighings: [] };
}

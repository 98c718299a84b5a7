import { MAX_TITLE, shorten } from "../../text/shorten";
import { isAddress } from "../document/address";
import { KIND_WORDS, has, named } from "../document/cues";
import {
  type Block,
  type Document,
  type Sentence,
  type Source,
  isProse,
  sourceOf,
} from "../document/document";
import { walk } from "../document/neighbours";
import { foldWord } from "../languages/lexicon";
import type { CueName } from "../languages/post/postWords";
import { hasTag } from "../text/page";
import { type Span, type Word, isLowerCase, overlap, wordsFrom } from "../text/word";
import { afterSubjectLabel, isFieldLabel, namesKind } from "./findHeading";
import type { Name } from "./findSender";
import { inUsualCase, withCapital } from "./letterCase";

export type Title = Source & { text: string };
type Part = { block: Block; words: Word[] };

const SUBHEADING_GAP = 2;
const isLoose = ({ is }: Word) => is.joiner || is.by || is.on || is.from || is.of || is.and;

function withoutLooseEnd(words: Word[]): Word[] {
  const last = words.at(-1);
  return last && words.length > 1 && isLoose(last) && isLowerCase(last)
    ? withoutLooseEnd(words.slice(0, -1))
    : words;
}

/** The words as one line. Where some were left out between two, a dash keeps the pause that was there. */
export function textOf(words: Word[], document: Document, style: "name" | "sentence"): string {
  const written = inUsualCase(words, document, style);
  const text = words
    .map((word, index) => {
      const gap = word.gap.replace("-\n", "-").replace(/ ?[:·|•] /, " – ");
      if (index === 0) return written[index];
      return (
        (word.previous === words[index - 1] ? gap : /[,–—]| - /.test(gap) ? " – " : " ") +
        written[index]
      );
    })
    .join("");
  const closing = /^[)?"”“»'’]/.exec(words.at(-1)?.next.gap ?? "")?.[0] ?? "";
  return (text + closing)
    .replace(/ ?\([^)]*$/, "")
    .replace(/^([^(]*)\)/, "$1")
    .replace(/\s+/g, " ");
}

/** A heading without its label, greeting, dates, amounts and reference numbers. */
function subjectIn(block: Block, cuts: Span[], words = block.words): Part {
  const start = (named(block.cues, "hereIs")[0]?.last.next ?? afterSubjectLabel(block))?.start ?? 0;
  const numbers = Array.from(block.text.matchAll(/\S*\d\S*/g))
    .filter(([code]) => /\d.*\d.*\d/.test(code) && !/^\(?20\d\d(?:[/-](?:20)?\d\d)?\W*$/.test(code))
    .map(({ 0: code, index }) => ({
      start: block.start + index,
      end: block.start + index + code.length,
    }));
  const labels = named(
    block.cues,
    "number",
    "reference",
    "invoiceNumber",
    "customerNumber",
    "issued",
  )
    .filter(
      ({ last: { next } }) =>
        next.digits !== undefined || numbers.some((number) => overlap(number, next)),
    )
    .map(({ start, last }) => ({ start, end: last.next.end }));
  const gone = [...cuts.filter((cut) => overlap(cut, block)), ...numbers, ...labels];
  return {
    block,
    words: withoutLooseEnd(
      words.filter((word) => word.start >= start && !gone.some((span) => overlap(span, word))),
    ),
  };
}

/** The document's own word for its kind, with what describes it: "outpatient appointment". */
function kindWordIn(
  { sentences, language }: Document,
  names: CueName[],
  request: Sentence | undefined,
): Part | undefined {
  const body = sentences.filter(({ block }) => block.zone === "body" && isProse(block));
  const labels = sentences.filter(({ block }) => block.zone !== "terms" && !isProse(block));
  for (const { cues, block } of [request ?? [], body, labels].flat()) {
    const [cue] = named(cues, ...names);
    if (!cue) continue;
    const { previous, gap } = cue.first;
    const describes =
      language.hasEnglishHabits &&
      gap === " " &&
      /^\D{4}/.test(previous.text) &&
      !previous.is.joiner &&
      !previous.is.common &&
      !/ed$|ing$/.test(previous.text) &&
      !cues.some(({ last }) => last === previous);
    return { block, words: wordsFrom(describes ? previous : cue.first, cue.last) };
  }
}

/** "Payment notice" says little without the line under it, which says what for. */
function subheadingOf({ block, words }: Part, sender: Name | undefined): Block | undefined {
  const kindWords = named(block.cues, ...KIND_WORDS);
  const [below] = walk(block, "below", SUBHEADING_GAP);
  const isGeneral = words.every((word) => kindWords.some((cue) => overlap(cue, word)));
  if (
    !isGeneral ||
    !below ||
    below === sender?.block ||
    below.zone === "recipient" ||
    below.zone === "table"
  )
    return;
  const isOther =
    isProse(below) ||
    isFieldLabel(below) ||
    isAddress(below) ||
    /[:,.]$|: |\d{5}/.test(below.text) ||
    has(below.cues, "number", "legalForm");
  return !isOther && (namesKind(below) || hasTag(below, "subject") || below.size > block.size)
    ? below
    : undefined;
}

function openingIn(
  { sentences }: Document,
  salutation: Block | undefined,
  cuts: Span[],
): Part | undefined {
  const opening =
    salutation &&
    sentences.find(({ start, words }) => start > salutation.start && words.length > 3);
  return opening && subjectIn(opening.block, cuts, opening.words);
}

type Findings = {
  headings: Block[];
  sender: Name | undefined;
  salutation: Block | undefined;
  /** The sentence with the proposed date. */
  request: Sentence | undefined;
  /** The words that would name this kind of document, best first. */
  kindWords: CueName[];
  /** Dates and amounts, which stay out of a title. */
  cuts: Span[];
};

/** "Sender: subject" first, then the subject alone, and then other headings. */
export function documentTitles(
  document: Document,
  { headings, sender, salutation, request, kindWords, cuts }: Findings,
): Title[] {
  const titleOf = ({ block, words }: Part, text: string): Title => ({
    text,
    ...sourceOf(block, { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 }),
  });
  function fitted(words: Word[], room: number): string {
    const text = textOf(words, document, "sentence");
    return text.length <= room || words.length === 1
      ? text
      : fitted(withoutLooseEnd(words.slice(0, Math.min(room, words.length - 1))), room);
  }

  const name = sender && titleOf(sender, shorten(textOf(sender.words, document, "name")));
  const [heading, ...others] = headings
    .filter((block) => block !== sender?.block)
    .map((block) => subjectIn(block, cuts))
    .filter(({ words }) => words.length > 0);
  const kindWord = kindWordIn(document, kindWords, request);
  const subject = heading ?? kindWord ?? openingIn(document, salutation, cuts);
  if (!subject?.words.length) return name ? [name] : [];

  const subheading = heading && subheadingOf(heading, sender);
  const isVague =
    heading &&
    !namesKind(heading.block) &&
    !has(heading.block.cues, "renew", "pay") &&
    !hasTag(heading, "subject");
  const more = subheading ? subjectIn(subheading, cuts) : isVague ? kindWord : undefined;
  function line(room: number) {
    const main = fitted(subject?.words ?? [], room);
    const whole = more?.words.length
      ? `${main} – ${fitted(more.words, room - main.length - 3)}`
      : main;
    return withCapital(whole.length <= room ? whole : main);
  }

  const alone = titleOf(subject, shorten(line(MAX_TITLE)));
  const rest = others
    .filter(({ block }) => namesKind(block) && block.size > 1)
    .slice(0, 1)
    .map((part) => titleOf(part, shorten(withCapital(fitted(part.words, MAX_TITLE)))));
  if (!name || foldWord(alone.text).includes(foldWord(name.text))) return [alone, ...rest];
  const text = shorten(`${name.text}: ${line(MAX_TITLE - name.text.length - 2)}`);
  return [
    { ...alone, text, boxes: [...(name.page === alone.page ? name.boxes : []), ...alone.boxes] },
    alone,
    ...rest,
  ];
}

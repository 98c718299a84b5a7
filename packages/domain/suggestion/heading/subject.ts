import { KIND_WORDS, has, isWholly, named } from "../document/cues";
import type { Block, Cue, Document, Sentence } from "../document/document";
import { neighbourOf, rowOf } from "../document/neighbours";
import { tally } from "../document/weigh";
import { LINE_GAP, isSmallPrint } from "../document/zones";
import type { CueName } from "../languages/postWords";
import { hasTag } from "../text/page";
import { type Span, type Word, isLowerCase, overlap, wordsFrom } from "../text/word";
import { afterSubjectLabel, isFieldLabel, namesKind } from "./findHeading";
import { withoutLooseEnd } from "./wording";

/** Some of a block's words. */
export type Excerpt = { block: Block; words: Word[] };

export type Findings = {
  headings: Block[];
  salutation: Block | undefined;
  /** The sentence with the proposed date. */
  request: Sentence | undefined;
  /** The words that would name this kind of document. */
  kindWords: CueName[];
  /** Dates and amounts, which stay out of a title. */
  cuts: Span[];
};

// In line heights.
const SUBHEADING_GAP = 2;
// In letters.
const NEAR_REQUEST = 200;
const STEM_LETTERS = 5;
const YEAR = /^\(?20\d\d(?:[/-](?:20)?\d\d)?\W*$/;
const LABELS: CueName[] = [
  "number",
  "reference",
  "invoiceNumber",
  "customerNumber",
  "issued",
  "period",
  "record",
  "terms",
];
/** What a camera makes of "№". */
const NUMBER_SIGN = /^N[eo°º2]?$/;

/** Any word can name a number: "Overdue: client number 12". */
function startOfLabel({ name, start, first: { previous } }: Cue, { cues }: Block): number {
  const isItsName =
    name === "number" &&
    /[,:(–—]/.test(previous.gap) &&
    !named(cues, ...KIND_WORDS).some(({ last }) => last === previous);
  return isItsName ? previous.start : start;
}

/** A heading without its label, greeting, dates, amounts and reference numbers. */
function withoutDetails(block: Block, cuts: Span[], words = block.words): Excerpt {
  const start = (named(block.cues, "hereIs")[0]?.last.next ?? afterSubjectLabel(block))?.start ?? 0;
  const numbers = (/\d/.test(block.text) ? Array.from(block.text.matchAll(/\S+/g)) : [])
    .filter(([code]) => code.replace(/\D/g, "").length > 2 && !YEAR.test(code))
    .map(({ 0: code, index }) => ({
      start: block.start + index,
      end: block.start + index + code.length,
    }));
  const details = [...cuts.filter((cut) => overlap(cut, block)), ...numbers];
  const labels = named(block.cues, ...LABELS)
    .filter(
      ({ name, last: { next } }) =>
        ((name === "number" || name === "terms") && next.digits) ||
        details.some((detail) => overlap(detail, next)),
    )
    .filter((label) => !named(block.cues, "form").some(({ start }) => start === label.start))
    .map((label) => ({ start: startOfLabel(label, block), end: label.last.next.end }));
  const gone = [...details, ...labels];
  // A second line can have a label of its own, as the German "hier:" is.
  const isLabel = (word: Word) =>
    (NUMBER_SIGN.test(word.raw) && word.next.digits !== undefined) ||
    (isLowerCase(word) &&
      word.next.gap === ": " &&
      block.lines.some((line) => line.start === word.start));
  const kept = words.filter(
    (word) => word.start >= start && !isLabel(word) && !gone.some((span) => overlap(span, word)),
  );
  return { block, words: kept.at(-1) === words.at(-1) ? kept : withoutLooseEnd(kept) };
}

/** With the noun that describes it, as English has them: "outpatient appointment". */
function described(
  { first, last }: Pick<Cue, "first" | "last">,
  block: Block,
  { language }: Document,
): Excerpt {
  const { previous, gap } = first;
  const isNoun =
    /^\D{4}/.test(previous.text) &&
    !/(?:ed|ing)$/.test(previous.text) &&
    !previous.is.joiner &&
    !previous.is.common;
  const describes =
    language.hasEnglishHabits &&
    gap === " " &&
    isNoun &&
    !block.cues.some((cue) => cue.last === previous && !has([cue], ...KIND_WORDS));
  return { block, words: wordsFrom(describes ? previous : first, last) };
}

/** The document's own word for its kind: the one that it uses most, or close to what it asks for. */
function findKindWord(document: Document, { kindWords, request }: Findings): Excerpt | undefined {
  const uses = document.blocks
    .filter((block) => has(block.cues, ...kindWords) && !isWholly(block, "topic"))
    .flatMap((block) => {
      const endings = named(block.cues, "ends");
      return named(block.cues, ...kindWords)
        .filter((cue) => !endings.some((ending) => overlap(cue, ending)))
        .map((cue) => ({ block, cue }));
    });
  // A table lists taxes and charges, and they are not what the document is.
  const counts = tally(
    uses.flatMap(({ block, cue }) => (block.zone === "table" ? [] : cue.last.text)),
  );
  const rankOf = ({ block, cue }: (typeof uses)[number]) => {
    const distance = request ? request.end - cue.start : -1;
    const isNear = distance >= 0 && distance < NEAR_REQUEST;
    return isSmallPrint(block)
      ? 0
      : isNear
        ? uses.length + NEAR_REQUEST - distance
        : (counts.get(cue.last.text) ?? 0);
  };
  const [best] = uses.sort((a, b) => rankOf(b) - rankOf(a));
  return best && described(best.cue, best.block, document);
}

/** What a letter without a heading is about: a field such as "Clinic", or the topic that it names most. */
function findTopic(
  document: Document,
  kindWord: Excerpt | undefined,
  cuts: Span[],
): Excerpt | undefined {
  const blocks = document.blocks.filter((block) => block.page === 0 && !isSmallPrint(block));
  const label = blocks.find((block) => block.zone === "table" && isWholly(block, "topic"));
  const value =
    label && (label.text.endsWith(":") || !label.after?.cues.length ? label.after : label.below);
  if (value && !value.isProse) return withoutDetails(value, cuts);

  const uses = blocks
    .filter((each) => each.isProse)
    .flatMap((block) =>
      block.words
        .filter((word) => word.is.subject && !block.cues.some((cue) => overlap(cue, word)))
        .map((word) => ({ block, word })),
    );
  const counts = tally(uses.map(({ word }) => word.text));
  const most = Math.max(kindWord ? 2 : 1, ...counts.values());
  const use = uses.find(
    ({ word }) =>
      counts.get(word.text) === most && !kindWord?.words.some(({ text }) => text === word.text),
  );
  return use && described({ first: use.word, last: use.word }, use.block, document);
}

/** "Payment notice" says little without the line that says what for. */
function findSubheading(heading: Excerpt, { headings, cuts }: Findings): Excerpt | undefined {
  const { block } = heading;
  if (!isWholly({ words: heading.words, cues: block.cues }, ...KIND_WORDS)) return;
  const below = neighbourOf(block, "below", SUBHEADING_GAP);
  const isSubheading = (line: Block) =>
    (namesKind(line) || hasTag(line, "subject") || line.size > block.size) &&
    !(line.isProse || isFieldLabel(line) || line.isAddress || /[:,.]$|: |\d{5}/.test(line.text)) &&
    !has(line.cues, "number", "legalForm") &&
    !["recipient", "table"].includes(line.zone) &&
    !rowOf(line).some((cell) => isWholly(cell, "amount")) &&
    !line.words.some(({ text }) => text === heading.words[0]?.text);
  const line = [below, headings.find((other) => other !== block && other.size >= 1)].find(
    (each) => each && isSubheading(each),
  );
  return line && withoutDetails(line, cuts);
}

/** A heading that ends on "of" goes on in the next line, even if that seems to be in other print. */
function withItsRest(block: Block): Word[] {
  const { joiner, of } = block.words.at(-1)?.is ?? {};
  const below = (joiner ?? of) && neighbourOf(block, "below", LINE_GAP);
  return below && !below.isProse && !/\d/.test(below.text)
    ? [...block.words, ...below.words]
    : block.words;
}

/** What the document is about, and what adds to that if there is room. */
export function findSubject(document: Document, findings: Findings): [Excerpt?, Excerpt?] {
  const { headings, salutation, cuts } = findings;
  const heading = headings
    .map((block) => withoutDetails(block, cuts, withItsRest(block)))
    .find(({ words }) => words.length > 0);
  if (heading) {
    const { cues } = heading.block;
    const isVague =
      !has(cues, ...KIND_WORDS, "renew", "pay", "attend") && !hasTag(heading, "subject");
    if (!isVague || !findings.request) return [heading, findSubheading(heading, findings)];
    const kindWord = findKindWord(document, findings);
    const stem = kindWord?.words[0]?.text.slice(0, STEM_LETTERS);
    const addsNothing = heading.words.some(({ text }) => text.slice(0, STEM_LETTERS) === stem);
    return kindWord &&
      !addsNothing &&
      kindWord.block.zone !== "table" &&
      !isSmallPrint(kindWord.block)
      ? [heading, kindWord]
      : [heading];
  }
  const kindWord = findKindWord(document, findings);
  if (kindWord) {
    const topic = findTopic(document, kindWord, cuts);
    const repeats = topic?.words.some(({ text }) => text === kindWord.words.at(-1)?.text);
    return repeats ? [topic] : [kindWord, topic];
  }
  const topic = findings.request && findTopic(document, undefined, cuts);
  if (topic) return [topic];
  const opening =
    salutation &&
    document.sentences.find(({ start, words }) => start > salutation.start && words.length > 3);
  return [opening && withoutDetails(opening.block, cuts, opening.words)];
}

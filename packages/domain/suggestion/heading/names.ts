import { isAllCapitals } from "../../text/letters";
import { unicode, unicodeGlobal } from "../../text/unicodePattern";
import { KIND_WORDS, has, isWholly, named } from "../document/cues";
import type { Block, Document } from "../document/document";
import { neighbourOf } from "../document/neighbours";
import { LINE_GAP } from "../document/zones";
import { type Span, type Word, isLowerCase, overlap } from "../text/word";
import { withoutLooseEnd } from "./wording";

export type Name = Span & { block: Block; words: Word[]; hasLegalForm: boolean };

const MAX_WORDS = 8;
const LOGO_WORDS = 3;

/** The name that starts at a word: up to its legal form, or to where an address or a slogan begins. */
export function nameFrom(
  first: Word | undefined,
  block: Block,
  isInSentence = false,
): Name | undefined {
  const legalForms = named(block.cues, "legalForm").filter(
    (cue) =>
      cue.first !== first &&
      (unicode`\p{Lu}`.test(cue.first.raw) || cue.first !== cue.last || cue.first.raw.length > 2),
  );
  const departments = block.lines.filter(
    (line, index) => index > 0 && named(block.cues, "department").some((cue) => overlap(cue, line)),
  );
  const words: Word[] = [];
  for (let word = first; word?.text && word.start < block.end; word = word.next) {
    const { gap, digits } = word;
    // "c/" starts a Spanish street.
    if (
      departments.some(({ start }) => start === word.start) ||
      (word.raw === "c" && word.next.gap === "/")
    )
      break;
    if (legalForms.some((cue) => cue.first === word)) break;
    if (isInSentence && isLowerCase(word) && (word.text.length > 3 || isLowerCase(word.next)))
      break;
    if (
      words.length > 0 &&
      ((gap !== " " && /[,·•|:(]| [-–—.*+»] /.test(gap)) ||
        (gap === ". " && word.previous.raw.length > (isInSentence ? 3 : 4)) ||
        (digits !== undefined && gap))
    )
      break;
    if (words.push(word) > MAX_WORDS) return;
  }
  const last = words.at(-1);
  if (!first || !last || !words.some(({ text, digits }) => text.length > 2 && digits === undefined))
    return;
  return {
    block,
    words,
    start: first.start,
    end: last.end,
    hasLegalForm: legalForms.some((cue) => cue.first === last.next),
  };
}

const isShortName = ({ words, text, zone, cues }: Block) =>
  words.length <= LOGO_WORDS &&
  !/\d/.test(text) &&
  zone === "letterhead" &&
  !has(cues, ...KIND_WORDS, "department");

/** Whether a line above or below a name is more of the same logo. */
function isSameLogo(line: Block, logo: Block): boolean {
  if (isWholly(line, "organisation") && !line.words.some(isLowerCase))
    return !has(logo.cues, "organisation");
  const standOut =
    [line, logo].every(({ size }) => size > 1.12) ||
    [line, logo].every(({ text, lines }) => lines[0]?.box && isAllCapitals(text));
  const { joiner, of } = (line.top < logo.top ? line : logo).words.at(-1)?.is ?? {};
  const isAlike = Math.abs(line.size - logo.size) < 0.2 * logo.size;
  const isShort = logo.words.filter(({ is }) => !is.of).length <= LOGO_WORDS;
  return standOut && isShort && (isAlike || Boolean(joiner ?? of));
}

/** Whether the two lines are also printed as one, as in a footer. */
function areOneElsewhere(upper: Block, lower: Block, { blocks }: Document): boolean {
  const both = `${upper.text} ${lower.text}`;
  return !/\d/.test(both) && blocks.some(({ text, isProse }) => !isProse && text.includes(both));
}

/** A logo's first letter can be a drawing. Then only the rest of the document has the whole word. */
function withInitial(word: Word, { words }: Document): Word {
  const others = words.filter((other) => other !== word && other.text.endsWith(word.text));
  const isLonger = (other: Word) => other.text.length === word.text.length + 1;
  return (others.every(isLonger) && others.find((other) => !isLowerCase(other))) || word;
}

/** The same letters in fewer words, if the document has them: the wide print of a logo falls apart. */
function unbroken(words: Word[], document: Document): Word[] {
  if (words.length < 2) return words;
  const letters = words.map(({ text }) => text).join("");
  for (const first of document.words.filter(({ text }) => text[0] === letters[0])) {
    const run: Word[] = [];
    let read = "";
    for (
      let word = first;
      word.text && letters.startsWith(word.text, read.length);
      word = word.next
    ) {
      read += word.text;
      run.push(word);
    }
    if (
      read === letters &&
      run.length < words.length &&
      !unicode`\p{Ll}\p{Lu}`.test(run.map(({ raw }) => raw).join(" "))
    )
      return run;
  }
  return words;
}

/** A logo's initials stand before the name that they come from: its words' or its capitals. */
function isMonogram({ text }: Word, name: Word[]): boolean {
  if (name.length < 2 || text.length === 1) return false;
  const initials = [
    name.map((word) => word.text.charAt(0)),
    name.map(({ raw }) => raw.match(unicodeGlobal`\p{Lu}`)?.join("").toLowerCase()),
  ];
  return initials.some((letters) => letters.join("").startsWith(text));
}

/** A name with the rest of its logo. "Supplier Ltd" keeps its legal form, being no name without. */
export function wholeName(name: Name, document: Document): Name {
  const { block, words } = name;
  const [first] = words;
  if (
    name.hasLegalForm &&
    first &&
    words.length === 1 &&
    named(block.cues, "seller", "buyer").some((cue) => cue.first === first)
  )
    return { ...name, words: [first, first.next] };
  const [above = [], below = []] = (["above", "below"] as const).map((side) => {
    const endsLine = words.at(-1) === block.words.at(-1) || (name.hasLegalForm && side === "above");
    const line = endsLine ? neighbourOf(block, side, LINE_GAP) : undefined;
    if (!line || !isShortName(line)) return [];
    const [upper, lower] = side === "above" ? [line, block] : [block, line];
    return isSameLogo(line, block) ||
      (!has(line.cues, "legalForm") && areOneElsewhere(upper, lower, document))
      ? line.words
      : [];
  });
  const [mark, ...rest] = [...above, ...words, ...below];
  if (mark && rest.length === 0 && isLowerCase(mark))
    return { ...name, words: [withInitial(mark, document)] };
  return {
    ...name,
    words: withoutLooseEnd(
      unbroken(mark && !isMonogram(mark, rest) ? [mark, ...rest] : rest, document),
    ),
  };
}

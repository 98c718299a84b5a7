import { firstIndexWhere } from "../../lib/firstIndexWhere";
import { type Pausable, pausableMap } from "../../time/pausable";
import type { CueName } from "../languages/postWords";
import { type Span, type Word, isLowerCase, overlap } from "../text/word";
import { has, named } from "./cues";
import { type Block, type Cue, type Sentence, type Value, lettered } from "./document";
import { LABEL_GAP, headOf, labelOf } from "./labels";
import { neighbourOf, walk } from "./neighbours";

/** What is said about a value, from the closest words outwards. */
export type Context = {
  /** Its clause, or its label. */
  close: Cue[];
  /** Its whole sentence as well. */
  wide: Cue[];
  /** The sentence before, the subheading above, and the start of its row. */
  nearby: Cue[];
  clause: Span;
  /** The words of the cell that labels it. */
  label: Word[];
  /** It stands in a form or a table, and not in running text. */
  isField: boolean;
};

/** More than the densest statement has. */
const VALUES_PER_PAGE = 400;
const CLAUSE_WORDS = 2;
const FIELD_WORDS = 5;
// In line heights.
const LEAD_IN_GAP = 3.5;

/** What is said of "1 May, 1 June and 1 July" is said of each. */
function withItsList(value: Value, others: Span[]): Value {
  if (others.length === 0) return value;
  const list = { start: value.start, end: value.end, sentence: value.sentence };
  const areListed = (a: Span, b: Span) =>
    value.sentence.words.every((word) => word.start < a.end || word.end > b.start || word.is.and);
  for (const other of others)
    if (other.start > list.start && areListed(list, other)) list.end = other.end;
  for (const other of [...others].reverse())
    if (other.start < list.start && areListed(other, list)) list.start = other.start;
  return list;
}

/** Up to the next comma, conjunction or other value on each side, but never just a word or two. */
function clauseOf(value: Value, others: Span[]): Span {
  const { words, cues } = value.sentence;
  if (words.every((word) => overlap(word, value))) return { start: value.start, end: value.end };
  const conjunctions = named(cues, "conjunction").map(({ first }) => first);
  const startsClause = (word: Word) =>
    (word.gap !== " " && /, |[()]| [-–—·] /.test(word.gap)) || conjunctions.includes(word);
  const isOther = (word: Word) => others.length > 0 && others.some((other) => overlap(other, word));

  const clause = { start: value.start, end: value.end };
  const lastBefore = firstIndexWhere(words, ({ end }) => end > value.start) - 1;
  for (let at = lastBefore, word = words[at]; word && !isOther(word); word = words[--at]) {
    if (lastBefore - at >= CLAUSE_WORDS && startsClause(word.next)) break;
    clause.start = word.start;
  }
  const firstAfter = firstIndexWhere(words, ({ start }) => start >= value.end);
  for (let at = firstAfter, word = words[at]; word && !startsClause(word); word = words[++at]) {
    // What stands between two values leads up to the second.
    if (isOther(word)) return { start: clause.start, end: value.end };
    clause.end = word.end;
  }
  return clause;
}

/** The sentence that introduces a table or a box. */
const leadInOf = (block: Block): Sentence | undefined =>
  walk(walk(block, "before").at(-1) ?? block, "above", LEAD_IN_GAP, 6)
    .find((above) => above.isProse || (above.words.length > 3 && above.text.endsWith(":")))
    ?.sentences.at(-1);

/** A sentence can run on over lines in other print: "Please pay", "£468.11", "by 5 February". */
function openingOf(block: Block, head: Block | undefined): Sentence | undefined {
  const opening = head?.sentences.at(-1);
  const first = block.words[0];
  const last = opening?.words.at(-1);
  if (!head || !first || !last) return;
  const { on, by, joiner } = last.ends;
  const runsOn = isLowerCase(first) || on || by || joiner;
  return runsOn && !/[.!?]$/.test(head.text) && !/: \S/.test(block.text) ? opening : undefined;
}

/** `others` are the values of the same sort, and `labelNames` the cues that a label of one can have. */
function contextOf(value: Value, others: Value[], labelNames: CueName[]): Context {
  const { sentence } = value;
  const { block } = sentence;
  const rivals = others.filter(
    (other) => other.sentence === sentence && other.start !== value.start,
  );
  const clause = clauseOf(withItsList(value, rivals), rivals);
  const own = sentence.cues.filter((cue) => overlap(cue, clause));
  const values = [value, ...rivals];
  const isField =
    !block.isProse &&
    !has(own, "we") &&
    lettered(sentence.words).filter((word) => !values.some((each) => overlap(each, word))).length <=
      FIELD_WORDS;
  // A word inside the value, as in "Balance invoice 214" and "INV-214", is not its label.
  const around = own.filter(({ start, end, last }) =>
    start === value.start && end < value.end
      ? !/^[-/_]?$/.test(last.next.gap)
      : start < value.start || end >= value.end,
  );
  const label =
    isField && !has(around, ...labelNames) && !/: \S/.test(block.text)
      ? labelOf(value, rivals, labelNames)
      : undefined;
  const labelCues = label?.cues ?? [];

  const index = block.sentences.indexOf(sentence);
  const head = headOf(block);
  const opening = index === 0 ? openingOf(block, head) : undefined;
  const above = neighbourOf(block, "above", LABEL_GAP);
  const nearby = [
    isField ? leadInOf(block) : block.sentences[index - 1],
    isField ? head : above && !above.isProse && above,
    isField && above && !above.isProse && headOf(above),
    block.before && !block.before.isProse && block.before,
    (block.sentences[0]?.words.length ?? 0) <= 3 && block.sentences[0],
  ];
  return {
    close: labelCues.concat(own),
    wide: (opening?.cues ?? []).concat(labelCues, sentence.cues),
    nearby: nearby.reduce<Cue[]>((cues, part) => (part ? cues.concat(part.cues) : cues), []),
    clause,
    label: label?.words ?? [],
    isField,
  };
}

/** The values with their contexts. They are in the order of the text, so rivals stand close by. */
export const inContext = <Found extends Value>(
  values: Found[],
  labelNames: CueName[],
): Pausable<(Found & Context)[]> =>
  pausableMap(
    values.slice(0, VALUES_PER_PAGE * ((values.at(-1)?.sentence.block.page ?? 0) + 1)),
    (value, index) =>
      Object.assign(
        contextOf(value, values.slice(Math.max(0, index - 4), index + 5), labelNames),
        value,
      ),
  );

import { firstIndexWhere } from "../../lib/firstIndexWhere";
import { type Pausable, pausableMap } from "../../time/pausable";
import type { CueName } from "../languages/postWords";
import { type Span, type Word, isLowerCase, overlap } from "../text/word";
import { has, named } from "./cues";
import { type Block, type Cue, type Sentence, type Value, lettered } from "./document";
import { LABEL_GAP, hasOwnValue, headOf, labelOf } from "./labels";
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
  for (let at = lastBefore; at >= 0; at--) {
    const word = words[at] as Word;
    if (isOther(word) || (lastBefore - at >= CLAUSE_WORDS && startsClause(word.next))) break;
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
  return runsOn && !/[.!?]$/.test(head.text) && !hasOwnValue(block) ? opening : undefined;
}

const NO_CUES: Cue[] = [];
const cuesOf = (part: { cues: Cue[] } | false | undefined) => (part ? part.cues : NO_CUES);

/** A word inside the value, as in "Balance invoice 214" and "INV-214", is not its label. */
const isOutside = ({ start, end, last }: Cue, value: Span) =>
  start === value.start && end < value.end
    ? !/^[-/_]?$/.test(last.next.gap)
    : start < value.start || end >= value.end;

const hasFewWords = ({ words }: Sentence, values: Span[]) =>
  words.length <= FIELD_WORDS ||
  lettered(words).filter((word) => !values.some((each) => overlap(each, word))).length <=
    FIELD_WORDS;

/** `rivals` are its sentence's other values, and `labelNames` the cues that a label of one can have. */
function contextOf(value: Value, rivals: Value[], labelNames: CueName[]): Context {
  const { sentence } = value;
  const { block } = sentence;
  const clause = clauseOf(withItsList(value, rivals), rivals);
  const own = sentence.cues.filter((cue) => overlap(cue, clause));
  const isField = !block.isProse && !has(own, "we") && hasFewWords(sentence, rivals.concat(value));
  const head = headOf(block);
  const needsLabel =
    isField &&
    !own.some((cue) => labelNames.includes(cue.name) && isOutside(cue, value)) &&
    !hasOwnValue(block);
  const label = needsLabel ? labelOf(value, head, rivals, labelNames) : undefined;

  const index = block.sentences.indexOf(sentence);
  const opening = index === 0 ? openingOf(block, head) : undefined;
  const above = neighbourOf(block, "above", LABEL_GAP);
  const subheading = above && !above.isProse && above;
  return {
    close: label ? label.cues.concat(own) : own,
    wide: opening || label ? cuesOf(opening).concat(cuesOf(label), sentence.cues) : sentence.cues,
    nearby: cuesOf(isField ? leadInOf(block) : index > 0 && block.sentences[index - 1]).concat(
      cuesOf(isField ? head : subheading),
      cuesOf(isField && subheading && headOf(subheading)),
      cuesOf(!block.before?.isProse && block.before),
      cuesOf((block.sentences[0]?.words.length ?? 0) <= 3 && block.sentences[0]),
    ),
    clause,
    label: label?.words ?? [],
    isField,
  };
}

/** The values are in the order of the text, so those of one sentence stand close by. */
const rivalsOf = ({ sentence, start }: Value, index: number, values: Value[]) =>
  (index > 0 && values[index - 1]?.sentence === sentence) ||
  values[index + 1]?.sentence === sentence
    ? values
        .slice(Math.max(0, index - 4), index + 5)
        .filter((other) => other.sentence === sentence && other.start !== start)
    : [];

/** The values with their contexts. */
export const inContext = <Found extends Value>(
  values: Found[],
  labelNames: CueName[],
): Pausable<(Found & Context)[]> =>
  pausableMap(
    values.slice(0, VALUES_PER_PAGE * ((values.at(-1)?.sentence.block.page ?? 0) + 1)),
    (value, index) =>
      Object.assign(contextOf(value, rivalsOf(value, index, values), labelNames), value),
  );

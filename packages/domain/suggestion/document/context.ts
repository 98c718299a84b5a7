import type { CueName } from "../languages/post/postWords";
import { hasTag } from "../text/page";
import { type Span, type Word, isLowerCase, overlap } from "../text/word";
import { has, named } from "./cues";
import { type Block, type Cue, type Sentence, type Value, isProse, lettered } from "./document";
import { gapBetween, walk } from "./neighbours";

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

const CLAUSE_WORDS = 2;
const FIELD_WORDS = 5;
// In line heights.
const TIGHT_GAP = 0.8;
const LABEL_GAP = 3.4;
const LEAD_IN_GAP = 3.5;

/** A number, a date or a time, with next to no words. */
export const isBareValue = ({ words, text }: Block): boolean =>
  words.length <= 12 &&
  /\d/.test(text) &&
  lettered(words).filter(
    ({ is, text }) => text.length > 3 && !is.month && !is.weekday && !is.measure,
  ).length === 0;

/** What is said of "1 May, 1 June and 1 July" is said of each. */
function withItsList(value: Value, others: Span[]): Value {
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
  const startsClause = (word: Word) =>
    /, |[()]| [-–—·] /.test(word.gap) ||
    cues.some(({ name, first }) => first === word && name === "conjunction");
  const isOther = (word: Word) => others.some((other) => overlap(other, word));

  const before = words.filter(({ end }) => end <= value.start).reverse();
  const taken: Word[] = [];
  for (const word of before) {
    if (isOther(word) || (startsClause(word.next) && taken.length >= CLAUSE_WORDS)) break;
    taken.push(word);
  }
  const clause = { start: taken.at(-1)?.start ?? value.start, end: value.end };
  for (const word of words.filter(({ start }) => start >= value.end)) {
    // What stands between two values leads up to the second.
    if (isOther(word)) return startsClause(word) ? clause : { ...clause, end: value.end };
    if (startsClause(word)) break;
    clause.end = word.end;
  }
  return clause;
}

/** Recognition can run a row of column heads together: "Invoice date Due date". */
function cuesOfColumn(head: Block, value: Value, others: Span[], telling: CueName[]): Cue[] {
  const { block } = value.sentence;
  const cues = head.sentences.at(-1)?.cues ?? [];
  const starts = [...new Set(named(cues, ...telling).map(({ start }) => start))];
  if (others.length > 0 && starts.length === others.length + 1) {
    const own = starts[others.filter(({ start }) => start < value.start).length];
    return cues.filter(({ start }) => start === own);
  }
  const isShared = [block.before, block.after].some((cell) => cell?.above === head);
  if (!isShared || head.lines.length > 1 || head.text.endsWith(":")) return cues;
  const distanceOf = ({ start, end }: Cue) =>
    Math.abs(
      head.left +
        (((start + end) / 2 - head.start) / head.text.length) * (head.right - head.left) -
        (block.left + block.right) / 2,
    );
  const [nearest] = [...cues].sort((a, b) => distanceOf(a) - distanceOf(b));
  return cues.filter(
    (cue) =>
      distanceOf(cue) < (cue.start === nearest?.start ? 1 : 0.5) * (block.right - block.left),
  );
}

/** The head of the column that a cell is in, above any other values. */
export const headOf = (block: Block): Block | undefined =>
  walk(block, "above", LABEL_GAP).find((above) => !isBareValue(above));

function labelOf(
  value: Value,
  others: Span[],
  telling: CueName[],
): Pick<Block, "cues" | "words"> | undefined {
  const { block } = value.sentence;
  const before = walk(block, "before").find(
    ({ text }) => !/^(?:EUR|CHF|GBP|USD|[\d., ]+%)$/.test(text),
  );
  const beside =
    before &&
    !isProse(before) &&
    !/: \S/.test(before.text) &&
    !(telling.includes("date") && /\d\d[./-]\d+$/.test(before.text))
      ? before
      : undefined;
  if (beside?.text.endsWith(":")) return beside;
  const head = headOf(block);
  const isHead =
    head &&
    (isProse(head)
      ? head.text.endsWith(":")
      : !/: \S|\d[.,]\d\d\b|\d{4}(?: \d|$)|\p{Ll}{6}\.$/u.test(head.text));
  const above = isHead
    ? { words: head.words, cues: cuesOfColumn(head, value, others, telling) }
    : undefined;
  // A label right on top beats whatever stands far to the left.
  const isStacked =
    head &&
    head === block.above &&
    gapBetween(head, block) < TIGHT_GAP &&
    beside &&
    block.left - beside.right > 12 &&
    head.words.length <= FIELD_WORDS &&
    !/\d/.test(head.text);
  const tells = (label: typeof above) =>
    label && (has(label.cues, ...telling) || hasTag(label, "by"));
  const rowHead = walk(block, "before").find(
    (cell) =>
      !isBareValue(cell) &&
      cell.words.length <= 2 &&
      cell !== before &&
      before &&
      isBareValue(before),
  );
  // A label of two lines, as in two languages.
  const upper = [isHead ? head : undefined, beside].flatMap((label) => {
    const [line] = label && !/\d/.test(label.text) ? walk(label, "above", TIGHT_GAP) : [];
    return line &&
      !isProse(line) &&
      !/\d/.test(line.text) &&
      (label === head || !line.after || line.after === block) &&
      line.lines[0]?.box
      ? line
      : [];
  });
  return (
    [isStacked ? above : undefined, beside, above, ...upper, rowHead].find(tells) ??
    (beside && has(beside.cues, "number") ? beside : above)
  );
}

/** The sentence that introduces a table or a box. */
const leadInOf = (block: Block): Sentence | undefined =>
  walk(walk(block, "before").at(-1) ?? block, "above", LEAD_IN_GAP)
    .slice(0, 6)
    .find((above) => isProse(above) || (above.words.length > 3 && above.text.endsWith(":")))
    ?.sentences.at(-1);

/** A sentence can run on over lines in other print: "Please pay", "£468.11", "by 5 February". */
function openingOf(block: Block): Sentence | undefined {
  const head = headOf(block);
  const opening = head?.sentences.at(-1);
  const [first, last] = [block.words[0], opening?.words.at(-1)];
  if (!head || !first || !last || /[.!?]$/.test(head.text) || /: \S/.test(block.text)) return;
  const { on, by, joiner } = last.ends;
  return isLowerCase(first) || on || by || joiner ? opening : undefined;
}

/** `others` are the values of the same sort, and `telling` the cues that a label of one can have. */
export function contextOf(value: Value, others: Value[], telling: CueName[]): Context {
  const { sentence } = value;
  const { block } = sentence;
  const rivals = others.filter(
    (other) => other.sentence === sentence && other.start !== value.start,
  );
  const clause = clauseOf(withItsList(value, rivals), rivals);
  const own = sentence.cues.filter((cue) => overlap(cue, clause));
  const said = lettered(sentence.words).filter(
    (word) => ![value, ...rivals].some((each) => overlap(each, word)),
  );
  const isField = said.length <= FIELD_WORDS && !isProse(block) && !has(own, "we");
  const label =
    isField && !has(own, ...telling) && !/: \S/.test(block.text)
      ? labelOf(value, rivals, telling)
      : undefined;
  const labelCues = label?.cues ?? [];

  const index = block.sentences.indexOf(sentence);
  const opening = index === 0 ? openingOf(block) : undefined;
  const [above] = walk(block, "above", LABEL_GAP);
  const nearby = [
    isField ? leadInOf(block) : block.sentences[index - 1],
    isField ? headOf(block) : above && !isProse(above) && above,
    isField && above && !isProse(above) && headOf(above),
    block.before && !isProse(block.before) && block.before,
    (block.sentences[0]?.words.length ?? 0) <= 3 && block.sentences[0],
  ];
  return {
    close: [...labelCues, ...own],
    wide: [...(opening?.cues ?? []), ...labelCues, ...sentence.cues],
    nearby: nearby.flatMap((part) => (part ? part.cues : [])),
    clause,
    label: label?.words ?? [],
    isField,
  };
}

/** The values with their contexts. They are in the order of the text, so rivals stand close by. */
export const inContext = <Found extends Value>(
  values: Found[],
  telling: CueName[],
): (Found & Context)[] =>
  values.map((value, index) => ({
    ...value,
    ...contextOf(value, values.slice(Math.max(0, index - 4), index + 5), telling),
  }));

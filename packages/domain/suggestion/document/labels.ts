import { unicode } from "../../text/unicodePattern";
import type { CueName } from "../languages/postWords";
import { hasTag } from "../text/page";
import type { Span } from "../text/word";
import { has, named } from "./cues";
import type { Block, Cue, Value } from "./document";
import { gapBetween, neighbourOf, walkTo } from "./neighbours";

type Label = Pick<Block, "cues" | "words">;

const LABEL_WORDS = 5;
// In line heights.
const TIGHT_GAP = 0.8;
export const LABEL_GAP = 3.4;
// In letters.
const FAR_LEFT = 12;
const CURRENCY_OR_RATE = /^(?:EUR|CHF|GBP|USD|[\d., ]+%)$/;
/** A line with a value of its own, or a finished sentence. */
const IS_COMPLETE = unicode`: \S|\d[.,]\d\d\b|\d{4}(?: \d|$)|\p{Ll}{6}\.$`;

/** "Due: 3 May". */
export const hasOwnValue = ({ text }: Block): boolean => text.includes(": ") && /: \S/.test(text);

const isOnlyWords = (block: Block) => !block.isProse && !/\d/.test(block.text);

/** Recognition can run a row of column heads together: "Invoice date Due date". */
function cuesOfColumn(head: Block, value: Value, others: Span[], labelNames: CueName[]): Cue[] {
  const { block } = value.sentence;
  const cues = head.sentences.at(-1)?.cues ?? [];
  const starts = others.length > 0 && [
    ...new Set(named(cues, ...labelNames).map(({ start }) => start)),
  ];
  if (starts && starts.length === others.length + 1) {
    const own = starts[others.filter(({ start }) => start < value.start).length];
    return cues.filter(({ start }) => start === own);
  }
  const isShared = block.before?.above === head || block.after?.above === head;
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
  walkTo(block, "above", (above) => !above.isBareValue, LABEL_GAP);

/** The cell to the left, unless that is running text or has its own value. */
function cellBeside(block: Block, isDate: boolean): Block | undefined {
  const cell = walkTo(block, "before", ({ text }) => !CURRENCY_OR_RATE.test(text));
  const hasValue = cell && (hasOwnValue(cell) || (isDate && /\d\d[./-]\d+$/.test(cell.text)));
  return cell && !cell.isProse && !hasValue ? cell : undefined;
}

/** The first line of a label that has two, as in two languages. */
function lineOver(label: Block | undefined): Block | undefined {
  const line = label && isOnlyWords(label) ? neighbourOf(label, "above", TIGHT_GAP) : undefined;
  return line?.lines[0]?.box && isOnlyWords(line) ? line : undefined;
}

/** The word at the start of a whole row of values. */
function headOfRow(block: Block): Block | undefined {
  const head = walkTo(block, "before", (cell) => !cell.isBareValue);
  return head && head !== block.before && head.words.length <= 2 ? head : undefined;
}

/** The label of a value that stands alone, below `top`. `labelNames` are the cues that it can have. */
export function labelOf(
  value: Value,
  top: Block | undefined,
  others: Span[],
  labelNames: CueName[],
): Label | undefined {
  const { block } = value.sentence;
  const beside = cellBeside(block, labelNames.includes("date"));
  if (beside?.text.endsWith(":")) return beside;
  const head =
    top && (top.isProse ? top.text.endsWith(":") : !IS_COMPLETE.test(top.text)) ? top : undefined;
  const above = head && { words: head.words, cues: cuesOfColumn(head, value, others, labelNames) };

  // A label right on top beats whatever stands far to the left.
  const isOnTop =
    head &&
    gapBetween(head, block) < TIGHT_GAP &&
    head.words.length <= LABEL_WORDS &&
    isOnlyWords(head);
  const overBeside = lineOver(beside);
  const labels = [
    isOnTop && beside && block.left - beside.right > FAR_LEFT ? above : undefined,
    beside,
    above,
    lineOver(head),
    (overBeside?.after ?? block) === block ? overBeside : undefined,
    headOfRow(block),
  ];
  return (
    labels.find((label) => label && (has(label.cues, ...labelNames) || hasTag(label, "by"))) ??
    (beside && has(beside.cues, "number") ? beside : above)
  );
}

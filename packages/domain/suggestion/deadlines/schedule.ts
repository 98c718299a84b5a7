import { has, isWholly, named } from "../document/cues";
import { type Block, type Value, lettered } from "../document/document";
import { neighbourOf, rowOf, walk } from "../document/neighbours";
import { overlap } from "../text/word";
import type { Mention } from "./mentions";

/** A date in a table of payments. `isOpen` is said of it, or follows from others being paid. */
export type Scheduled = { mention: Mention; isPaid: boolean; isOpen: boolean };

// In line heights.
const TIGHT_GAP = 1.5;
const ROW_GAP = 2.5;
const STATUS_WORDS = 4;

/** "Paid" and "15 May (paid)", but neither "not paid" nor "if paid by 15 May". */
const saysPaid = ({ cues, words }: Block) =>
  named(cues, "paid", "received").some(({ last }) => !last.next.is.by) &&
  !has(cues, "negation", "condition") &&
  lettered(words).length <= STATUS_WORDS;

/** The dates that a table lists with a sum each: one under another, or side by side over their sums. */
export function findSchedule(mentions: Mention[], amounts: Value[]): Map<Mention, Scheduled> {
  const sums = new Set(amounts.map(({ sentence }) => sentence.block));
  const days = mentions.filter(({ phrase, isField }) => phrase && isField);
  const byCell = new Map(days.map((day) => [day.sentence.block, day]));
  const isOverSum = (cell: Block | undefined) => {
    const below = cell && byCell.has(cell) ? neighbourOf(cell, "below", TIGHT_GAP) : undefined;
    return Boolean(below?.isBareValue && sums.has(below) && !byCell.has(below));
  };
  // After a colon it is a field of a form, and the sums are those of the box next to it.
  const isBesideSum = (cell: Block | undefined) =>
    cell &&
    byCell.has(cell) &&
    !cell.before?.text.endsWith(":") &&
    rowOf(cell).some((each) => sums.has(each));

  const schedule = new Map<Mention, Scheduled>();
  const entryAt = (cell: Block | undefined) => {
    const day = cell && byCell.get(cell);
    return day && schedule.get(day);
  };
  for (const day of days) {
    const { block } = day.sentence;
    const column = [neighbourOf(block, "above", ROW_GAP), neighbourOf(block, "below", ROW_GAP)];
    const runsAcross = isOverSum(block) && [block.before, block.after].some(isOverSum);
    const runsDown = column.some(isBesideSum) && isBesideSum(block);
    if (!runsAcross && !runsDown) continue;

    const cells = runsAcross ? [block, ...walk(block, "below", TIGHT_GAP, 2)] : rowOf(block);
    const last = entryAt(runsAcross ? block.before : column[0]);
    const isPaid = cells.some(saysPaid);
    const isCalledOpen = cells.some((cell) => isWholly(cell, "amountDue", "due"));
    const sharesLabel = runsAcross && last && !neighbourOf(block, "above", TIGHT_GAP);
    schedule.set(day, {
      mention: sharesLabel ? withLabelOf(last.mention, day) : day,
      isPaid,
      isOpen: !isPaid && (isCalledOpen || Boolean(last?.isPaid || last?.isOpen)),
    });
  }
  return schedule;
}

/** The heading over the first date of a row is that of them all. */
function withLabelOf({ close, label, nearby, sentence }: Mention, day: Mention): Mention {
  const cues = [...close.filter((cue) => !overlap(cue, sentence)), ...day.sentence.cues];
  return { ...day, label, nearby, close: cues, wide: cues };
}

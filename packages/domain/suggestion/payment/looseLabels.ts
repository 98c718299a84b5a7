import { blocksWith, isWholly } from "../document/cues";
import type { Block, Document } from "../document/document";
import type { Amount } from "./findAmounts";

/** In line heights. On a curled page, the two ends of a row lie up to this far apart. */
const DRIFT = 1.5;

/** The cells with words such as "Total", "Balance due" and "incl. VAT" that are no other cell's label. */
export function unusedLabels(document: Document, amounts: Amount[]): Block[] {
  const used = new Set(amounts.map(({ label }) => label[0]));
  return blocksWith(document, "total", "amountDue", "minimum", "included").filter(
    ({ isProse, words }) => !isProse && !used.has(words[0]),
  );
}

/** Gives a sum that is alone in its row of a photo the loose label that is nearly level with it. */
export function withLooseLabels(document: Document, amounts: Amount[]): Amount[] {
  const isAlone = ({ sentence: { block } }: Amount) =>
    block.isBareValue && !block.before && !block.after && block.lines[0]?.box;
  if (!amounts.some(isAlone)) return amounts;
  const labels = unusedLabels(document, amounts).filter(
    (label) => !label.after && isWholly(label, "total", "amountDue", "amount"),
  );
  const byNeighbour = new Map(
    labels.flatMap((label) => [
      [label.words.at(-1)?.next, label] as const,
      [label.words[0]?.previous, label] as const,
    ]),
  );
  return amounts.map((amount) => {
    const { words, page, left, top } = amount.sentence.block;
    const label = isAlone(amount) && (byNeighbour.get(words[0]) ?? byNeighbour.get(words.at(-1)));
    if (!label || label.page !== page || label.right > left || Math.abs(label.top - top) > DRIFT)
      return amount;
    const cues = [...label.cues, ...amount.sentence.cues];
    return { ...amount, label: label.words, close: cues, wide: cues };
  });
}

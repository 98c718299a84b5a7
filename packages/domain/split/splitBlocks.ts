import type { z } from "zod";

import type { TextLine } from "../attachment/correctedLines";
import { textOfLines } from "../attachment/recognizedLine";
import { type Due, isSameDue } from "../due/due";
import { groupBy } from "../lib/groupBy";
import type { ReadingContext } from "../suggestion/dates/readingContext";
import { withoutMoney } from "../suggestion/payment/withoutMoney";
import { findSuggestion, suggestTask } from "../suggestion/suggestTask";
import { titleSchema } from "../task/taskSchema";
import { MAX_TITLE, shorten } from "../text/shorten";
import { type Pausable, pausableMap } from "../time/pausable";
import type { blockSchema } from "./blockSchema";
import { type FoundBlock, findBlocks } from "./findBlocks";
import { type LetterBlock, findLetterBlocks } from "./letterBlocks";

export type Block = z.infer<typeof blockSchema>;
export type BlockValues = Block["suggested"];

/** One task of a split. Search finds it by its `partText`, and by the `ocrText` that all parts share. */
export type SplitPart = BlockValues &
  Pick<Block, "isMain" | "listDue"> & { notes: string; ocrText: string; partText: string };

const textOfBlock = ({ lines }: { lines: TextLine[] }) => lines.map((line) => line.text).join(" ");

function withSuggestion(block: Omit<Block, "suggested">, context: ReadingContext): Block {
  const text = textOfBlock(block);
  const { title, due } = suggestTask({ text }, { ...context, day: block.listDue?.date });
  const isWhole = !title || (!due && text.length <= MAX_TITLE);
  const suggested = {
    title: isWhole ? text : title.text,
    due: due?.due ?? block.listDue ?? null,
    ...(due?.repeatRule && { repeatRule: due.repeatRule }),
  };
  return { ...block, suggested };
}

export const withPageNumbers = (linesByPage: TextLine[][]): TextLine[] =>
  linesByPage.flatMap((lines, page) => lines.map((line) => ({ ...line, page })));

const dateIn = (text: string, context: ReadingContext) => suggestTask({ text }, context).due;

const TABLE_ROWS = 3;

/** A list is split into its items. A letter, or a table of dates, is split by its dates. */
function* cutUp(
  lines: TextLine[],
  context: ReadingContext,
): Pausable<{ items: FoundBlock[]; letter?: LetterBlock[] }> {
  const items = yield* findBlocks(lines, (text) =>
    text.replace(dateIn(text, context)?.phrase ?? "", "").trim(),
  );
  const isList = items.filter((item) => item.isSelected).length >= items.length / 2;
  const isTable = items.filter((item) => item.isDateCell).length >= TABLE_ROWS;
  // A bill can be all short lines too.
  const isBill =
    isList && (yield* findSuggestion([{ text: textOfLines(lines) }], context)).document?.payment;
  const letter = isList && !isTable && !isBill ? [] : yield* findLetterBlocks(lines, context);
  return letter.some(({ task }) => task) ? { items, letter } : { items };
}

/** How many dated tasks Split offers for a letter. */
export function* countDates(lines: TextLine[], context: ReadingContext): Pausable<number> {
  const { letter = [] } = yield* cutUp(lines, context);
  return letter.filter(({ task }) => task).length;
}

const blockOfLetter = (
  { lines, task, isSelected = false, isMain }: LetterBlock,
  id: number,
): Block => ({
  id,
  lines,
  isSelected,
  isMain,
  isFolded: !task,
  listDue: task?.due,
  suggested: task ?? { title: shorten(textOfBlock({ lines })), due: null },
  edits: {},
});

/**
 * An item without a date gets the one that was chosen for the whole, or else its heading's.
 * `wholeDue` is no choice where it is merely the first date in the text.
 */
export function* findStartBlocks(
  lines: TextLine[],
  context: ReadingContext,
  wholeDue?: Due | null,
): Pausable<Block[]> {
  const { items, letter } = yield* cutUp(lines, context);
  if (letter) return yield* pausableMap(letter, blockOfLetter);
  const whole = wholeDue && (yield* findSuggestion([{ text: textOfLines(lines) }], context));
  const isChosen = whole && !isSameDue(wholeDue, whole.due?.due ?? null);
  let headingDue: Due | undefined;
  return yield* pausableMap(items, ({ isHeading, isSelected, lines }, id) => {
    if (isHeading) headingDue = dateIn(textOfBlock({ lines }), context)?.due ?? headingDue;
    const listDue = isChosen ? wholeDue : headingDue;
    return withSuggestion({ id, lines, isSelected, listDue, edits: {} }, context);
  });
}

/** Lays earlier work over a fresh start. A block whose text has been corrected since begins anew. */
export function resumeBlocks(fresh: Block[], earlier: Block[], context: ReadingContext): Block[] {
  const all = fresh.flatMap((block) => block.lines);
  const free = new Set(all);
  const positions = new Map(all.map((line, index) => [line, index]));
  const positionsByText = groupBy(all.keys(), (index) => all[index]?.text);
  const blocks: Block[] = [];

  for (const block of earlier) {
    const standsAt = (start: number) =>
      block.lines.every(({ text }, index) => {
        const line = all[start + index];
        return line?.text === text && free.has(line);
      });
    const at = block.lines[0] ? positionsByText.get(block.lines[0].text)?.find(standsAt) : 0;
    if (at === undefined) continue;
    const lines = all.slice(at, at + block.lines.length);
    for (const line of lines) free.delete(line);
    blocks.push({ ...block, lines });
  }
  for (const block of fresh) {
    const lines = block.lines.filter((line) => free.has(line));
    if (lines.length === block.lines.length) blocks.push(block);
    else if (lines.length > 0) blocks.push(withSuggestion({ ...block, lines }, context));
  }

  const positionOf = ({ lines }: Block) => (lines[0] && positions.get(lines[0])) ?? all.length;
  return blocks
    .sort((a, b) => positionOf(a) - positionOf(b))
    .map((block, id) => ({ ...block, id }));
}

export const valuesOf = ({ suggested, edits }: Block): BlockValues => ({ ...suggested, ...edits });

export const titleErrorOf = (block: Block) => titleSchema.safeParse(valuesOf(block).title).error;

const unusedId = (blocks: Block[]) => Math.max(-1, ...blocks.map((block) => block.id)) + 1;

/** For something on the photo that has no words. */
export const addBlock = (blocks: Block[]): Block[] => [
  ...blocks,
  {
    id: unusedId(blocks),
    lines: [],
    isSelected: true,
    suggested: { title: "", due: blocks.at(-1)?.listDue ?? null },
    listDue: blocks.at(-1)?.listDue,
    edits: {},
  },
];

/** What was typed or picked for either block is kept. */
export function joinWithAbove(blocks: Block[], id: number, context: ReadingContext): Block[] {
  const index = blocks.findIndex((block) => block.id === id);
  const [above, below] = [blocks[index - 1], blocks[index]];
  if (!above || !below) return blocks;
  const edits = { ...below.edits, ...above.edits };
  if (edits.title !== undefined)
    edits.title = `${valuesOf(above).title} ${valuesOf(below).title}`.trim();
  const lines = [...above.lines, ...below.lines];
  const joined = withSuggestion(
    { ...above, lines, isSelected: true, isMain: above.isMain || below.isMain, edits },
    context,
  );
  return blocks.filter((block) => block !== below).map((each) => (each === above ? joined : each));
}

/** Makes a block of each line. The first keeps the edits. */
export const separateLines = (blocks: Block[], id: number, context: ReadingContext): Block[] =>
  blocks.flatMap((block) =>
    block.id === id && block.lines.length > 1
      ? block.lines.map((line, index) => {
          const fresh = index > 0 && { id: unusedId(blocks) + index, edits: {} };
          return withSuggestion({ ...block, ...fresh, lines: [line] }, context);
        })
      : block,
  );

export function partsOf(blocks: Block[]): SplitPart[] {
  // A heading belongs to every task, but a search for one item should not find the others.
  const ocrText = textOfLines(blocks.flatMap((block) => (block.isSelected ? [] : block.lines)));
  return blocks
    .filter((block) => block.isSelected)
    .map((block) => ({
      ...valuesOf(block),
      isMain: block.isMain,
      listDue: block.listDue,
      notes: textOfBlock(block).length > MAX_TITLE ? withoutMoney(textOfBlock(block)) : "",
      ocrText,
      partText: textOfLines(block.lines),
    }));
}

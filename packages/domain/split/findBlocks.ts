import type { TextLine } from "../attachment/correctedLines";
import { isProse, mayWrap } from "../attachment/layout/prose";
import { groupNeighbours } from "../lib/groupNeighbours";
import { hasLetterOrDigit, startsInLowerCase } from "../text/letters";
import { withoutListMarks } from "../text/listMarks";
import { type Pausable, pausableMap } from "../time/pausable";

/** Lines that belong together, without their bullets. */
export type FoundBlock = {
  lines: TextLine[];
  isSelected: boolean;
  isHeading: boolean;
  /** Nothing but a date, with other text in its row. */
  isDateCell: boolean;
};

const LIST_NAME =
  /(?:list[ae]?|lijst(?:je)?|\b(?:to.?dos?|jobs|chores|errands|tasks|aufgaben|faire|tareas|da fare|taken))$|^(?:shopping|groceries|einkauf(?:en)?|courses|compras?|spesa|boodschappen)$/i;
// A bare address, a field with a date or a time, and a time stamp: two make a card or a chat.
const NOT_A_LIST = /^\S*(?:@|www\.)\S*$|^\S+: \d+(?:[/:]|\.\d+\.)\d|^\d+:\d\d$/;
const RECEIPT_TOTAL = /^(?:totale?|totaal|summe|gesamt\S*)\b.*\d[.,]\d\d/i;
const PRICE_OR_PHONE = /^[£$€]? ?\d+(?:[.,]\d{3})?[.,]\d\d ?€?$|^[+(]?\d(?:[ ()-]*\d){8,}$/;
const ITEM_WORDS_MAX = 8;

type Line = TextLine & { hasBullet: boolean; isTicked: boolean };

const widthOf = ({ box }: Line) => box?.width ?? 0;
const wordCount = (line: Line) => line.text.split(/\s+/).length;

function standsUnder({ box, page }: Line, { box: above, page: pageAbove }: Line): boolean {
  if (!box || !above || page !== pageAbove) return false;
  const overlaps = box.x < above.x + above.width && above.x < box.x + box.width;
  return overlaps && box.y > above.y && box.y - (above.y + above.height) < above.height;
}

const areLevel = (line?: Line, other?: Line) =>
  Boolean(line?.box && other?.box && Math.abs(line.box.y - other.box.y) < line.box.height / 2);

/** The lines that carry on a sentence. In a narrow column they are as short as a list's items. */
const findContinuations = (lines: Line[]) =>
  groupNeighbours(
    lines,
    (above, line) => !line.hasBullet && standsUnder(line, above) && mayWrap(above.text, line.text),
  )
    .filter(isProse)
    .flatMap((paragraph) => paragraph.slice(1));

/** A line runs on when the one above is full and unfinished, or when it hangs under a bullet. */
function runsOn(line: Line, block: Line[], widest: number): boolean {
  const [first, above] = [block[0], block.at(-1)];
  if (!first || !above || line.hasBullet || !standsUnder(line, above)) return false;
  if (first.hasBullet && startsInLowerCase(line.text) && !startsInLowerCase(first.text))
    return true;
  const isFull = widthOf(above) > widest * 0.8 && wordCount(above) > ITEM_WORDS_MAX;
  return isFull && !/[.!?:]$/.test(above.text);
}

/** Groups a photo's lines into paragraphs and list items, and selects the items that are still open. */
export function* findBlocks(
  recognized: TextLine[],
  withoutDate: (text: string) => string,
): Pausable<FoundBlock[]> {
  const lines = withoutListMarks(recognized).filter((line) => hasLetterOrDigit(line.text));
  const widest = Math.max(...lines.map(widthOf));
  const continuations = new Set<Line>();
  for (const onPage of groupNeighbours(lines, (above, line) => above.page === line.page)) {
    yield;
    for (const line of findContinuations(onPage)) continuations.add(line);
  }
  yield;
  const long = lines.filter((line) => !line.hasBullet && wordCount(line) > ITEM_WORDS_MAX);
  const hasSentences =
    continuations.size > 0 || lines.some(({ text }) => /[a-z][.,]$|: /.test(text));
  const blocks: [Line, ...Line[]][] = [];
  for (const line of lines) {
    yield;
    const last = blocks.at(-1);
    const goesOn = continuations.has(line) || PRICE_OR_PHONE.test(line.text);
    // Among bare items, the longest looks like a full line of a paragraph.
    const isNewItem = !hasSentences && !last?.[0].hasBullet && /^[A-ZÀ-Þ]/.test(line.text);
    if (last && (goesOn || (!isNewItem && runsOn(line, last, widest)))) last.push(line);
    else blocks.push([line]);
  }

  // Recognition drops some bullets, so on a page that is nothing but a list they don't decide.
  const isListPage =
    lines.length > 1 &&
    continuations.size <= lines.length / 3 &&
    (long.length === 0 || (long.length <= lines.length / 3 && !hasSentences)) &&
    !blocks.some((block) => RECEIPT_TOTAL.test(block.map(({ text }) => text).join(" "))) &&
    lines.filter((line) => !line.hasBullet && NOT_A_LIST.test(line.text)).length < 2;
  const firstBulleted = blocks.findIndex(([line]) => line.hasBullet);
  const isList = isListPage || firstBulleted >= 0;
  function headsList({ text, hasBullet }: Line, index: number): boolean {
    if (hasBullet || !isList) return false;
    if (text.endsWith(":") || (index === 0 && firstBulleted === 1)) return true;
    const name = isListPage ? withoutDate(text) : text;
    return name === "" || (index === 0 && LIST_NAME.test(name));
  }

  return yield* pausableMap(blocks, (block, index) => {
    const [first] = block;
    const isHeading = headsList(first, index);
    const isCell = [blocks[index - 1], blocks[index + 1]].some((other) =>
      areLevel(first, other?.[0]),
    );
    return {
      isDateCell: isHeading && isCell,
      lines: block.map(({ text, box, page }) => ({ text, box, page })),
      isSelected: !first.isTicked && (first.hasBullet || (isListPage && !isHeading)),
      isHeading,
    };
  });
}

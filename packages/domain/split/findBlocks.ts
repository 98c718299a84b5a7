import type { RecognizedLine } from "../attachment/recognizedLine";

/** Lines that belong together, without their list marks. */
export type FoundBlock = { lines: RecognizedLine[]; isMarked: boolean };

// Recognition often loses the space after a dash. A dash before a digit is a minus.
const BULLET = /^(?:[-–—*+](?!\d)|[•·▪■●○◦‣→>☐□])?\s*(?:\[ ?\])?\s*/;
const TICKED = /^(?:[☑☒✓✔✅]|\[[xX]\])\ufe0f?\s*/;
const NUMBER = /^(\d{1,3})[.)](?!\d)\s*/;
const LIST_NAME =
  /(?:list[ae]?|lijst(?:je)?|\b(?:to.?dos?|jobs|chores|errands|tasks|aufgaben|faire|tareas|da fare|taken))$|^(?:shopping|groceries|einkauf(?:en)?|courses|compras?|spesa|boodschappen)$/i;
// Prices, long numbers, addresses, form fields and time stamps: two make a receipt, a card or a chat.
const NOT_A_LIST = /\d[.,]\d\d\b(?!\.)|\d{3}[ -]?\d\d|@|www\.|: \d|^\d+:\d\d$/;
const ITEM_WORDS_MAX = 8;

type Line = RecognizedLine & { hasMark: boolean; isTicked: boolean };

function withoutMarks(lines: RecognizedLine[]): Line[] {
  // "3. März" starts with a number too, so numbers are marks only where they count up from 1.
  const numbers = lines.flatMap((line) => NUMBER.exec(line.text.trim())?.[1] ?? []).map(Number);
  const isNumbered = numbers[0] === 1 && numbers[1] === 2;
  return lines
    .map((line) => {
      const whole = line.text.trim();
      const rest = (isNumbered ? whole.replace(NUMBER, "") : whole).replace(BULLET, "");
      const text = rest.replace(TICKED, "");
      return { box: line.box, text, hasMark: text !== whole, isTicked: text !== rest };
    })
    .filter((line) => /[\p{L}\p{N}]/u.test(line.text));
}

const wordCount = (line: Line) => line.text.split(/\s+/).length;

function standsUnder({ box }: Line, { box: above }: Line): boolean {
  const overlaps = box.x < above.x + above.width && above.x < box.x + box.width;
  return overlaps && box.y > above.y && box.y - (above.y + above.height) < above.height;
}

/** A line runs on when the one above is full and unfinished, or when it hangs under a list mark. */
function runsOn(line: Line, block: Line[], widest: number): boolean {
  const [first, above] = [block[0], block.at(-1)];
  if (!first || !above || line.hasMark || !standsUnder(line, above)) return false;
  if (first.hasMark && /^\p{Ll}/u.test(line.text) && !/^\p{Ll}/u.test(first.text)) return true;
  const isFull = above.box.width > widest * 0.8 && wordCount(above) > ITEM_WORDS_MAX;
  return isFull && !/[.!?:]$/.test(above.text);
}

/** Groups a photo's lines into paragraphs and list items, and marks the items that are still open. */
export function findBlocks(recognized: RecognizedLine[]): FoundBlock[] {
  const lines = withoutMarks(recognized);
  const widest = Math.max(...lines.map((line) => line.box.width));
  const blocks: [Line, ...Line[]][] = [];
  for (const line of lines) {
    const last = blocks.at(-1);
    if (last && runsOn(line, last, widest)) last.push(line);
    else blocks.push([line]);
  }

  // Recognition drops some marks, so on a page that is nothing but a list they don't decide.
  const isListPage =
    lines.length > 1 &&
    lines.every((line) => line.hasMark || wordCount(line) <= ITEM_WORDS_MAX) &&
    lines.filter((line) => !line.hasMark && NOT_A_LIST.test(line.text)).length < 2;
  const firstMarked = blocks.findIndex(([line]) => line.hasMark);
  const isHeading = ({ text }: Line, index: number) =>
    text.endsWith(":") || (index === 0 && (firstMarked === 1 || LIST_NAME.test(text)));

  return blocks.map((block, index) => ({
    lines: block.map(({ text, box }) => ({ text, box })),
    isMarked:
      !block[0].isTicked && (block[0].hasMark || (isListPage && !isHeading(block[0], index))),
  }));
}

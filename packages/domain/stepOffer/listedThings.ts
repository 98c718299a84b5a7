import type { Box } from "../attachment/recognizedLine";
import type { PageText } from "../suggestion/document/document";
import type { DocumentFacts } from "../suggestion/readDocument";

type Block = DocumentFacts["blocks"][number];

const LEADS_LIST =
  /\bbring|will need|we need|send us|provide|mit(?:zu)?bring|unterlagen|benötig|munir|muni\b|apport|fournir|pièces|traer|traig|aport|document|portare|\bporti\b|meenemen|\bmee\b|nodig/i;
// A recogniser reads a printed bullet as one of many small signs, or drops it.
const BULLET = /^(?:[^\p{L}\d\s(£$€"“'‘¿¡]|[eo] (?=\p{Lu})|\d\d?[.)] )\s*/u;
// Items that are set close together are read as one paragraph.
const NEXT_BULLET = /(?<=[.;]) (?=[«»*+-] )| (?=• |[«+] \p{Lu}[^»]*$)/u;
// In fractions of the photo's width.
const INDENT = { min: 0.01, max: 0.06 };
const WRAPPED_WIDTH_MIN = 0.25;

/** A line that ends far short of the longest has ended its item. */
function itemsOf({ text, page, boxes }: Block, pages: PageText[], widest: number): string[] {
  const lineAt = ({ x, y }: Box) =>
    pages[page]?.lines?.find(({ box }) => box.x === x && box.y === y);
  const starts = boxes.flatMap((box, index) => {
    const above = boxes[index - 1];
    const line = above && above.width < Math.max(WRAPPED_WIDTH_MIN, 0.75 * widest) && lineAt(box);
    return line && text.includes(line.text) ? text.lastIndexOf(line.text) : [];
  });
  return [0, ...starts].flatMap((start, index) =>
    text.slice(start, starts[index]).split(NEXT_BULLET),
  );
}

/** The items of the first list under words such as "Please bring:". */
export function listedThings(blocks: Block[], pages: PageText[]): string[] {
  for (const [index, { text, boxes }] of blocks.entries()) {
    const [leadBox] = boxes;
    const isLead = text.endsWith(":") || text.split(" ").length <= 6;
    if (!isLead || !LEADS_LIST.test(text.slice(-90))) continue;

    const following = blocks.slice(index + 1);
    const end = following.findIndex((block) => {
      const indent = leadBox && block.boxes[0] ? block.boxes[0].x - leadBox.x : 0;
      return !BULLET.test(block.text) && !(indent > INDENT.min && indent < INDENT.max);
    });
    const list = following.slice(0, end < 0 ? undefined : end);
    const widest = Math.max(...list.flatMap((block) => block.boxes.map(({ width }) => width)));
    const items = list.flatMap((block) => itemsOf(block, pages, widest));
    if (items.length > 1) return items.map((item) => item.replace(BULLET, ""));
  }
  return [];
}

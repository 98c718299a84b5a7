import { type Box, textOfLines } from "../attachment/recognizedLine";
import type { PageText } from "../suggestion/document/document";
import { tidyText } from "../suggestion/text/tidyText";
import { startsInLowerCase } from "../text/letters";
import { unicode } from "../text/unicodePattern";

type Line = { text: string; box?: Box };

const LEADS_LIST =
  /\bbring|will need|we need|send us|provide|mit(?:zu)?bring|unterlagen|benötig|munir|muni\b|apport|fournir|pièces|traer|traig|aport|document|portare|\bporti\b|meenemen|\bmee\b|nodig/i;
// A recogniser reads a printed bullet as one of many small signs, or drops it. So do most PDFs.
const BULLET = unicode`^(?:[^\p{L}\d\s(£$€"“'‘¿¡]|[eo] (?=\p{Lu})|\d\d?[.)] )\s*`;
// In fractions of the page's width.
const INDENT = { min: 0.01, max: 0.06 };
const LINES_MAX = 30;

const rightOf = ({ box }: Line) => (box ? box.x + box.width : 0);
const indentOf = ({ box }: Line, lead: Line) => (box && lead.box ? box.x - lead.box.x : 0);
const pitchOf = ({ box }: Line, above?: Line) => (box && above?.box ? box.y - above.box.y : 0);

function linesOf({ text, lines = [] }: PageText): Line[] {
  if (text === textOfLines(lines))
    return lines.map((line) => ({ text: line.text, box: line.flatBox ?? line.box }));
  return tidyText(text)
    .split("\n")
    .map((each) => ({ text: each }));
}

/** An item has a bullet or is indented. It runs on after a line that is full and unfinished. */
function itemsUnder(lead: Line, column: Line[]): string[] {
  const pitches = column
    .map((line, at) => pitchOf(line, column[at - 1]))
    .filter((pitch) => pitch > 0);
  const prosePitch = pitches.sort((a, b) => a - b)[pitches.length >> 2] ?? 0;
  const items: string[] = [];

  for (const [at, line] of column.entries()) {
    const above = column[at - 1];
    const edge = Math.max(...column.slice(0, at + 5).map(rightOf));
    const isFull = above?.box
      ? edge - rightOf(above) < 0.2 * above.box.width && above.text.length > 30
      : startsInLowerCase(line.text);
    const isSetClose = pitchOf(line, above) <= 1.15 * prosePitch || BULLET.test(above?.text ?? "");
    const hasBullet = BULLET.test(line.text);
    const isIndented = indentOf(line, lead) > INDENT.min;
    const isAmongBullets = [above, column[at + 1]].every((each) => each && BULLET.test(each.text));
    const mayRunOn = !hasBullet && (isIndented || unicode`^\p{Ll}|\.$`.test(line.text));

    if (above && mayRunOn && isFull && isSetClose && !/[.;]$/.test(above.text))
      items.push(`${items.pop()} ${line.text}`.replace(unicode`(\p{Ll})- (?=\p{Ll}{4})`, "$1"));
    else if (hasBullet || isIndented || isAmongBullets) items.push(line.text.replace(BULLET, ""));
    else break;
  }
  return items;
}

/** The items of a page's first list under words such as "Please bring:". */
export function listedThings(page: PageText): string[] {
  const lines = linesOf(page);
  for (const [at, lead] of lines.entries()) {
    const isHeading = lead.text.split(" ").length <= 6 && !/[.,]$/.test(lead.text);
    const words = lead.text.endsWith(":")
      ? `${lines[at - 1]?.text} ${lead.text}`.slice(-90)
      : isHeading && lead.text;
    if (!words || !LEADS_LIST.test(words)) continue;
    const column = lines
      .slice(at + 1, at + LINES_MAX)
      .filter((line) => Math.abs(indentOf(line, lead)) < INDENT.max);
    const items = itemsUnder(lead, column);
    if (items.length > 1) return items;
  }
  return [];
}

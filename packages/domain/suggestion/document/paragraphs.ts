import { isAllCapitals } from "../../text/letters";
import { unicode } from "../../text/unicodePattern";
import type { Tag } from "../languages/language";
import { foldWord, meansInAnyLanguage } from "../languages/lexicon";
import type { Neighbours, PrintedLine } from "./document";
import { linkNeighbours } from "./neighbours";

interface Line extends PrintedLine, Neighbours<Line> {
  startsMidSentence: boolean;
  paragraph: Line[];
}

// From one line to the next in a paragraph, in line heights.
const DEFAULT_PITCH = 1.35;
const PITCH_TOLERANCE = 1.22;
const SIZE_TOLERANCE = 1.25;
const LARGE_PRINT = 1.2;
// In letters.
const INDENT = 4;
const FULL_LINE = 55;
const LONGEST_CELL = 35;

const NO_LINES: Line[] = [];

/** No sentence ends on one of these. */
const LOOSE_ENDS: Tag[] = ["joiner", "by", "on", "at", "from", "within"];
export const ENDS_IN_SUM = /\d[.,]\d\d(?: ?€)?$/;
const ENDS_IN_IBAN = /\b[A-Z]{2}\d\d(?: [A-Z\d]{4})*$/;

/** In lower case, and neither a web address nor the label of a phone number. */
const MID_SENTENCE = unicode`^\(?\p{Ll}(?!\S*[@./]\p{sc=Latin}{2}|\S* [\d ()+/-]{9,}$)`;
// Without a JIT, a pattern for the end of a line is tried at each of its letters.
const endsInSum = ({ text }: Line) => ENDS_IN_SUM.test(text.slice(-6));
const isField = ({ text }: Line) =>
  text.includes(": ") && unicode`^\p{Lu}[^:.]{1,30}: \S`.test(text);
const hasValueBeside = ({ after }: Line) =>
  after !== undefined &&
  /\d/.test(after.text) &&
  !/\p{sc=Latin}{3}.*\s\p{sc=Latin}{3}/u.test(after.text);

function isSalutation({ text }: Line): boolean {
  const words = text.split(/[ ,]/, 2).map(foldWord);
  return [words[0] ?? "", words.join(" ")].some((each) => meansInAnyLanguage(each, ["salutation"]));
}

const pitchOf = (line: Line, next: Line) =>
  (next.top + next.bottom - line.top - line.bottom) / 2 / Math.max(line.size, next.size);

/** The lines that go on in lower case show how closely this page's paragraphs are set. */
function usualPitch(lines: Line[]): number {
  const pitches: number[] = [];
  lines.forEach((line) => {
    const pitch = line.below?.startsMidSentence ? pitchOf(line, line.below) : Infinity;
    if (pitch < 2 * DEFAULT_PITCH) pitches.push(pitch);
  });
  pitches.sort((a, b) => a - b);
  return (pitches.length > 2 && pitches[pitches.length >> 1]) || DEFAULT_PITCH;
}

function isSetUnder(line: Line, next: Line, pitch: number): boolean {
  const left = next.left - line.left;
  const right = next.right - line.right;
  const indent = INDENT * line.size;
  return (
    pitchOf(line, next) < pitch * PITCH_TOLERANCE &&
    Math.max(line.size / next.size, next.size / line.size) < SIZE_TOLERANCE &&
    (Math.abs(left) < indent ||
      Math.abs(left + right) / 2 < indent ||
      (Math.abs(right) < indent && /\p{sc=Latin}{3}/u.test(next.text)))
  );
}

/** Each has a label of its own before it or a sum beside it, so lower case doesn't join them. */
function areRowsOfTable(line: Line, next: Line): boolean {
  const isCell = (cell: Line | undefined): cell is Line =>
    cell !== undefined && cell.text.length < LONGEST_CELL;
  if (!isCell(line)) return false;
  return (["before", "after"] as const).some((side) => {
    const [upper, lower] = [line[side], next[side]];
    if (!isCell(upper) || !isCell(lower) || upper === lower) return false;
    return (
      endsInSum(upper) ||
      endsInSum(lower) ||
      (side === "before" && unicode`^\p{Lu}\D*$`.test(lower.text))
    );
  });
}

/** Whether a line was broken by the margin, and not because it was finished. */
function runsOn(line: Line, next: Line): boolean {
  const { text } = line;
  if (/^[-–•·▪■●○*»>] |^\d\d?\) /.test(next.text) || (isField(next) && /[.:]$|: /.test(text)))
    return false;
  if (
    (hasValueBeside(line) || (line.after && /^\d\S*$/.test(next.text))) &&
    hasValueBeside(next) &&
    text.length < FULL_LINE
  )
    return false;
  if (endsInSum(line) && endsInSum(next)) return false;
  if (text.length > FULL_LINE && /^\d{2,4}\b/.test(next.text) && ENDS_IN_IBAN.test(text))
    return true;
  if (next.startsMidSentence)
    return (!text.endsWith(":") || text.length > FULL_LINE / 2) && !areRowsOfTable(line, next);

  const firstWords = text.split(" ", 4);
  const lastWord = text.slice(text.lastIndexOf(" ") + 1);
  if (firstWords.length > 2 && meansInAnyLanguage(foldWord(lastWord), LOOSE_ENDS)) return true;
  if (Math.min(line.size, next.size) > LARGE_PRINT && text.length < 1.5 * FULL_LINE)
    return (
      Math.abs(line.size - next.size) < 0.12 * line.size &&
      isAllCapitals(line.text) === isAllCapitals(next.text) &&
      !/\d\d/.test(text + next.text)
    );
  if (firstWords.length < 4) return false;
  if (
    /(?:\p{sc=Latin}[,-]| \d\d?\.?)$/u.test(text.slice(-4)) &&
    unicode` \p{Ll}+ .*\p{Ll}`.test(text) &&
    !isField(line)
  )
    return !isSalutation(next);

  const isLong =
    text.length > FULL_LINE ||
    (line.box && text.length > FULL_LINE / 2 && unicode`\p{Ll}\.(?: |$)`.test(next.text));
  if (line.paragraph.length > 1 ? !line.box && !isLong : !isLong || endsInSum(line)) return false;
  const margin = Math.max(next.right, ...line.paragraph.slice(-3).map(({ right }) => right));
  const isFull = line.right + (`${next.text} `.indexOf(" ") + INDENT) * line.size > margin;
  return isFull && !isSalutation(next);
}

/** Joins the lines of each paragraph, wherever they stand in the reading order. */
export function findParagraphs(printed: PrintedLine[]): PrintedLine[][] {
  const lines: Line[] = printed.map((line) => ({
    text: line.text,
    size: line.size,
    box: line.box,
    left: line.left,
    right: line.right,
    top: line.top,
    bottom: line.bottom,
    // Objects that have all their keys from the start are quicker to read.
    above: undefined,
    below: undefined,
    before: undefined,
    after: undefined,
    startsMidSentence: MID_SENTENCE.test(line.text),
    paragraph: NO_LINES,
  }));
  const fromTop = linkNeighbours(lines);
  const pitch = usualPitch(lines);
  for (const line of fromTop) {
    const { above } = line;
    const goesOn = above?.below === line && isSetUnder(above, line, pitch) && runsOn(above, line);
    line.paragraph = goesOn ? above.paragraph : [];
    line.paragraph.push(line);
  }
  return [...new Set(lines.map((line) => line.paragraph))];
}

import { type Line, type Page, hasSubjectLabel, hasTag } from "../text/page";
import type { Locate } from "../text/photoBoxes";
import { isLowerCase } from "../text/word";
import {
  endsInDate,
  hasPostcode,
  hasPrice,
  hasReferenceNumber,
  isAddress,
  isDetail,
  isMeaningful,
} from "./lineKinds";

const HEAD_LINES = 30;
const MAX_WORDS = 12;
const LARGE_PRINT = 1.15;
const MIN_SCORE = 2;

/** A tilted line's box is taller than its letters, so their width tells the size better. */
export function printSizeOf(line: Line, locate: Locate): number {
  const [box] = locate(line);
  return box ? Math.max(box.width, box.height) / line.text.length : 0;
}

/** The line that says what a letter is about: labelled so, or else the most like a heading. */
export function findSubject({ lines, salutation }: Page, locate: Locate): Line | undefined {
  const head = lines.slice(0, HEAD_LINES);
  const labelled = head.find(hasSubjectLabel);
  if (labelled)
    return labelled.first === labelled.last ? head[head.indexOf(labelled) + 1] : labelled;

  const sizes = head.map((line) => printSizeOf(line, locate));
  const usualSize = [...sizes].sort((a, b) => a - b)[sizes.length >> 1] ?? 0;
  const pricesAt = head.findIndex(hasPrice);
  const greetsAt = salutation ? lines.indexOf(salutation) : Number.NaN;

  function scoreOf(line: Line, index: number): number {
    if (index === greetsAt || index > greetsAt + 1 || !isMeaningful(line)) return 0;
    const below = lines[index + 1];
    const namesSubject = hasTag(line, "subject");
    const isProse =
      /[.,]$/.test(line.text) || line.words.length > MAX_WORDS || isLowerCase(line.first);
    const names = line.words.filter(({ text, is }) => /^\D{3}/.test(text) && !is.reference);
    const isReference = hasReferenceNumber(line) && (names.length <= 1 || !namesSubject);
    const above = lines[index - 1];
    const isTown = above && isAddress(above) && !hasPostcode(above) && line.words.length <= 2;
    const isRecipient = line.words.length <= 3 && line.last.text === salutation?.last.text;
    const runsOn = line.last.next.sentence === line.last.sentence;
    const signs: [unknown, number][] = [
      [namesSubject, line.first.is.subject ? 5 : 4],
      [index === greetsAt - 1, isReference ? 1 : 3],
      [index < greetsAt - 1 && lines.slice(index + 1, greetsAt).every(isDetail), 2],
      [
        index === greetsAt + 1,
        runsOn || (/[.:?!]( |$)/.test(line.text) && line.words.length > 6) ? -4 : 2.8,
      ],
      [usualSize > 0 && (sizes[index] ?? 0) > usualSize * LARGE_PRINT, salutation ? 2 : 1],
      [line.text === line.text.toUpperCase(), 0.5],
      [index === 0, greetsAt === 1 ? -1 : -2],
      [isProse, -4],
      [isAddress(line), namesSubject ? -2 : -6],
      [below && isAddress(below) && !isAddress(line), namesSubject ? -1 : -2],
      [line.first.is.honorific || line.first.is.addressee, namesSubject ? -2 : -6],
      [hasTag(line, "organisation"), -1],
      [!namesSubject && (isTown || isRecipient), -3],
      [hasReferenceNumber(line), isReference ? -3.5 : -1.5],
      [
        endsInDate(line),
        namesSubject && !hasTag(line, "issued") && !hasTag(line, "dateLabel") ? -1.5 : -6,
      ],
      [hasPrice(line), -3],
      [!salutation && pricesAt >= 0 && index > pricesAt, line.words.length < 3 ? -6 : -2],
    ];
    return signs.reduce((sum, [applies, points]) => sum + (applies ? points : 0), 0);
  }

  const scores = head.map(scoreOf);
  const best = Math.max(MIN_SCORE, ...scores);
  return head[scores.indexOf(best)];
}

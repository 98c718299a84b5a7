import { startsInLowerCase } from "../../text/letters";
import { unicode } from "../../text/unicodePattern";

const FULL_LINE = { words: 3, letters: 18, shareOfNext: 0.7 };
// A list or a table can have the odd line that starts in lower case.
const MID_SENTENCE_SHARE = 1 / 3;

/** Long and unfinished enough to have been broken by a margin. The dot of "am 3." ends nothing. */
export const mayWrap = (text: string, next: string): boolean =>
  text.length >= Math.max(FULL_LINE.letters, next.length * FULL_LINE.shareOfNext) &&
  text.split(" ").length >= FULL_LINE.words &&
  (!/[.!?:]$/.test(text) || / \d\d?\.$/.test(text));

/** Whether lines that stand under each other are running text, and not a list or a table's cells. */
export function isProse(lines: { text: string }[]): boolean {
  const following = lines.slice(1);
  const midSentence = following.filter(
    ({ text }, above) =>
      startsInLowerCase(text) || unicode`[,-]$| \p{Ll}{1,3}$`.test(lines[above]?.text ?? ""),
  );
  return (
    following.some(({ text }) => unicode`\p{L}{2}[.!?] |[.!?:]$`.test(text)) &&
    midSentence.length >= following.length * MID_SENTENCE_SHARE
  );
}

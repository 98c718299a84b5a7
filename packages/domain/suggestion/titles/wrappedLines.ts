import { isAllCapitals } from "../../text/letters";
import { unicode } from "../../text/unicodePattern";
import { type Line, type Page, hasTag } from "../text/page";
import { type Word, isLowerCase } from "../text/word";

const MAX_LINES = 4;
/** A line this long that ends in mid-sentence was wrapped by the margin. */
const FULL_LINE = 50;

const isVerb = ({ is }: Word) => Boolean(is.verb);

/** Whether a line's sentence goes on in the next, which could also be a remark or an item. */
function wraps(line: Line, below: Line, further: Line | undefined, dateWords: Set<Word>): boolean {
  if (line.last.ends.joiner || unicode`[&+]$|\p{L}-$`.test(line.text)) return true;
  const rest = below.words.filter((word) => !dateWords.has(word));
  const [next] = rest;
  if (!next || hasTag(below, "past") || hasTag(below, "issued") || next.is.boilerplate)
    return false;
  const endsInDate = dateWords.has(below.last);
  if (isAllCapitals(line.text) && isAllCapitals(below.text))
    return endsInDate && rest.length === 1 && !further && !next.is.dateLabel && !next.is.deadline;
  // German and Dutch end on the verb, so a line without one is waiting for it.
  const [hasVerb, bringsVerb] = [hasTag(line, "verb"), isVerb(rest.at(-1) ?? next)];
  if (!isLowerCase(next))
    return (
      !hasVerb &&
      bringsVerb &&
      rest.length === 2 &&
      hasTag(line, "joiner") &&
      !dateWords.has(line.last)
    );
  if (dateWords.has(line.last)) return dateWords.has(below.first) && rest.length === 1;
  if (
    (next.is.joiner && !next.is.article && !next.is.on && next === below.first && endsInDate) ||
    line.text.length >= FULL_LINE
  )
    return true;

  const isItem = (each: Line) =>
    isLowerCase(each.first) &&
    !each.first.is.joiner &&
    !each.words.some((word) => dateWords.has(word));
  if (
    (isItem(line) && line.first.sentence !== line.first.previous.sentence) ||
    (further && isItem(further))
  )
    return false;

  if (line.words.length === 1) return hasVerb || bringsVerb || rest.length === 1;
  if (isVerb(next) || bringsVerb) return !hasVerb && bringsVerb;
  if (next.is.deadline || next.is.dateLabel) return false;
  return rest.length === 1 || (endsInDate && rest.length <= 3 && hasTag(below, "by"));
}

/** The line on which the sentence that starts on this one ends. In a chat, that is the message's last. */
export function lastLineOf(line: Line, { lines, kind }: Page, dateWords: Set<Word>): Line {
  const index = lines.indexOf(line);
  let last = line;
  for (const [step, below] of lines.slice(index + 1, index + MAX_LINES).entries()) {
    const isClosed = /[.!?:]$/.test(last.text) || !/^.*\n[£$€]?$/.test(below.first.gap);
    const isSameMessage = kind === "chat" && !below.first.is.boilerplate && last.words.length > 2;
    if (isClosed || !(isSameMessage || wraps(last, below, lines[index + step + 2], dateWords)))
      break;
    last = below;
  }
  return last;
}

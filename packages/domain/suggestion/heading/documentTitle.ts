import { withCapital } from "../../text/letters";
import { MAX_TITLE, shorten } from "../../text/shorten";
import { type Document, type Source, sourceOf } from "../document/document";
import { foldWord } from "../languages/lexicon";
import type { Word } from "../text/word";
import { type Excerpt, type Findings, findSubject } from "./subject";
import { textOf, withoutLooseEnd } from "./wording";

export type Title = Source & { text: string };

/** With less room, what is added would be cut to nonsense. */
const SHORTEST_ADDITION = 25;

const sourceOfExcerpt = ({ block, words }: Excerpt) =>
  sourceOf(block, { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 });

/** As many words as fit. The cut comes before a pause or a small word, so that the rest reads whole. */
function fitted(words: Word[], room: number, document: Document): string {
  const text = textOf(words.slice(0, room), document, "sentence");
  if (text.length <= room || words.length <= 1) return text;
  const pause = words.findLastIndex(({ gap, is }) => /[,:(–—]/.test(gap) || is.joiner);
  return fitted(
    withoutLooseEnd(words.slice(0, pause > words.length / 2 ? pause : -1)),
    room,
    document,
  );
}

/** "Sender: subject", and then the subject alone. */
export function documentTitles(
  document: Document,
  sender: Excerpt | undefined,
  findings: Findings,
): Title[] {
  const name = sender && {
    text: shorten(textOf(sender.words, document, "name")),
    ...sourceOfExcerpt(sender),
  };
  const [subject, addition] = findSubject(document, findings);
  if (!subject?.words.length) return name ? [name] : [];

  const lineIn = (room: number) => {
    const main = withCapital(fitted(subject.words, room, document));
    const whole = addition?.words.length
      ? `${main} – ${fitted(addition.words, Math.max(SHORTEST_ADDITION, room - main.length - 3), document)}`
      : main;
    return whole.length <= room ? whole : main;
  };
  const alone = { text: shorten(lineIn(MAX_TITLE)), ...sourceOfExcerpt(subject) };
  if (
    !name ||
    name.text.length > 0.7 * MAX_TITLE ||
    foldWord(alone.text).includes(foldWord(name.text))
  )
    return [alone];
  const opening = `${name.text}: `;
  const boxes = name.page === alone.page ? [...name.boxes, ...alone.boxes] : alone.boxes;
  return [
    { text: shorten(opening + lineIn(MAX_TITLE - opening.length)), page: alone.page, boxes },
    alone,
  ];
}

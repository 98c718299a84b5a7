import { withCapital } from "../../text/letters";
import { MAX_TITLE, shorten } from "../../text/shorten";
import { KIND_WORDS, named } from "../document/cues";
import { type Document, type Source, sourceOf } from "../document/document";
import { foldWord } from "../languages/lexicon";
import { type Word, isLowerCase } from "../text/word";
import { type Excerpt, type Findings, findSubject } from "./subject";
import { textOf, withoutLooseEnd } from "./wording";

export type Title = Source & { text: string };

/** With less room, what is added would be cut to nonsense. */
const SHORTEST_ADDITION = 25;

const sourceOfExcerpt = ({ block, words }: Excerpt) =>
  sourceOf(block, { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 });

/** "Erle & Fink" for "Immobilienverwaltung Erle & Fink". */
function withoutTrade({ block, words }: Excerpt): Word[] {
  const trade = named(block.cues, "organisation").find(({ first }) => first === words[0]);
  const rest = words.filter(({ start }) => trade && start > trade.end);
  return rest[0] && rest.length > 1 && !rest[0].is.joiner && !isLowerCase(rest[0]) ? rest : words;
}

/** The sender's name, made shorter where that saves the word that says what the subject is. */
function nameBefore(
  subject: Excerpt | undefined,
  sender: Excerpt,
  whole: string,
  document: Document,
): string {
  if (
    !subject ||
    !named(subject.block.cues, ...KIND_WORDS).some(({ last }) => last === subject.words.at(-1))
  )
    return whole;
  const room = MAX_TITLE - `: ${textOf(subject.words, document, "sentence")}`.length;
  if (whole.length <= room) return whole;
  const short = textOf(withoutTrade(sender), document, "name");
  return short.length <= room ? short : whole;
}

/** As many words as fit. The cut comes before a pause or a small word, so that the rest reads whole. */
function fitted(words: Word[], room: number, document: Document): string {
  const text = textOf(words.slice(0, room), document, "sentence");
  if (text.length <= room || words.length <= 1) return text;
  const pause = words.findLastIndex(({ gap, is }) => /[,:(–—]/.test(gap) || is.joiner);
  return fitted(
    withoutLooseEnd(words.slice(0, pause >= words.length / 2 ? pause : -1)),
    room,
    document,
  );
}

/** "Sender: subject", and then the subject alone. */
export function documentTitles(
  document: Document,
  sender: Excerpt | undefined,
  senderName: string | null,
  findings: Findings,
): Title[] {
  const [subject, addition] = findSubject(document, findings);
  const name = sender && {
    text: shorten(nameBefore(subject, sender, senderName ?? "", document)),
    ...sourceOfExcerpt(sender),
  };
  if (!subject?.words.length) return name ? [name] : [];

  const lineIn = (room: number) => {
    const main = withCapital(fitted(subject.words, room, document));
    const whole = addition?.words.length
      ? `${main} – ${fitted(addition.words, Math.max(SHORTEST_ADDITION, room - main.length - 3), document)}`
      : main;
    return whole.length <= room ? whole : main;
  };
  const line = lineIn(MAX_TITLE);
  const alone = { text: shorten(line), ...sourceOfExcerpt(subject) };
  if (
    !name ||
    name.text.length > 0.7 * MAX_TITLE ||
    foldWord(alone.text).includes(foldWord(name.text))
  )
    return [alone];
  const opening = `${name.text}: `;
  const room = MAX_TITLE - opening.length;
  const boxes = name.page === alone.page ? [...name.boxes, ...alone.boxes] : alone.boxes;
  return [
    {
      text: shorten(opening + (line.length <= room ? line : lineIn(room))),
      page: alone.page,
      boxes,
    },
    alone,
  ];
}

import { correctedLines } from "../attachment/correctedLines";
import { findBlocks } from "../split/findBlocks";
import { STEPS_MAX, stepTitleSchema } from "../step/stepSchema";
import type { PageText } from "../suggestion/document/document";
import type { DocumentFacts } from "../suggestion/readDocument";
import { tidyText } from "../suggestion/text/tidyText";
import { withCapital } from "../text/letters";
import { unicode } from "../text/unicodePattern";
import { atOnce } from "../time/pausable";
import { listedThings } from "./listedThings";
import { requestedThings } from "./requestedThings";

// Lines without bullets are more likely a card if they are few, or have a time, a code or a sentence.
const BARE_LIST_MIN = 4;
const CARD_LINE = /\d[.:/h]\d|\d{4}|\d ?[ap]m\b|[:,.?!]$/i;

function listItems({ text, lines = [] }: PageText): string[] {
  const written = correctedLines(lines, tidyText(text));
  const blocks = atOnce(findBlocks(written, (line) => line));
  const items = blocks.filter(({ isSelected }) => isSelected).map(({ lines }) => lines);
  const titles = items.map((item) => item.map((line) => line.text).join(" "));
  const whole = new Set(written.map((line) => line.text));
  const hasBullets = items.filter(([first]) => first && !whole.has(first.text)).length > 1;
  const isCard = written.length < BARE_LIST_MIN || titles.some((title) => CARD_LINE.test(title));
  return hasBullets || !isCard ? titles : [];
}

/** Its first sentence, without the "de" that a French list repeats. */
function asStep(words: string): string {
  const [firstSentence = ""] = words.split(unicode`(?<=\p{Ll}{4}|[€)])\. (?=\p{Lu})`);
  const thing = firstSentence.replace(/^(?:de (?=vo|l|ce)|d['’])|[\s;,.]+$/g, "");
  return withCapital(thing);
}

/** What a letter asks its reader to bring or send: a list under such words, or else a sentence. */
function thingsToBring({ kind, blocks }: DocumentFacts, pages: PageText[]): string[] {
  if (kind === "nothing") return [];
  const body = blocks.filter(({ zone }) => zone !== "footer" && zone !== "recipient");
  const listed = pages.flatMap(listedThings);
  return (listed.length > 0 ? listed : requestedThings(body.map(({ text }) => text))).map(asStep);
}

/** The steps to offer for a letter's pages, or for a list. */
export const suggestSteps = (document: DocumentFacts | null, pages: PageText[]): string[] =>
  [...new Set(document ? thingsToBring(document, pages) : pages.flatMap(listItems))]
    .flatMap((title) => stepTitleSchema.safeParse(title).data ?? [])
    .slice(0, STEPS_MAX);

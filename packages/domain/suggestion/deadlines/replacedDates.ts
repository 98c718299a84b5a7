import { isLedBy } from "../dates/findPhrases";
import { has, named } from "../document/cues";
import type { Sentence } from "../document/document";
import type { Action } from "./dateRole";
import type { Mention } from "./mentions";

/** "If you need to move it" changes nothing. */
const states = (sentence: Sentence | undefined, ...names: ("cancelled" | "moved")[]) =>
  sentence !== undefined &&
  has(sentence.cues, ...names) &&
  !has(sentence.cues, "condition") &&
  !sentence.isQuestion &&
  (has(sentence.cues, "cancelled") || !has(sentence.cues, "may"));

/** Whether a letter calls a day off ("old"), or sets it in the place of another ("new"). */
export function changeOf(
  mention: Mention,
  action: Action,
  neighbours: Mention[],
): "old" | "new" | undefined {
  const { sentence, close, phrase, isField } = mention;
  if (!phrase) return;
  const daysIn = (each: Sentence | undefined) =>
    neighbours.filter((other) => other.phrase && other.sentence === each);
  const before = close.filter(({ start }) => start < mention.start || start > sentence.end);
  const nearest = named(before, "insteadOf", "anew", "cancelled").at(-1);
  if (nearest) return nearest.name === "anew" ? "new" : "old";

  if (action !== "attend") return;
  if (has(close, "previous")) return "old";
  if (states(sentence, "cancelled", "moved")) {
    const days = daysIn(sentence);
    const isLastSaid = mention === days.at(-1) && !has(sentence.cues, "moved", "insteadOf");
    if (isLastSaid && named(sentence.cues, "cancelled").every(({ start }) => start > mention.start))
      return "old";
    if (days.length > 1)
      return mention === days[0] && !has(sentence.cues, "insteadOf") ? "old" : "new";
    const isTarget =
      has(before, "moved") || (isLedBy(phrase, "filler") && !isLedBy(phrase, "from"));
    return isTarget && !has(sentence.cues, "cancelled") ? "new" : "old";
  }
  if (isField && named(mention.nearby, "anew").some(({ first, last }) => first !== last))
    return "new";
  const { sentences } = sentence.block;
  const following = sentences[sentences.indexOf(sentence) + 1];
  if (states(following, "cancelled", "moved") && daysIn(following).length === 0) return "old";
}

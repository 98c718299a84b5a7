import type { Due } from "../../due/due";
import { daysBetween } from "../../time/wallTime";
import type { Page } from "../text/page";
import { findOwnDate } from "./ownDate";
import type { DateContext, Phrase } from "./phrase";
import { endsProhibition } from "./prohibition";
import { resolvePhrase } from "./resolvePhrase";
import { cueOf, runsTo } from "./surroundings";
import { type Verdict, verdictOn } from "./verdicts";

export type Judged = { phrase: Phrase; due: Due | undefined; verdict: Exclude<Verdict, "weak"> };

/** A longer stretch is a billing period or a term; a shorter one is a trip or an event. */
const PERIOD_DAYS = 27;

/** Decides for each phrase, by the words around it, whether it is the date of something to do. */
export function judgePhrases(page: Page, phrases: Phrase[], { now }: DateContext): Judged[] {
  const own = findOwnDate(page, phrases, now);

  const found = phrases.map((phrase) => ({
    phrase,
    cue: cueOf(phrase),
    due: resolvePhrase(phrase.parts, now, phrase.parts.offset ? own?.date : undefined),
  }));

  /** How many days the range has that each phrase starts, or none. */
  const rangeDays = found.map(({ phrase, due }, index) => {
    const end = found[index + 1];
    return due && end?.due && runsTo(phrase.last, end.phrase)
      ? Math.abs(daysBetween(due.date, end.due.date))
      : 0;
  });

  const verdicts = found.map(({ phrase, due, cue }, index): Verdict => {
    if (!due || due.date < now.date || phrase === own?.phrase) return "none";
    // The year of "1 October to 31 December 2026" is that of its start too.
    if (rangeDays[index] && (found[index + 1]?.due ?? due).date < now.date) return "none";
    const isAside = cue === "replaced" || (cue === "aside" && page.lines.length > 2);
    if (isAside || endsProhibition(phrase)) return "aside";

    const start = found[index - 1];
    // The end of a time to pay in, or of a permit that is running, is a deadline.
    const endsWindow = start?.cue === "deadline" || (start?.due && start.due.date <= now.date);
    const days = rangeDays[index] || (endsWindow ? 0 : (rangeDays[index - 1] ?? 0));
    if (days >= PERIOD_DAYS) return "aside";
    return verdictOn({ phrase, due, cue, startsRange: Boolean(rangeDays[index]) }, page, now.date);
  });

  const lastDeadline = found.reduce(
    (last, { due, cue }, index) =>
      due && cue === "deadline" && verdicts[index] === "due" && due.date > last ? due.date : last,
    "",
  );
  return found.map(({ phrase, due }, index) => {
    const verdict = verdicts[index] ?? "none";
    const givesWay = due && due.date < lastDeadline;
    return { phrase, due, verdict: verdict === "weak" ? (givesWay ? "aside" : "due") : verdict };
  });
}

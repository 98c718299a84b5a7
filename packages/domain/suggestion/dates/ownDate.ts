import { isOverdue } from "../../due/due";
import { type WallClock, type WallDate, daysBetween } from "../../time/wallTime";
import type { Page } from "../text/page";
import { startsLine } from "../text/word";
import type { Phrase } from "./phrase";
import { resolvePhrase } from "./resolvePhrase";
import { cueOf, runsTo, wordsBefore } from "./surroundings";

const OLDEST_DAYS = 365;
const DATELINE_WORDS = 6;

/** The day on which a paper was written: the first that is called so, or that heads it and has come. */
export function findOwnDate(
  page: Page,
  phrases: Phrase[],
  now: WallClock,
): { phrase: Phrase; date: WallDate } | undefined {
  for (let index = 0, phrase = phrases[0]; phrase; phrase = phrases[++index]) {
    const due = phrase.parts.calendar?.year ? resolvePhrase(phrase.parts, now) : undefined;
    const before = phrases[index - 1];
    if (
      !due ||
      daysBetween(due.date, now.date) > OLDEST_DAYS ||
      (before && runsTo(before.last, phrase))
    )
      continue;

    const cue = cueOf(phrase);
    const hasCome = due.time ? isOverdue(due, now) : due.date <= now.date;
    // On a card, today's date can be that of the appointment.
    const canBeUnlabelled = page.lines.length > 2 && isOverdue(due, now);
    const isDateline =
      !cue && startsLine(phrase.last.next) && wordsBefore(phrase).length <= DATELINE_WORDS;
    if (hasCome && (cue === "issued" || (isDateline && canBeUnlabelled)))
      return { phrase, date: due.date };
  }
}

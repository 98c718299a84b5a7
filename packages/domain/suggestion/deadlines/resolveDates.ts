import type { Due } from "../../due/due";
import { groupBy } from "../../lib/groupBy";
import { type Pausable, pausableFlatMap } from "../../time/pausable";
import { type WallDate, daysBetween } from "../../time/wallTime";
import { resolveTime } from "../dates/resolvePhrase";
import type { Cue, Document, Value } from "../document/document";
import { rowOf } from "../document/neighbours";
import { type Action, actionOf } from "./dateRole";
import type { Mention, TimeMention } from "./mentions";
import { changeOf } from "./replacedDates";
import { deadlineTime, findTime, resolveMention } from "./resolveMention";
import { findSchedule } from "./schedule";

export type ResolvedDate = Mention & {
  due: Due;
  action: Action;
  /** Where the time stands, when that is apart from the day. */
  time?: TimeMention;
  change?: "old" | "new";
  isRange: boolean;
  rangeDays: number;
  hasAmount: boolean;
  /** It is in a table of payments, which may show it as paid or as open. */
  isScheduled: boolean;
  isPaid: boolean;
  isOpen: boolean;
};

/** What is known of the document as a whole. `heading` is what it calls itself. */
export type Background = {
  written: WallDate;
  heading: Cue[];
  amounts: Value[];
  isSettled: boolean;
};

const NEIGHBOURS = 3;

/** Gives each mention its day and time, and the action that it would be for. */
export function resolveDates(
  { now }: Document,
  mentions: Mention[],
  times: TimeMention[],
  background: Background,
): Pausable<ResolvedDate[]> {
  const timesByPage = groupBy(times, ({ sentence }) => sentence.block.page);
  const withAmount = new Set(background.amounts.map(({ sentence }) => sentence));
  const cellsWithAmount = new Set(background.amounts.map(({ sentence }) => sentence.block));
  const schedule = findSchedule(mentions, background.amounts);
  const dayAfter = (index: number) =>
    mentions.slice(index + 1, index + 1 + NEIGHBOURS).find((each) => each.phrase);
  return pausableFlatMap<Mention, ResolvedDate>(mentions, (found, index) => {
    const { mention = found, isPaid = false, isOpen = false } = schedule.get(found) ?? {};
    const isScheduled = schedule.has(found);
    const { phrase, sentence, isField } = mention;
    const { first, last } = resolveMention(mention, now, background.written);
    if (!first) return [];
    const timesOnPage = timesByPage.get(sentence.block.page);
    const time =
      timesOnPage && first >= now.date
        ? findTime(mention, timesOnPage, dayAfter(index))
        : undefined;
    const parts = time ? { ...phrase?.parts, ...time.phrase.parts } : (phrase?.parts ?? {});
    const facts = {
      isRange: Boolean(last),
      rangeDays: last ? daysBetween(first, last) : 0,
      hasAmount:
        isScheduled ||
        (isField
          ? rowOf(sentence.block).some((cell) => cellsWithAmount.has(cell))
          : withAmount.has(sentence)),
      isScheduled,
      isPaid,
      isOpen,
      hasTime: Boolean(parts.clock),
    };
    const date = Object.assign(facts, mention);
    const action = actionOf(date, background);
    const neighbours = mentions.slice(Math.max(0, index - NEIGHBOURS), index + 1 + NEIGHBOURS);
    const change = changeOf(found, action, neighbours);
    // An event is due when it starts, and a time to pay or to reply in when it ends.
    return action === "attend"
      ? Object.assign(date, {
          action,
          change,
          time,
          due: { date: first, time: resolveTime(parts) },
        })
      : Object.assign(date, {
          action,
          change,
          due: { date: last ?? first, time: deadlineTime(mention) },
        });
  });
}

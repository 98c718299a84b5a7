import type { Due } from "../../due/due";
import { type WallDate, daysBetween } from "../../time/wallTime";
import { isLedBy } from "../dates/findPhrases";
import { resolveTime } from "../dates/resolvePhrase";
import { has } from "../document/cues";
import type { Cue, Document, Value } from "../document/document";
import { rowOf } from "../document/neighbours";
import { tally, weigh } from "../document/weigh";
import { LARGE_PRINT } from "../document/zones";
import { overlap } from "../text/word";
import { type Action, actionOf } from "./dateRole";
import type { Mention, TimeMention } from "./mentions";
import { changeOf } from "./replacedDates";
import { deadlineTime, findTime, resolveMention } from "./resolveMention";

type Dated = Mention & {
  due: Due;
  action: Action;
  /** Where the time stands, when that is apart from the day. */
  time?: TimeMention;
  change?: "old" | "new";
  isRange: boolean;
  hasAmount: boolean;
};
export type WeighedDate = Dated & { score: number };

/** What is known of the document as a whole. */
export type Background = {
  written: WallDate;
  heading: Cue[];
  amounts: Value[];
  isSettled: boolean;
};

const FAR_DAYS = 400;
const HEADINGS = {
  pay: ["bill", "reminder", "pay", "amountDue"],
  send: ["form", "send", "renew"],
  renew: ["renew", "ends"],
  attend: ["appointment"],
} as const;

function resolveAll(
  { now }: Document,
  mentions: Mention[],
  times: TimeMention[],
  { written, heading, amounts }: Background,
): Dated[] {
  const withAmount = new Set(amounts.map(({ sentence }) => sentence));
  return mentions.flatMap((mention, index) => {
    const { phrase, sentence, isField } = mention;
    const { first, last } = resolveMention(mention, now, written);
    if (!first) return [];
    const row = isField ? rowOf(sentence.block).flatMap((cell) => cell.sentences) : [sentence];
    const hasAmount = row.some((each) => withAmount.has(each));
    const time =
      first < now.date
        ? undefined
        : findTime(
            mention,
            times,
            mentions.slice(index + 1, index + 4).find((next) => next.phrase),
          );
    const parts = { ...phrase?.parts, ...time?.phrase.parts };
    const action = actionOf(
      { ...mention, isLimit: mention.isLimit || Boolean(last && has(mention.wide, "send", "pay")) },
      heading,
      Boolean(parts.clock),
      hasAmount,
    );
    const isVisit = action === "attend";
    return {
      ...mention,
      due: isVisit
        ? { date: first, time: resolveTime(parts) }
        : { date: last ?? first, time: deadlineTime(mention) },
      time: isVisit ? time : undefined,
      change: changeOf(mention, mentions.slice(Math.max(0, index - 3), index + 4)),
      isRange: Boolean(last),
      action,
      hasAmount,
    };
  });
}

function signsOf(date: Dated, { written, heading, isSettled }: Background) {
  const { action, close, wide, nearby, phrase, length, isField, isLimit, isRange, due, sentence } =
    date;
  const { zone, size } = sentence.block;
  const isVisit = action === "attend";
  const verbs = isVisit
    ? (["attend", "appointment"] as const)
    : (["pay", "send", "renew", "reach", "amountDue", "instalment"] as const);
  const isRenewal = action === "renew" && has(close, "ends");
  const hasVerb = has(wide, ...verbs) || isRenewal;
  const isCalledDue =
    !isVisit &&
    has(
      close.filter((cue) => phrase || !overlap(cue, date)),
      "due",
      "deadline",
    );
  const isTerms = !phrase && has(close, "terms");
  const isAsked = has(wide, "ask");
  const isCounted = length && has(close, "fromDocument", "issued");
  // A choice counts when it is what the letter is about.
  const isObjection = !isVisit && !has(heading, "objection") && has(wide, "objection");
  const after = close.filter(({ start }) => start >= date.end && start <= date.end + 2);
  return {
    calledDue: isCalledDue,
    dueLabel: isCalledDue && isField,
    paymentTerms: isTerms,
    limit: (isLimit && !(isCalledDue && isField)) || (isRange && hasVerb && !isVisit),
    atOnce: !phrase && !length && action === "pay",
    action: hasVerb,
    actionNearby: !hasVerb && has(nearby, ...verbs, "due"),
    request: isAsked,
    withAmount: action === "pay" && date.hasAmount,
    withDiscount: action === "pay" && has(wide, "discount") && (isLimit || isTerms),
    withTime: isVisit && due.time,
    withWeekday: phrase?.parts.calendar && phrase.parts.weekday,
    countedFromDocument: isCounted,
    fitsHeading: has(heading, ...HEADINGS[action]),
    setOff: size > LARGE_PRINT || (isVisit && isField && due.time),
    newDate: date.change === "new",

    calledOff: date.change === "old",
    recorded: has(close, "issued", "record") && !isCalledDue && !isCounted && !isAsked,
    anotherBill:
      has(close, "previous", "next") ||
      (isField && !isCalledDue && !isLimit && has(nearby, "next")),
    period:
      (has(close, "period") || isRange) &&
      !isCalledDue &&
      !(hasVerb && (isAsked || isVisit || isRange)),
    start:
      !isVisit &&
      !isLimit &&
      !isRange &&
      !isCalledDue &&
      (has(close, "starts") || (phrase && isLedBy(phrase, "from"))),
    noDeadline:
      phrase && !isVisit && !isLimit && !isRange && !isCalledDue && !isField && !isRenewal,
    expiry: has(close, "ends") && !isRenewal && !isCalledDue,
    delivery: !isVisit && has(close, "delivery") && !isAsked,
    closure: has(close, "closure"),
    objection: isObjection && (has(close, "objection") || !has(close, "pay", "due")),
    underObjection:
      !isVisit && !isObjection && !isField && !has(close, "pay") && has(nearby, "objection"),
    threat: has(close, "threat") && !isLimit,
    senderActs:
      !(isVisit && (hasVerb || phrase?.parts.clock)) &&
      has(close, "we") &&
      !isAsked &&
      !has(close, "reach", "discount"),
    collected: has(wide, "collects") && !has(wide, "negation"),
    optional: has(close, "may") && !isAsked,
    conditional: has(wide, "condition") && !has(wide, "discount"),
    offer: has(wide, "offer"),
    aside: has(wide, "aside") || has(nearby, "aside"),
    nothingToDo: isSettled && !isVisit,
    bareLength: length && !isLimit && !isTerms && !isCounted && !(isCalledDue && isField),
    countedFromEvent: length && !isCounted && has(after, "fromEvent"),
    notAboutPaying: !phrase && !length && !has(close, "pay", "due", "terms", "amountDue"),
    smallPrint: zone === "terms" || zone === "footer",
    farOff: daysBetween(written, due.date) > FAR_DAYS,
  };
}

/** Scores each date by how surely the reader is asked to act by it, or to appear on it. */
export function weighDates(
  document: Document,
  mentions: Mention[],
  times: TimeMention[],
  background: Background,
): WeighedDate[] {
  const dates = resolveAll(document, mentions, times, background);
  const counts = tally(
    dates.flatMap(({ due, phrase }) => (phrase && due.date >= document.now.date ? due.date : [])),
  );
  return dates.map((date) => ({
    ...date,
    score: weigh(document, "date", date, {
      ...signsOf(date, background),
      repeated: date.phrase && (counts.get(date.due.date) ?? 0) > 1,
      onlyDayAhead: date.phrase && counts.size === 1 && counts.has(date.due.date),
    }),
  }));
}

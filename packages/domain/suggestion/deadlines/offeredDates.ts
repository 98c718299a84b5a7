import type { Due } from "../../due/due";
import { type WallDate, daysBetween } from "../../time/wallTime";
import { has } from "../document/cues";
import { type Document, type Source, sourceOf } from "../document/document";
import { ENOUGH } from "../document/weigh";
import { isSmallPrint } from "../document/zones";
import { SURE, inOrder } from "./chooseDate";
import { type DateRole, informationOf, isDiscount } from "./dateRole";
import type { WeighedDate } from "./weighDates";

export type DueCandidate = Source & {
  due: Due;
  /** The words that say it. */
  phrase: string;
  /** What the date is. Only a document's dates have one. */
  role?: DateRole;
  /** Why today is proposed: a deadline that has passed, */
  wasDue?: WallDate;
  /** or a demand to pay at once. */
  isAtOnce?: boolean;
};

/** What is merely good to know is offered only this far ahead. */
const INFORMATION_DAYS = 200;

export function candidateOf(
  date: WeighedDate,
  role: DateRole,
  { text, now }: Document,
): DueCandidate {
  const { due, phrase, length, sentence, time, end } = date;
  const { page, boxes } = sourceOf(sentence.block, {
    start: phrase?.core.start ?? date.start,
    end,
  });
  const candidate = {
    due,
    role,
    phrase: [date, time ?? []]
      .flat()
      .map((span) => text.slice(span.start, span.end))
      .join(" "),
    page,
    boxes: time ? [...boxes, ...sourceOf(time.sentence.block, time).boxes] : boxes,
  };
  if (due.date < now.date)
    return { ...candidate, due: { date: now.date, time: null }, wasDue: due.date };
  return phrase || length ? candidate : { ...candidate, isAtOnce: true };
}

type Findings = {
  chosen?: WeighedDate;
  demands: WeighedDate[];
  instalments: WeighedDate[];
  isSettled: boolean;
};

/** The proposed date first, then the other demands, and then what is good to know. */
export function offeredDates(
  document: Document,
  dates: WeighedDate[],
  { chosen, demands, instalments, isSettled }: Findings,
): DueCandidate[] {
  const today = document.now.date;
  function roleOfDemand(date: WeighedDate): DateRole {
    if (instalments.includes(date)) return "instalment";
    if (date.action === "attend" && date !== chosen) return "event";
    if (date !== chosen && has(date.close, "ends", "reading"))
      return informationOf(date) ?? date.action;
    // Of the terms in "2% off in 14 days, net in 30", the last is for the full price.
    const others = dates.filter(
      (other) =>
        other.sentence === date.sentence && other.due.date !== date.due.date && isDiscount(other),
    );
    const isFullPrice = others.length > 0 && others.every(({ due }) => due.date < date.due.date);
    return isDiscount(date) && !isFullPrice ? "discount" : date.action;
  }
  function roleOfOther(date: WeighedDate): DateRole | undefined {
    if (!date.phrase || date.isRange || date.change === "old" || isSmallPrint(date.sentence.block))
      return;
    if (daysBetween(today, date.due.date) > INFORMATION_DAYS) return;
    const role = informationOf(date);
    if (role || !isSettled) return role;
    if (has(date.wide, "fee", "threat")) return;
    if (has(date.nearby, "collects")) return "debit";
    return date.action === "pay" && date.score >= ENOUGH ? "due" : undefined;
  }

  const ahead = inOrder(dates).filter(
    (date) =>
      date.due.date >= today && date.due.date !== chosen?.due.date && (date.phrase || date.length),
  );
  // A rule such as "tell us within 7 days" is no date of this letter's, and a choice is no demand.
  const isWorthChip = (date: WeighedDate) =>
    demands.includes(date) &&
    (date.score >= SURE || instalments.includes(date)) &&
    (date.action !== "attend" ||
      has(date.wide, "attend", "appointment") ||
      date.phrase?.parts.weekday) &&
    (date.action !== "send" || has(date.wide, "ask") || chosen?.action !== "pay") &&
    (date.phrase
      ? !has(date.wide, "may", "condition", "offer") || has(date.close, "pay")
      : date.action === "pay" && chosen && isDiscount(chosen));
  const asked = [
    chosen ?? [],
    ahead
      .filter(isWorthChip)
      .filter(({ due }, index, all) => due.date !== all[index - 1]?.due.date),
  ].flat();
  const firstOfRole = new Map<DateRole, WeighedDate>();
  for (const date of ahead) {
    const role = asked.includes(date) ? undefined : roleOfOther(date);
    if (role && !firstOfRole.has(role)) firstOfRole.set(role, date);
  }
  return [
    ...asked.map((date) => candidateOf(date, roleOfDemand(date), document)),
    ...Array.from(firstOfRole, ([role, date]) => candidateOf(date, role, document)),
  ];
}

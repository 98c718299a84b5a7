import { type WallDate, daysBetween } from "../../time/wallTime";
import { has } from "../document/cues";
import type { Cue } from "../document/document";
import { ranked } from "../document/weigh";
import { isDiscount } from "./dateRole";
import type { WeighedDate } from "./weighDates";

/** A date this far behind the best evidence doesn't win by being earlier. */
const MARGIN = 4;
/** It takes this much to replace a deadline that has passed, to beat a surer date, or to be a chip. */
export const SURE = 5.5;
/** With this much, a date wins by being earlier however sure a later one is. */
const CERTAIN = 9;
const MAX_DEMANDS = 40;

/** The earliest first. Of two mentions of a day, the one with a time says more, and then the surer one. */
export const inOrder = (dates: WeighedDate[]): WeighedDate[] =>
  [...dates].sort(
    (a, b) =>
      Number(a.due.date > b.due.date) - Number(a.due.date < b.due.date) ||
      Number(b.action === "attend" && b.due.time !== null) -
        Number(a.action === "attend" && a.due.time !== null) ||
      b.score - a.score,
  );

/** Without this, a date is taken for a payment's only because it is on a bill. */
const saysWhatFor = ({ wide, hasAmount, isField }: WeighedDate) =>
  isField ||
  hasAmount ||
  has(
    wide,
    "pay",
    "due",
    "deadline",
    "terms",
    "reach",
    "amount",
    "amountDue",
    "total",
    "instalment",
    "discount",
  );

/** The dates by or on which the reader is asked to act, surest first. */
export function findDemands(
  dates: WeighedDate[],
  isSettled: boolean,
  today: WallDate,
): WeighedDate[] {
  const believed = ranked(dates)
    .filter(
      ({ action, due }) =>
        !(isSettled && action === "pay") && !(action === "attend" && due.date < today),
    )
    .slice(0, MAX_DEMANDS);
  // A bill can ask for other things by a date too: "keep off the lawn until 14 June".
  const stated = believed.find(
    (date) => date.action === "pay" && date.due.date > today && saysWhatFor(date),
  );
  const demands = believed.filter(
    (date) =>
      date.action !== "pay" ||
      saysWhatFor(date) ||
      !stated ||
      (date.phrase && date.score > stated.score + 1),
  );
  // "Net 30" only explains a due date that is printed too.
  const isExplained = (counted: WeighedDate) =>
    demands.some(
      ({ phrase, action, due, score, wide }) =>
        phrase &&
        action === counted.action &&
        due.date >= today &&
        score > counted.score - MARGIN &&
        (has(wide, "due", "deadline", "ask") ||
          Math.abs(daysBetween(due.date, counted.due.date)) <= 7),
    );
  const isReplaced = (old: WeighedDate) =>
    old.action === "attend" &&
    !old.change &&
    demands.some(
      ({ action, change, start, due }) =>
        action === "attend" && change === "new" && start > old.start && due.date !== old.due.date,
    );
  return demands
    .filter((date) => !isReplaced(date))
    .filter((date) => date.phrase || isDiscount(date) || !isExplained(date));
}

/** Without what a bill merely mentions, and what an invitation asks only of some. */
function mainBusiness(dates: WeighedDate[], heading: Cue[]): WeighedDate[] {
  const isBill =
    has(heading, "bill", "reminder") &&
    dates.some(({ action, score }) => action === "pay" && score >= SURE);
  const isVisit =
    !has(heading, "bill", "reminder", "form", "renew") &&
    dates.some(({ action, due }) => action === "attend" && due.time);
  return dates.filter(
    ({ action, wide }) =>
      action !== "send" ||
      !(
        (isBill && !has(wide, "ask")) ||
        (isVisit && has(wide, "condition") && !has(wide, "ask", "negation"))
      ),
  );
}

/** The date to propose: the earliest ahead, or else a deadline that has passed, or else "at once". */
export function chooseDate(
  demands: WeighedDate[],
  heading: Cue[],
  today: WallDate,
): WeighedDate | undefined {
  const best = demands[0]?.score ?? 0;
  const dated = demands.filter(({ phrase, length }) => phrase || length);
  const passed = dated.filter(({ due, score }) => due.date < today && score >= best - MARGIN);
  const missed =
    passed.sort((a, b) => daysBetween(a.due.date, b.due.date))[0] ??
    demands.find((date) => !dated.includes(date));
  // A reminder's later instalment is no new deadline for what is overdue.
  const isOtherDebt = ({ wide }: WeighedDate) =>
    missed &&
    has(heading, "reminder") &&
    has(wide, "instalment", "next") &&
    !has(wide, "ask", "negation", "unless");
  const ahead = mainBusiness(
    dated.filter((date) => date.due.date >= today && !isOtherDebt(date)),
    heading,
  );
  const surest = ahead[0];
  if (
    !surest ||
    (missed &&
      surest.score <
        (surest.action === missed.action ? Math.min(SURE, missed.score) : best - MARGIN))
  )
    return missed;
  const bar = Math.max(Math.min(CERTAIN, surest.score - MARGIN), Math.min(SURE, surest.score - 1));
  // A letter that asks for something can mention an event before its deadline.
  const isSideEvent = ({ action, wide }: WeighedDate) =>
    action === "attend" && surest.action !== "attend" && !has([...heading, ...wide], "appointment");
  return inOrder(
    ahead.filter((date) => (date.score >= bar && !isSideEvent(date)) || isDiscount(date)),
  )[0];
}

import { has, named } from "../document/cues";
import type { Cue } from "../document/document";
import type { CueName } from "../languages/postWords";
import type { Mention } from "./mentions";

/** What the reader is asked to do. */
export type Action = "pay" | "send" | "renew" | "attend";

/** What a date of a document is. */
export type DateRole =
  | Action
  | "discount"
  | "instalment"
  | "due"
  | "debit"
  | "refund"
  | "reading"
  | "delivery"
  | "starts"
  | "ends"
  | "event";

const ACTIONS: Partial<Record<CueName, Action>> = {
  pay: "pay",
  amountDue: "pay",
  instalment: "pay",
  terms: "pay",
  discount: "pay",
  send: "send",
  form: "send",
  renew: "renew",
};

function nearestAction(cues: Cue[], { start }: Mention): Action | undefined {
  let nearest: Cue | undefined;
  cues.forEach((cue) => {
    if (!ACTIONS[cue.name]) return;
    if (!nearest || Math.abs(cue.start - start) < Math.abs(nearest.start - start)) nearest = cue;
  });
  return nearest && ACTIONS[nearest.name];
}

/** The action that a date would be for, if it is for any. `heading` holds what the document calls itself. */
export function actionOf(
  mention: Mention & { hasTime: boolean; hasAmount: boolean; isRange: boolean; isOpen: boolean },
  { heading, isSettled }: { heading: Cue[]; isSettled: boolean },
): Action {
  const { phrase, close, wide, nearby, hasTime, hasAmount } = mention;
  if (mention.isOpen) return "pay";
  const isLimit = mention.isLimit || (mention.isRange && has(wide, "send", "pay"));
  const isDeadline = !phrase || isLimit || has(close, "due", "deadline", "ends");
  const meets = has(wide, "attend", "appointment");
  if (!isDeadline && (hasTime || (meets && !has(close, "pay", "send")))) return "attend";
  if (hasTime && has(close, "attend") && !has(close, "pay", "send", "reach", "form"))
    return "attend";
  if (has(close, "ends") && has(heading, "renew", "ends")) return "renew";
  // What is threatened after the date is not what is asked for.
  const threat = has(close, "negation", "unless")
    ? mention.clause.end
    : named(wide, "threat").find(({ start }) => start > mention.end)?.start;
  const asked = threat ? wide.filter(({ start }) => start < threat) : wide;
  const said = nearestAction(close, mention) ?? nearestAction(asked, mention);
  if (
    threat &&
    said !== "pay" &&
    !has(heading, "bill", "reminder", "amountDue") &&
    has(heading, "form")
  )
    return said ?? "send";
  if (said) return said === "send" && hasAmount && !has(wide, "form") ? "pay" : said;
  if (
    hasAmount ||
    (isLimit && has(close, "amount") && has(close, "ask")) ||
    (has(heading, "bill", "reminder") &&
      (isDeadline || has(close, "amount")) &&
      !(isSettled && has(wide, "ask")))
  )
    return "pay";
  if (!isDeadline && has(nearby.concat(heading), "attend", "appointment")) return "attend";
  return (
    nearestAction(nearby, mention) ??
    nearestAction(heading, mention) ??
    (has(close, "due") ? "pay" : has(heading, "ends") ? "renew" : "send")
  );
}

/** Paying by this date costs less. A discount for signing up to something is none. */
export const isDiscount = ({
  action,
  close,
  wide,
  isLimit,
}: Mention & { action: Action }): boolean =>
  action === "pay" &&
  has(wide, "discount") &&
  !has(wide, "noDebit", "offer", "threat", "next") &&
  (!has(wide, "condition") || has(wide, "pay", "reach", "terms")) &&
  (isLimit || has(close, "terms", "discount", "due"));

const INFORMATION: Partial<Record<CueName, DateRole>> = {
  collects: "debit",
  credit: "refund",
  reading: "reading",
  delivery: "delivery",
  ends: "ends",
  starts: "starts",
};

/** What a date is that asks for nothing. Without an answer it is not worth a chip. */
export function informationOf({
  close,
  wide,
  nearby,
  isField,
  hasAmount,
  phrase,
}: Mention & { hasAmount: boolean }): DateRole | undefined {
  if (has(wide, "closure", "offer", "threat", "record", "period")) return;
  const roles = [...close, ...named(nearby, "reading")].flatMap(
    ({ name }) => INFORMATION[name] ?? [],
  );
  // Many things start and end. A price or a contract does so without a time of day.
  if (phrase?.parts.clock) return;
  return roles.find((role) => role !== "starts" || isField || hasAmount);
}

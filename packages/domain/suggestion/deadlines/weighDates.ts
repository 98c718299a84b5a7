import { type Pausable, pausableMap } from "../../time/pausable";
import { daysBetween } from "../../time/wallTime";
import { isLedBy } from "../dates/findPhrases";
import { endsProhibition } from "../dates/prohibition";
import { has, isDenied, named } from "../document/cues";
import type { Cue, Document } from "../document/document";
import { ENOUGH, evidenceOf, scoreOf, tally, weighEvidence } from "../document/weigh";
import { LARGE_PRINT, isSmallPrint } from "../document/zones";
import type { CueName } from "../languages/postWords";
import { type Action, isDiscount } from "./dateRole";
import type { Background, ResolvedDate } from "./resolveDates";

export type WeighedDate = ResolvedDate & { score: number };

const SOON_DAYS = 65;
const SLIGHT_DOUBT = -2.5;
/** A longer stretch is a billing period, and no time to pay or reply in. */
const LONGEST_WINDOW_DAYS = 95;
const FAR_DAYS = 400;
const VISIT_VERBS: CueName[] = ["attend", "appointment"];
const DEADLINE_VERBS: CueName[] = ["pay", "send", "renew", "reach", "amountDue", "instalment"];
const HEADINGS: Record<Action, CueName[]> = {
  pay: ["bill", "reminder", "pay", "amountDue"],
  send: ["form", "send", "renew", "ask", "objection"],
  renew: ["renew", "ends"],
  attend: ["appointment"],
};

/** "Don't need to" asks for nothing. */
const isWaived = ({ first }: Cue, cues: Cue[]) =>
  first.gap === " " && named(cues, "negation").some(({ last }) => last.next === first);

function signsFor(date: ResolvedDate, { written, heading }: Background) {
  const { action, close, wide, phrase, length, isField, isLimit, due } = date;
  const isVisit = action === "attend";
  const verbs = isVisit ? VISIT_VERBS : DEADLINE_VERBS;
  const hasVerb =
    has(wide, ...verbs) ||
    (isLimit && has(close, "amount") && has(close, "ask")) ||
    (action === "renew" && has(close, "ends")) ||
    (has(heading, "objection") && has(close, "objection"));
  // In "a deadline of 14 days" the word only leads up to the number.
  const isCalledDue =
    !isVisit &&
    (isLimit || !has(close, "threat")) &&
    // "The time to apply starts on 1 May and ends on 31 May."
    !(has(close, "starts") && has(wide, "ends")) &&
    named(has(close, "ends") ? wide : close, "due", "deadline").some(
      (cue) => phrase || cue.start < date.start || cue.start >= date.end,
    );
  const daysOff = daysBetween(written, due.date);
  const fitsHeading = has(heading, ...HEADINGS[action]);
  const isWindow =
    date.isRange &&
    !isVisit &&
    date.rangeDays <= LONGEST_WINDOW_DAYS &&
    (hasVerb || (fitsHeading && action !== "pay" && !has(close, "period")));
  return {
    calledDue: isCalledDue,
    dueLabel: isCalledDue && isField,
    paymentTerms:
      !phrase &&
      (has(close, "terms", "monthEnd") ||
        (isField && action === "pay" && has(close, "fromDocument")) ||
        (length && named(close, "pay").some(({ last }) => last.next.gap.includes(":")))),
    reminderHeading: !phrase && !length && date.sentence.block.zone === "heading",
    limit: (isLimit && !(isCalledDue && isField)) || isWindow,
    unlessDone:
      (isLimit && ((has(close, "condition") && has(close, "negation")) || has(close, "unless"))) ||
      // "Ist es am 3. Mai nicht eingegangen" needs no "if".
      (daysOff > 0 && phrase && has(close, "reach") && has(close, "negation")),
    atOnce: !phrase && !length && action === "pay",
    action: hasVerb,
    actionNearby: !hasVerb && has(date.nearby, ...verbs, "due", "ask"),
    request: named(wide, "ask").some((ask) => !isWaived(ask, wide)),
    withAmount: action === "pay" && date.hasAmount,
    withDiscount: isDiscount(date),
    openInSchedule:
      action === "pay" &&
      daysOff > 0 &&
      !isCalledDue &&
      (date.isOpen || (date.isScheduled && has(heading, "instalment"))),
    withTime: isVisit && due.time !== null,
    withWeekday: phrase?.parts.calendar && phrase.parts.weekday,
    countedFromDocument: length && has(close, "fromDocument", "issued"),
    soon: phrase && daysOff > 0 && daysOff <= SOON_DAYS,
    fitsHeading,
    setOff: date.sentence.block.size > LARGE_PRINT || (isVisit && isField && due.time !== null),
    newDate: date.change === "new",
  };
}

function signsAgainst(
  date: ResolvedDate,
  good: ReturnType<typeof signsFor>,
  { written, heading, isSettled }: Background,
  isAllArranged: boolean,
) {
  const { action, close, wide, nearby, phrase, length, isField, isLimit, isRange } = date;
  const { calledDue, request, countedFromDocument } = good;
  const isVisit = action === "attend";
  const isRenewal = action === "renew" && has(close, "ends");
  const isPlainDay = !isVisit && !isLimit && !isRange && !calledDue;
  // A choice counts when it is what the letter is about.
  const canObject = !isVisit && !has(heading, "objection");
  const isReadersTurn =
    request ||
    good.unlessDone ||
    (isVisit &&
      (good.action || (good.withTime && (date.time ?? date).sentence === date.sentence))) ||
    has(close, "reach", "discount");
  // That nothing is to pay says little about a visit, or about papers that are asked for.
  const asksForPapers =
    (request && phrase && (isLimit || calledDue)) || (good.action && good.fitsHeading);
  const renewsItself =
    action === "renew" && isSettled && !request && (has(heading, "collects") || isAllArranged);
  const isStillAsked = isVisit
    ? good.action || good.fitsHeading || (good.setOff && good.actionNearby)
    : action !== "pay" && asksForPapers && !renewsItself && !has(heading, "offer");
  // "We" acts until "you" do, or until it only reports: "we remind you that".
  const actor = named(wide, "we", "you", "that").findLast(
    ({ name, first, end }) =>
      end <= date.start &&
      (name !== "you" ||
        (end <= date.clause.start ? !first.previous.is.joiner : !has(close, "we")) ||
        first.previous.is.and),
  );
  const leadIn = close.filter(({ start }) => start < date.start);
  const isWeClose = named(close, "we").some((cue) => cue === actor || cue.start > date.start);
  // "Please return the holiday form by 3 May" is a request, whatever else its words bring to mind.
  const isPlainRequest = request && phrase && isLimit && !has(wide, "condition");
  // "If you would like a copy, tell us by 3 May."
  const isIfWished =
    has(wide, "condition") &&
    !good.unlessDone &&
    named(wide, "may").some(({ end }) => end < date.clause.start);
  return {
    calledOff: date.change === "old",
    markedPaid: date.isPaid,
    recorded: has(close, "issued", "record") && !calledDue && !countedFromDocument && !request,
    anotherBill:
      (has(close, "next") && !good.withTime) ||
      (has(close, "previous") && !isPlainRequest) ||
      (has(close, "reading") && !request && !good.action) ||
      (isField && isPlainDay && has(nearby, "next")),
    period:
      date.rangeDays > 2 * LONGEST_WINDOW_DAYS ||
      ((has(close, "period") || isRange) &&
        !calledDue &&
        !(isRange && good.limit) &&
        !(good.action && (request || isVisit))),
    start:
      (isPlainDay ||
        (isVisit && !good.action && !request && !(good.fitsHeading && good.withWeekday))) &&
      (has(close, "starts") || (phrase && isLedBy(phrase, "from"))),
    noDeadline: phrase && isPlainDay && !isField && !isRenewal && !request && !has(close, "reach"),
    expiry: has(close, "ends") && !isRenewal && !calledDue && !request,
    delivery: !isVisit && has(close, "delivery") && !request && !has(close, "pay"),
    closure: has(close, "closure") && !isPlainRequest && !has(close, "form", "reach"),
    objection: canObject && has(close, "objection"),
    objectionInSentence:
      canObject && !isPlainRequest && has(wide, "objection") && !has(close, "pay", "due"),
    underObjection:
      canObject && !isField && !isPlainRequest && !has(close, "pay") && has(nearby, "objection"),
    threat: has(close, "threat") && !isLimit,
    senderActs: isWeClose && !isReadersTurn,
    senderActsEarlier: !isWeClose && actor?.name === "we" && !isReadersTurn && !calledDue,
    otherPartyActs: !isVisit && has(leadIn, "otherParty") && !has(leadIn, "ask"),
    collected: (has(wide, "collects") && !isDenied(date.sentence, "collects")) || renewsItself,
    optional:
      (has(isVisit && !has(close, "appointment") ? wide : close, "may") || isIfWished) &&
      !request &&
      !(phrase && isLimit && good.action && good.fitsHeading) &&
      (canObject || isVisit),
    conditional: has(wide, "condition") && !good.withDiscount && !good.unlessDone,
    offer:
      (has(wide, "offer") && !(isRenewal && good.fitsHeading)) ||
      (has(wide, "noDebit") && !request && !good.reminderHeading),
    advert:
      has(heading, "bill") &&
      named(wide, "buy").some(({ first }) => first === date.sentence.words[0]) &&
      !calledDue &&
      !has(leadIn, "ask", "pay", "amountDue"),
    notBefore:
      !isVisit &&
      named(close, "notBefore", ...DEADLINE_VERBS)[0]?.name === "notBefore" &&
      !calledDue &&
      !has(wide, "negation") &&
      !has(leadIn, ...DEADLINE_VERBS),
    prohibition: phrase && isLimit && endsProhibition(phrase),
    aside: has(wide, "aside") || has(nearby, "aside"),
    otherBusiness: isVisit && !good.fitsHeading && has(heading, "bill", "reminder", "amountDue"),
    nothingToDo: isSettled && !isStillAsked,
    bareLength: length && !isLimit && !good.paymentTerms && !countedFromDocument && !good.dueLabel,
    countedFromEvent:
      length &&
      !countedFromDocument &&
      (named(close, "fromEvent").some(({ start }) => start === date.end + 1) ||
        (has(wide, "changes") && !has(wide, "pay"))),
    standingRule:
      length &&
      (!good.fitsHeading || (has(wide, "condition") && !good.unlessDone && !has(close, "pay"))) &&
      !good.paymentTerms &&
      !countedFromDocument,

    noTime: isVisit && !good.withTime,
    onlyIfUnable:
      !isVisit && has(heading, "appointment") && has(wide, "condition") && !has(close, "pay"),
    bygone: date.due.date <= written && phrase && !isLimit && !calledDue && !request,
    vagueDay: phrase && !phrase.parts.calendar && !phrase.parts.periodEnd && !good.action,
    smallPrint: isSmallPrint(date.sentence.block),
    farOff: daysBetween(written, date.due.date) > FAR_DAYS,
  };
}

/** Scores each date by how surely the reader is asked to act by it, or to appear on it. */
export function* weighDates(
  document: Document,
  dates: ResolvedDate[],
  background: Background,
): Pausable<WeighedDate[]> {
  const today = document.now.date;
  const counts = tally(
    dates.flatMap(({ due, phrase }) => (phrase && due.date >= today ? due.date : [])),
  );
  const isAllArranged =
    background.isSettled &&
    (["collects", "noAction"] as const).every((name) =>
      document.blocks.some(({ cues }) => has(cues, name)),
    );
  const cases = yield* pausableMap(dates, (date) => {
    const repeated = date.phrase && (counts.get(date.due.date) ?? 0) > 1;
    const good = Object.assign(signsFor(date, background), { repeated });
    const fits = good.fitsHeading || good.withAmount;
    const couldServe =
      date.due.date >= today &&
      (fits || good.withTime) &&
      (date.phrase || good.action || good.actionNearby) &&
      (good.limit ||
        good.withTime ||
        (["attend", "pay"].includes(date.action) && good.action && good.soon && good.fitsHeading));
    const support = evidenceOf(good);
    const promise = scoreOf("date", support);
    // Any other date loses whatever speaks against it.
    const matters = promise >= ENOUGH || couldServe || repeated;
    const bad = matters ? evidenceOf(signsAgainst(date, good, background, isAllArranged)) : [];
    const doubt = scoreOf("date", bad);
    const isPossible = couldServe && doubt >= (fits ? SLIGHT_DOUBT : 0);
    const isOver = date.due.date < today && date.action !== "pay";
    return {
      date,
      evidence: [...support, ...bad],
      isPossible,
      score: isOver ? 0 : promise + doubt,
    };
  });
  // A document that calls itself a bill, a request or an invitation nearly always says when.
  const best = Math.max(...cases.filter(({ isPossible }) => isPossible).map(({ score }) => score));
  const needsDate = cases.every(({ score }) => score < ENOUGH) && !background.isSettled;
  return yield* pausableMap(cases, ({ date, evidence, score, isPossible }) => {
    const bestThereIs = needsDate && score === best && isPossible;
    const all = bestThereIs ? [...evidence, "bestThereIs" as const] : evidence;
    return Object.assign(date, { score: weighEvidence(document, "date", date, all) });
  });
}

import { type Pausable, pausableFlatMap } from "../../time/pausable";
import { type Context, inContext } from "../document/context";
import { has, named } from "../document/cues";
import { type Cue, type Document, type Value, coverageOf, findValues } from "../document/document";
import type { CueName } from "../languages/postWords";
import type { Span } from "../text/word";
import { withLooseLabels } from "./looseLabels";

/** `key` is the sum with a dot and two places, and with its sign. */
export type Amount = Value &
  Context & { key: string; currency: string | undefined; hasCents: boolean };

const CURRENCY = String.raw`[£$€]|\b(?:EUR|CHF|GBP|USD|CAD|AUD|[Ee]uros?|EUROS?|Franken)\b|\bS?Fr\.`;
const WHOLE = String.raw`\d{1,3}(?:[.,'’ ]\d{3}){1,3}|\d{1,7}`;
/** The opening lookahead only saves time: it passes over what no sum starts with. */
export const AMOUNT = new RegExp(
  String.raw`(?=[-£$€\d]|[A-Ze][A-Zur])(-|(?<=\n)- )?(?:(${CURRENCY}) ?(-)?|(?<![\w.,/'’]|\S-))(${WHOLE})(?:[.,](\d\d|[-–]{1,2}))?(?![.,/:-]?\d| ?%| ?(?:[ap]m|Uhr|uur)\b)(?: ?(${CURRENCY})(?! ?\d+[.,]\d))?( ?CR\b)?`,
  "g",
);
const ANY_CURRENCY = new RegExp(CURRENCY);
/** Part of a currency, or cents. */
const MAY_HAVE_SUM = /[£$€]|[.,](?:\d\d|[-–])|[ACEFGUe][ABHSUru]/;
const LABELS: CueName[] = [
  "amountDue",
  "total",
  "amount",
  "minimum",
  "included",
  "part",
  "previous",
  "fee",
  "instalment",
  "credit",
  "paid",
  "received",
  "checkout",
  "pay",
];

/** What follows "£16" in "£16B.27", and "£163" in "£163. 27". */
const REST_OF_FIGURE =
  /^(?:[.,]?[A-Za-z?!|]{1,2}[.,]?\d|[A-Za-z]\b|(?:[.,] | [.,])\d\d(?![.,/:]?\d))/;

/** A piece of a figure that recognition broke, which would pass for a smaller sum. */
function isFragment({ start, end, match }: Value & { match: RegExpExecArray }, text: string) {
  const { 2: signBefore, 4: whole = "", 5: cents, 6: signAfter } = match;
  if (!cents && !signAfter) return REST_OF_FIGURE.test(text.slice(end, end + 6));
  // "€1,45?.76".
  if (/^[A-Za-z?!|][.,]\d/.test(text.slice(end, end + 3))) return true;
  if (signBefore) return false;
  // "1?3,27 €" and "163, 27 €".
  const before = text.slice(Math.max(0, start - 3), start);
  return /[?!]$/.test(before) || (!cents && whole.length === 2 && /\d[.,] $/.test(before));
}

/** Without its accent, the "dû" of "total dû" is also the "du" of "total du mois". */
function withoutFalseDue(cue: Cue): Cue {
  const { raw, next } = cue.last;
  const leadsToNoun =
    cue.name === "amountDue" &&
    raw === "du" &&
    next.gap === " " &&
    /^[a-zé]{4}/.test(next.raw) &&
    !next.is.by;
  return leadsToNoun ? { ...cue, name: cue.first.text === "montant" ? "amount" : "total" } : cue;
}

/** Sums of money: numbers with a currency or with two places that are not part of a date or a time. */
export function* findAmounts(document: Document, dates: Span[]): Pausable<Amount[]> {
  const isDate = coverageOf(document, dates);
  const blocks = document.blocks.filter(({ text }) => MAY_HAVE_SUM.test(text));
  const amounts = yield* pausableFlatMap(yield* findValues(document, blocks, AMOUNT), (value) => {
    const {
      1: minus,
      2: before,
      3: innerMinus,
      4: whole = "",
      5: cents,
      6: after,
      7: credit,
    } = value.match;
    const currency = before ?? after;
    if (!currency && (!cents || isDate(value))) return [];
    if (isFragment(value, document.text)) return [];
    const sum = Number(`${whole.replace(/\D/g, "")}.${Number(cents) ? cents : 0}`);
    return {
      start: value.start,
      end: value.end,
      sentence: value.sentence,
      currency,
      hasCents: Boolean(cents),
      key: ((minus ?? innerMinus ?? credit) ? -sum : sum).toFixed(2),
    };
  });
  // "Per day" goes with the sum before it, even where another follows at once.
  return withLooseLabels(document, yield* inContext(amounts, LABELS)).map((amount, index) => {
    if (document.language.code === "fr") amount.close = amount.close.map(withoutFalseDue);
    if (!has(amount.wide, "rate")) return amount;
    const follows = (sum: Span | undefined, { name, start }: Cue) =>
      name === "rate" && start - 1 === sum?.end;
    const close = [
      ...amount.close.filter((cue) => !follows(amounts[index - 1], cue)),
      ...amount.wide.filter((cue) => follows(amount, cue)),
    ];
    return { ...amount, close };
  });
}

export const namesCurrency = (text: string): boolean => ANY_CURRENCY.test(text);

/** "Up to £1,000" and "from £60" are not prices. */
export const isBound = ({ close, start }: Amount): boolean =>
  named(close, "bound").some(({ end }) => end === start - 1) && !has(close, "total", "amountDue");

/** What could be charged, or will be if the reader does nothing: "you may be fined £80". */
export function isHypothetical({ isField, close, wide }: Amount): boolean {
  if (isField || has(close, "amountDue", "total", "discount")) return false;
  const ifNotDone = has(wide, "unless") || (has(wide, "condition") && has(wide, "negation"));
  // "If we don't have your £45" and "if you haven't yet, please pay £45" do ask for it.
  if (ifNotDone) return !has(close, "negation", "unless", "ask");
  const isOpen = has(wide, "condition") || (has(close, "may") && !has(wide, "ask"));
  return isOpen && !has(wide, "pay", "due", "reach", "send");
}

/** A field of the document calls it due. */
export const isSumDue = ({ close, isField }: Amount): boolean =>
  isField && has(close, "amountDue") && !has(close, "previous");

const CODES: Record<string, string> = {
  "£": "GBP",
  "€": "EUR",
  $: "USD",
  FR: "CHF",
  SF: "CHF",
  EU: "EUR",
};

/** What else shows whose dollar is meant, such as a postcode or a tax number. */
const DOLLARS = {
  USD: /\bUS[D$]/,
  CAD: /\b[A-Z]\d[A-Z] \d[A-Z]\d\b/,
  AUD: /\b(?:NSW|VIC|QLD|SA|WA|TAS|NT|ACT) \d{4}\b|\bABN:? \d\d/,
};

/** The amount's own currency, or else the first that the document names. */
export function currencyOf(amount: Amount, { text }: Document): string | null {
  const sign = (amount.currency ?? ANY_CURRENCY.exec(text)?.[0])?.toUpperCase();
  if (sign === "$")
    return (
      /\b(?:CAD|AUD)\b/.exec(text)?.[0] ??
      Object.entries(DOLLARS).find(([, mark]) => mark.test(text))?.[0] ??
      "USD"
    );
  return sign ? (CODES[sign.slice(0, 2)] ?? sign) : null;
}

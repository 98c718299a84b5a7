import { type Pausable, pausableFlatMap } from "../../time/pausable";
import { type Context, inContext } from "../document/context";
import { has } from "../document/cues";
import { type Cue, type Document, type Value, coverageOf, findValues } from "../document/document";
import type { CueName } from "../languages/postWords";
import type { Span } from "../text/word";

/** `key` is the sum with a dot and two places, and with its sign. */
export type Amount = Value &
  Context & { key: string; currency: string | undefined; hasCents: boolean };

const CURRENCY = String.raw`[£$€]|\b(?:EUR|CHF|GBP|USD|CAD|AUD|[Ee]uros?|EUROS?|Franken)\b|\bS?Fr\.`;
const WHOLE = String.raw`\d{1,3}(?:[.,'’ ]\d{3}){1,3}|\d{1,7}`;
/** The opening lookahead only saves time: it passes over what no sum starts with. */
export const AMOUNT = new RegExp(
  String.raw`(?=[-£$€\dA-Ze])(-|(?<=\n)- )?(?:(${CURRENCY}) ?(-)?|(?<![\w.,/'’]|\S-))(${WHOLE})(?:[.,](\d\d|[-–]{1,2}))?(?![.,/:-]?\d| ?%| ?(?:[ap]m|Uhr|uur)\b)(?: ?(${CURRENCY})(?! ?\d+[.,]\d))?( ?CR\b)?`,
  "g",
);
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

/** Sums of money: numbers with a currency or with two places that are not part of a date or a time. */
export function* findAmounts(document: Document, dates: Span[]): Pausable<Amount[]> {
  const isDate = coverageOf(document, dates);
  const amounts = yield* pausableFlatMap(yield* findValues(document, AMOUNT), (value) => {
    const [, minus, before, innerMinus, whole = "", cents, after, credit] = value.match;
    const currency = before ?? after;
    if (!currency && (!cents || isDate(value))) return [];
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
  return (yield* inContext(amounts, LABELS)).map((amount, index) => {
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

/** What the document's fields call due. */
export const sumsDue = (amounts: Amount[]): number[] =>
  amounts
    .filter(({ close, isField }) => isField && has(close, "amountDue") && !has(close, "previous"))
    .map(({ key }) => Number(key));

const CODES: Record<string, string> = {
  "£": "GBP",
  "€": "EUR",
  $: "USD",
  FR: "CHF",
  SF: "CHF",
  EU: "EUR",
};

/** The amount's own currency, or else the first that the document names. */
export function currencyOf(amount: Amount, { text }: Document): string | null {
  const sign = (amount.currency ?? new RegExp(CURRENCY).exec(text)?.[0])?.toUpperCase();
  if (sign === "$") return /\b(?:CAD|AUD)\b/.exec(text)?.[0] ?? "USD";
  return sign ? (CODES[sign.slice(0, 2)] ?? sign) : null;
}

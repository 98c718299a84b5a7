import { distinctBy } from "../../lib/distinctBy";
import { groupBy } from "../../lib/groupBy";
import { type Pausable, pausableFlatMap, pausableMap } from "../../time/pausable";
import { type Context, inContext } from "../document/context";
import { blocksWith, has, isWholly, named, sentencesWith } from "../document/cues";
import type { Cue, Document } from "../document/document";
import { rowOf } from "../document/neighbours";
import { tally, weigh } from "../document/weigh";
import { type Span, overlap } from "../text/word";
import { checkDigitsOf } from "./checkDigits";
import type { AccountNumber } from "./findAccount";
import { type Code, LABELS, NUMBER_LABELS, OTHER_LABELS, findCodes } from "./findCodes";
import {
  ACCOUNTS,
  LABEL_REACH,
  askedFor,
  asksForReference,
  namesEstimate,
} from "./referenceRequests";

export type Reference = Code & {
  score: number;
  /** It is a slip's own code or names its instalment, so it fits no other. */
  isForOnePayment: boolean;
};

// In letters.
const QUOTE_REACH = 45;
// In line heights.
const ACCOUNT_REACH = 5;
/** "En el concepto" still opens its sentence. */
const OPENING_WORDS = 2;
/** A single label seldom has so many. */
const HEAD_WORDS = 5;
/** An Italian pagoPA notice, and a Belgian structured message. */
const NOTICE_CODE = /^(?:\d{4} ){4}\d\d$|^\d{3}\/\d{4}\/\d{5}$/;

/** Years, a British postcode and an American phone number. */
const OTHER_SHAPE =
  /^(?:(?:20)?\d\d[/-]\d\d|20[1-3]\d|[A-Z]{1,2}\d\d? ?\d[A-Z]{2}|(?:1-)?[2-9]\d\d-\d{3}-\d{4})$/;

const isSeason = (text: string) =>
  /^20\d\d[/-]20\d\d$/.test(text) && Number(text.slice(5)) === Number(text.slice(0, 4)) + 1;

const sortOf = ({ name }: Cue) =>
  name === "bill" ? "invoiceNumber" : ACCOUNTS.includes(name) ? "customerNumber" : name;

/** The cues that say what a code is: right before it, or in the cell that labels it. */
function labelsOf({ close, start, end, sentence, isField }: Code & Context): Cue[] {
  const labels = named(close, "number", ...LABELS);
  if (labels.length === 0) return labels;
  const numberBefore = sentence.words.findLast(
    (word) => word.digits !== undefined && word.end <= start,
  );
  // A field's label can have a remark in it: "Reference (please quote) 4471".
  const from = Math.max(isField ? 0 : start - LABEL_REACH, numberBefore?.end ?? 0);
  return labels.filter(
    (cue) =>
      !overlap(cue, sentence) ||
      (cue.start < start && cue.end >= from) ||
      // "… as the reference".
      (cue.name === "paymentReference" && cue.start === end + 1 && cue.first !== cue.last),
  );
}

/** "As the reference of your transfer, please give 77/0644": the first number after such an opening. */
function followsOpeningLabel({ sentence: { cues, words }, start }: Code): boolean {
  const label = named(cues, "paymentReference")[0];
  if (!label || words.indexOf(label.first) > OPENING_WORDS) return false;
  const isBetween = (span: Span) => span.start >= label.end && span.end <= start;
  return (
    label.end < start &&
    start - label.end < QUOTE_REACH &&
    has(cues, "ask", "quote", "pay") &&
    !named(cues, ...LABELS, "number", "conjunction").some(isBetween) &&
    !words.some((word) => isBetween(word) && (word.digits !== undefined || word.is.and))
  );
}

const labelsBillNumber = (document: Document) =>
  blocksWith(document, "invoiceNumber", "bill").some(
    ({ cues, isProse }) =>
      !isProse && (has(cues, "invoiceNumber", "number") || cues[0]?.last.next.gap.includes(":")),
  );

/** The postcode in "Salem Oregon 97301", which has a street above it. */
function isInAddress({ sentence: { block }, start }: Code): boolean {
  const isTown = block.hasPostcode || (block.above?.isAddress && /^\D+ \d{4,5}$/.test(block.text));
  return Boolean(isTown) && start > block.start && !has(block.cues, ...LABELS, "number", "quote");
}

/** A row of values that has become one line, under a line of heads of which any may be its own. */
function isRunTogether({ label, start, end, sentence: { block } }: Code & Context): boolean {
  return (
    label.length >= HEAD_WORDS &&
    label === block.above?.words &&
    block.words.some((word) => word.digits !== undefined && !overlap(word, { start, end }))
  );
}

/** Most numbers have neither a label nor a telling shape, and need no closer look. */
const hasChance = (
  { wide, isField, key, text, sentence: { block } }: Code & Context,
  wanted: Cue[],
) =>
  wide.some(({ name }) => name === "number" || name === "quote" || LABELS.includes(name)) ||
  (block.before && has(block.before.cues, "paymentReference")) ||
  (isField && has(wanted, "number")) ||
  block.text.includes("#") ||
  checkDigitsOf(key) ||
  NOTICE_CODE.test(text);

function signsOf(
  code: Code & Context,
  wanted: Cue[],
  accounts: AccountNumber[],
  { text }: Document,
) {
  const { close, wide, nearby, sentence, isField, start } = code;
  const { block } = sentence;
  const labels = labelsOf(code);
  const isNumbered = has(labels, "number") || text.slice(start - 2, start).includes("#");
  const names = named(
    isNumbered && block.zone === "heading" ? block.cues : labels,
    ...NUMBER_LABELS,
  );
  const labelWords = code.label
    .concat(sentence.words)
    .filter((word) => word.start < start && word.digits === undefined && word.text.length > 1);
  // "Questions about your bill" is no label of the bill's number.
  const sorts = names
    .filter(
      (cue) =>
        cue.name !== "bill" ||
        isNumbered ||
        overlap(cue, sentence) ||
        labelWords.filter((word) => !overlap(word, cue)).length === 0,
    )
    .map(sortOf);
  const sort = NUMBER_LABELS.find((each) => sorts.some((own) => own === each));
  const isQuoted =
    followsOpeningLabel(code) ||
    named(isField ? close : sentence.cues, "quote").some(
      ({ end }) => isField || (end <= start && end > start - QUOTE_REACH),
    );
  const isAboutPaying =
    has(isQuoted ? [...wide, ...nearby] : wide, "pay", "payee") ||
    rowOf(block.above ?? block).some(({ cues }) => has(cues, "slip")) ||
    accounts.some(
      ({ sentence: { block: other } }) =>
        other.zone !== "footer" && Math.abs(other.top - block.top) < ACCOUNT_REACH,
    );
  // A text such as "Invoice 88" would pass for its own label.
  const fillsItsField =
    start === block.start &&
    code.end === block.end &&
    block.before &&
    isWholly(block.before, "paymentReference");
  const isAskedByLabel =
    isField &&
    named(wanted, "number").some(({ first }) =>
      labelWords.some((word) => word.text === first.text),
    );
  // A mere "No." is the bill's own.
  const hasBareLabel =
    isNumbered &&
    isField &&
    !sort &&
    labelWords.length <= 1 &&
    labelWords.every(({ text }) => text.startsWith("n")) &&
    block.zone !== "footer";
  const allSorts = hasBareLabel ? [...sorts, "invoiceNumber"] : sorts;
  return {
    paymentLabel:
      fillsItsField ||
      has(/["“„«‘]/.test(text.slice(start - 2, start)) ? wide : labels, "paymentReference"),
    checkDigits: checkDigitsOf(code.key),
    noticeCode: NOTICE_CODE.test(code.text),
    askedFor: isAskedByLabel || wanted.some((cue) => allSorts.includes(sortOf(cue))),
    askedForByName: wanted.some(({ first }) =>
      names.some((name) => name.first.text.slice(0, 5) === first.text.slice(0, 5)),
    ),
    // "Our reference", and not "Client's reference".
    askedForInFull: wanted.some(({ first: { text, previous } }) =>
      names.some(({ first }) => first.text === text && first.previous.text === previous.text),
    ),
    quoted: isQuoted,
    // "Under", "add" and "state" come before many a number.
    onlyQuoted: isQuoted && !isAboutPaying && labels.length === 0 && !has(close, "ask"),
    withPayment: (isQuoted || sorts.includes("reference")) && isAboutPaying,
    invoiceNumber: sort === "invoiceNumber",
    bareNumberLabel: hasBareLabel,
    otherLabel: isAskedByLabel || (sort && sort !== "invoiceNumber"),
    numbered: isNumbered,
    inHeading: block.zone === "heading",
    notAReference:
      accounts.some((account) => account.start === start) ||
      /[£$€]/.test(text.charAt(start - 1)) ||
      isInAddress(code) ||
      namesEstimate(block) ||
      namesEstimate(block.before) ||
      (has(named(labels, ...LABELS).slice(-1), ...OTHER_LABELS) && !isAskedByLabel) ||
      (has(labels, "account") && has(wide, "sortCode", "routingNumber") && !isQuoted),
    runTogether: isRunTogether(code) && !NOTICE_CODE.test(code.text),
    anotherBill: has(close, "previous"),
    endsIban: has(labels, "account") && accounts.some(({ key }) => key.endsWith(code.key)),
  };
}

/** Scores every code by how surely a transfer must quote it. `taken` are dates and amounts. */
export function* weighReferences(
  document: Document,
  taken: Span[],
  accounts: AccountNumber[],
): Pausable<Reference[]> {
  const codes = (yield* findCodes(document, taken.concat(accounts))).filter(
    ({ text }) => !OTHER_SHAPE.test(text) && !isSeason(text),
  );
  const counts = tally(codes.map(({ key }) => key));
  const cells = new Set(codes.map(({ sentence }) => sentence.block));
  const accountsByPage = groupBy(accounts, ({ sentence }) => sentence.block.page);
  const starts = new Set(codes.map(({ start }) => start));
  // "Quoting QN4091" asks for that code, and for no other number that its sentence names.
  const givesCode = ({ name, last }: Cue) => name === "quote" && starts.has(last.next.start);
  const wanted = distinctBy(
    askedFor(document, givesCode),
    ({ name, first }) => `${name} ${first.text}`,
  );

  const saysWhatToQuote =
    wanted.length > 0 || sentencesWith(document, "paymentReference").some(asksForReference);
  const candidates = yield* pausableFlatMap(yield* inContext(codes, LABELS), (code) =>
    hasChance(code, wanted) ? code : [],
  );
  const cases = yield* pausableMap(candidates, (code) => ({
    code,
    signs: signsOf(code, wanted, accountsByPage.get(code.sentence.block.page) ?? [], document),
  }));
  const labelled = new Set(
    cases
      .filter(({ signs }) => (signs.otherLabel || signs.invoiceNumber) && !signs.notAReference)
      .map(({ code }) => code.key),
  );
  // Where the bill's own number has a label, another is the only one because that was not read.
  const hasOneNumber = labelled.size === 1 && !labelsBillNumber(document);
  return yield* pausableMap(cases, ({ code, signs }) => {
    const { above, below, before, cues } = code.sentence.block;
    const isLabelled = has(cues.concat(before?.cues ?? []), ...LABELS);
    const score = weigh(
      document,
      "reference",
      code,
      Object.assign(signs, {
        notWhatIsAsked:
          saysWhatToQuote &&
          !(
            signs.askedFor ||
            signs.quoted ||
            signs.paymentLabel ||
            signs.withPayment ||
            signs.checkDigits ||
            signs.noticeCode
          ),
        onlyLabelled: hasOneNumber && signs.otherLabel && code.sentence.block.zone !== "footer",
        repeated: (counts.get(code.key) ?? 0) > 1,
        inColumn:
          !isLabelled && [above, below].some((cell) => cell && cells.has(cell) && cell.isBareValue),
      }),
    );
    const isForOnePayment =
      Boolean(signs.checkDigits) ||
      signs.noticeCode ||
      named(cues, "instalment").some((cue) => overlap(cue, code));
    return Object.assign(code, { score, isForOnePayment });
  });
}

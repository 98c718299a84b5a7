import { type Context, inContext, isBareValue } from "../document/context";
import { has, named } from "../document/cues";
import {
  type Cue,
  type Document,
  type Value,
  findValues,
  isProse,
  lettered,
  valueAt,
} from "../document/document";
import { rowOf, walk } from "../document/neighbours";
import { tally, weigh } from "../document/weigh";
import type { CueName } from "../languages/post/postWords";
import { type Span, overlap } from "../text/word";
import { checkDigitsOf } from "./checkDigits";

export type Reference = Value & { text: string; key: string; score: number };

/** Groups of capitals and digits: "RE 2027-0388", "7204 5518 93". */
const CODE =
  /(?<![\p{L}\d]|\d[.,]|\d \.)(?:[A-Z]{1,5}[ /.-]){0,3}[A-Z]*\d[A-Z\d]*(?:(?:[/._-]|-\n)[A-Z\d]+| [A-Z]*\d[A-Z\d]*| [A-Z](?=[.,]?\n))*(?![\p{L}\d])/gu;
const QUOTED = /(?<=["“„«‘] ?)[^"“”„«»‘’\n]{3,50}?(?= ?["”“»’])/g;
const NUMBERS: CueName[] = [
  "invoiceNumber",
  "bill",
  "caseNumber",
  "customerNumber",
  "account",
  "reference",
];
const LABELS: CueName[] = [
  ...NUMBERS,
  "paymentReference",
  "otherNumber",
  "contact",
  "sortCode",
  "routingNumber",
];
const MIN_CHARACTERS = 4;
const MAX_CHARACTERS = 60;
/** In letters: "Invoice no. 12" and "quoting your reference number 12". */
const LABEL_REACH = 14;

const keyOf = (text: string) => text.replace(/[^\p{L}\d]/gu, "").toUpperCase();
const sortOf = ({ name }: Cue) =>
  name === "bill" ? "invoiceNumber" : name === "account" ? "customerNumber" : name;

/** A field for the transfer's text can hold words too: "Flat 11, 3rd instalment". */
function findWholeFields(document: Document): Value[] {
  return document.blocks.flatMap((block) => {
    const label = isProse(block) ? undefined : named(block.cues, "paymentReference")[0];
    if (!label || label.first !== block.words[0]) return [];
    const { next } = label.last;
    const cell = next.start > block.end ? (block.after ?? walk(block, "below", 1)[0]) : undefined;
    const span =
      cell ??
      (next.gap.includes(":") && next.start < block.end
        ? { start: next.start, end: block.end }
        : undefined);
    const text = span ? document.text.slice(span.start, span.end) : "";
    const isText =
      /\d/.test(text) && text.length <= MAX_CHARACTERS && !/[(:·]|\d[.,]\d\d(?![\d.])/.test(text);
    return (span && isText && valueAt(document, span)) || [];
  });
}

function findCodes(document: Document, taken: Span[]) {
  const quoted = findValues(document, QUOTED).filter(({ sentence }) =>
    has(sentence.cues, "paymentReference", "quote", "reference"),
  );
  const texts = [
    ...quoted,
    ...findWholeFields(document).filter((field) => !quoted.some((each) => overlap(each, field))),
  ];
  const codes = findValues(document, CODE).flatMap((code) => {
    // A label in capitals is no part of the code: "INVOICE NO. 12".
    const label = named(code.sentence.cues, ...LABELS, "number").findLast(
      ({ end, last }) => end > code.start && end < code.end && /\s/.test(last.next.gap),
    );
    const value = {
      sentence: code.sentence,
      start: label?.last.next.start ?? code.start,
      end: code.end,
    };
    const isTaken = (span: Span) => overlap(span, value);
    const isShort =
      value.end - value.start <
      (named(code.sentence.cues, "number", "invoiceNumber").some(
        ({ last }) => last.next.start === value.start,
      )
        ? 2
        : MIN_CHARACTERS);
    return isShort ||
      code.sentence.block.zone === "recipient" ||
      taken.some(isTaken) ||
      texts.some(isTaken)
      ? []
      : value;
  });
  const all = [...texts, ...codes].sort((a, b) => a.start - b.start);
  return all.map(({ start, end, sentence }) => {
    const text = document.text.slice(start, end).replace("\n", "");
    return { start, end, sentence, text, key: keyOf(text) };
  });
}

/** The cues that say what a code is: right before it, or in the cell that labels it. */
function labelsOf({ close, start, end, sentence }: Value & Context): Cue[] {
  const labels = named(close, ...LABELS);
  const before = labels.filter(
    (cue) =>
      overlap(cue, sentence) &&
      cue.start < start &&
      cue.end >= start - LABEL_REACH &&
      !sentence.words.some(
        (word) => word.digits !== undefined && word.start > cue.end && word.end <= start,
      ),
  );
  const after = named(labels, "paymentReference").filter(
    (cue) => cue.start === end + 1 && cue.first !== cue.last,
  );
  return [...before, ...after, ...labels.filter((cue) => !overlap(cue, sentence))];
}

/** The numbers that the document asks the payer to quote: "please quote the invoice number". */
const askedFor = ({ sentences }: Document): Cue[] =>
  sentences
    .filter(
      ({ cues, block }) =>
        has(cues, "paymentReference") ||
        (has(cues, "quote") && has(block.cues, "pay", "payee", "due", "reference")),
    )
    .flatMap(({ cues }) => {
      const [request] = named(cues, "quote", "paymentReference");
      const numbers = named(cues, ...NUMBERS).filter(
        ({ name, start, end }) =>
          (name !== "bill" && name !== "account") ||
          cues.some((cue) => cue.name === "number" && cue.start <= end + 1 && cue.end >= start - 8),
      );
      return numbers
        .sort(
          (a, b) =>
            Math.abs(a.start - (request?.end ?? 0)) - Math.abs(b.start - (request?.end ?? 0)),
        )
        .slice(0, 1);
    });

/** Every text that a transfer might have to quote. `taken` are dates and amounts. */
export function weighReferences(document: Document, taken: Span[], accounts: Value[]): Reference[] {
  const codes = findCodes(document, [...taken, ...accounts]).filter(
    ({ key }) => checkDigitsOf(key) !== "wrong" && !/^20[1-3]\d$/.test(key),
  );
  const counts = tally(codes.map(({ key }) => key));
  const cells = new Set(codes.map(({ sentence }) => sentence.block));
  const wanted = new Set(askedFor(document).map(sortOf));

  return inContext(codes, LABELS).map((code) => {
    const { close, wide, nearby, key, sentence, isField } = code;
    const { block } = sentence;
    const labels = labelsOf(code);
    const sorts = named(labels, ...NUMBERS).map(sortOf);
    const isNumbered =
      named(close, "number").some(
        (cue) => cue.last.next.start === code.start || !overlap(cue, sentence),
      ) || /# ?$/.test(document.text.slice(code.start - 2, code.start));
    if (isNumbered && block.zone === "heading" && has(block.cues, "bill"))
      sorts.push("invoiceNumber");
    const isNearAccount = accounts.some(
      ({ sentence: { block: other } }) =>
        other.page === block.page && other.zone !== "footer" && Math.abs(other.top - block.top) < 5,
    );
    const isQuoted =
      named(sentence.cues, "quote").some(
        ({ end }) => end <= code.start && end > code.start - 2.5 * LABEL_REACH,
      ) ||
      (isField && has(close, "quote"));
    const score = weigh(document, "reference", code, {
      paymentLabel: has(labels, "paymentReference"),
      checkDigits: checkDigitsOf(key) === "right",
      askedForByName: sorts.some((sort) => wanted.has(sort)),
      quoted: isQuoted,
      withPayment: isQuoted
        ? has([...wide, ...nearby], "pay", "payee") || isNearAccount
        : sorts.includes("reference") &&
          (isNearAccount ||
            has(wide, "pay") ||
            rowOf(block.above ?? block).some(({ cues }) => has(cues, "slip"))),
      noticeCode: /^(?:\d{4} ){4}\d\d$|^\d{3}\/\d{4}\/\d{5}$/.test(code.text),
      bareNumberLabel:
        isNumbered &&
        isField &&
        block.zone !== "body" &&
        block.zone !== "footer" &&
        lettered([...code.label, ...sentence.words]).filter(
          (word) => word.start < code.start && word.text.length > 1,
        ).length <= 1 &&
        sorts.length === 0,
      inColumn:
        isField &&
        !has(block.before?.cues ?? [], ...LABELS) &&
        labels.every((cue) => !overlap(cue, sentence)) &&
        [block.above, block.below].some((cell) => cell && cells.has(cell) && isBareValue(cell)),
      invoiceNumber: sorts.includes("invoiceNumber"),
      caseNumber: sorts.includes("caseNumber") && !sorts.includes("invoiceNumber"),
      customerNumber: sorts.includes("customerNumber") && !sorts.includes("invoiceNumber"),
      referenceLabel: sorts.length > 0 && sorts.every((sort) => sort === "reference"),
      inHeading: sentence.block.zone === "heading",
      repeated: (counts.get(key) ?? 0) > 1,
      otherNumber: has(labels.slice(-1), "otherNumber", "contact", "sortCode", "routingNumber"),
      doubtfulLetter: /[A-Z][OI]0|\d[OI]|\b[OI]\d/.test(code.text) && counts.get(key) === 1,
      anotherBill: has(close, "previous"),
    });
    return { ...code, score };
  });
}

import { unicode } from "../../text/unicodePattern";
import { type Pausable, pausableFlatMap } from "../../time/pausable";
import { blocksWith, has, named } from "../document/cues";
import { type Document, type Value, coverageOf, findValues, valueAt } from "../document/document";
import { hasOwnValue } from "../document/labels";
import { neighbourOf } from "../document/neighbours";
import type { CueName } from "../languages/postWords";
import { type Span, type Word, isLowerCase } from "../text/word";
import { withTrueDigits } from "./checkDigits";

/** `key` is its text in capitals, without spaces and signs. */
export type Code = Value & { text: string; key: string };

export const NUMBER_LABELS: CueName[] = [
  "invoiceNumber",
  "bill",
  "caseNumber",
  "customerNumber",
  "account",
  "reference",
];
export const OTHER_LABELS: CueName[] = ["otherNumber", "contact", "sortCode", "routingNumber"];
export const LABELS: CueName[] = [...NUMBER_LABELS, ...OTHER_LABELS, "paymentReference"];
const TEXT_LABELS: CueName[] = ["paymentReference", "quote", "reference"];

/** Groups of capitals and digits, whole and no part of a decimal: "RE 2027-0388", "7204 5518 93". */
const CODE =
  /(?=\d|[A-Z][^a-z])(?<![\p{sc=Latin}\d_]|\d ?[.,])(?:[A-Z]{1,8}[ /.-]){0,3}[A-Z]{0,12}\d[A-Za-z\d]{0,30}(?:(?:[/._-]|-\n)[A-Za-z\d]{1,30}| [A-Z]{0,4}\d[A-Z\d]{0,30}| [A-Z](?=[.,]?\n)){0,9}(?![/._-]?[\p{sc=Latin}\d])/gu;
const QUOTED = /(?<=["“„«‘] ?)(?! )[^"“”„«»‘’\n]{3,50}?(?= ?["”“»’])/g;
/** Words with capitals, and numbers: "Flat 11 Orchard". */
const CAPITALISED_RUN = unicode`^[\p{Lu}\d][\p{sc=Latin}\d]*(?:[ /.-][\p{Lu}\d][\p{sc=Latin}\d]*)*`;
const LINKING_VERB = /^(?:is|ist|lautet|est|es|è)$/;
const MIN_CHARACTERS = 4;
const MAX_CHARACTERS = 60;

/** The text for a transfer can hold words too, in a field of its own or after "quoting". */
function findTexts(document: Document): Span[] {
  return blocksWith(document, ...TEXT_LABELS).flatMap((block) =>
    named(block.cues, ...TEXT_LABELS).flatMap(({ name, first, last }) => {
      const next = LINKING_VERB.test(last.next.raw) ? last.next.next : last.next;
      const isLabel = name === "paymentReference" && first === block.words[0] && !block.isProse;
      const cell =
        isLabel && next.start > block.end
          ? (block.after ?? neighbourOf(block, "below", 1))
          : undefined;
      const { start } = cell ?? next;
      const rest = document.text.slice(
        start,
        Math.min((cell ?? block).end, start + MAX_CHARACTERS),
      );
      const endsBlock =
        name === "paymentReference" &&
        /^[^,;)]{4,30}$/.test(rest) &&
        !unicode`\p{Ll}{4}\.|\d\. `.test(rest);
      const isField =
        (isLabel || endsBlock) &&
        (cell || next.gap.includes(":")) &&
        !/[(:·]|\d[.,]\d\d(?![\d.])/.test(rest);
      const text = isField ? rest.replace(/\.$/, "") : (CAPITALISED_RUN.exec(rest)?.[0] ?? "");
      const hasOwnLabel = named((cell ?? block).cues, ...LABELS, "number").some(
        (cue) => cue.start >= start && cue.start < start + text.length,
      );
      // In running text, capitals mark it: "use the reference QUILL-A".
      const standsOut =
        name !== "quote" &&
        isLowerCase(last) &&
        unicode`^\p{Lu}{4}[^\p{Ll}]*$`.test(text) &&
        !text.startsWith("IBAN");
      return standsOut ||
        (name !== "reference" &&
          /\d/.test(text) &&
          /\p{sc=Latin}{2}/u.test(text) &&
          (isField || !hasOwnLabel))
        ? { start, end: start + text.length }
        : [];
    }),
  );
}

function* findPlainCodes(document: Document, isTaken: (span: Span) => boolean): Pausable<Span[]> {
  const isFreeNumber = (word: Word) => word.digits !== undefined && !isTaken(word);
  const blocks = document.blocks.filter(
    (block) => (block.zone !== "recipient" || hasOwnValue(block)) && block.words.some(isFreeNumber),
  );
  return yield* pausableFlatMap(
    yield* findValues(document, blocks, CODE),
    ({ start, end, sentence }) => {
      const labels = sentence.cues.filter(({ name }) => name === "number" || LABELS.includes(name));
      // A label in capitals is no part of the code: "INVOICE NO. 12".
      const label = labels.findLast(
        (cue) => cue.end > start && cue.end < end && /\s/.test(cue.last.next.gap),
      );
      const code = { start: label?.last.next.start ?? start, end };
      const isNumbered = named(labels, "number", "invoiceNumber").some(
        ({ last }) => last.next.start === code.start,
      );
      return (isNumbered || end - code.start >= MIN_CHARACTERS) && !isTaken(code) ? code : [];
    },
  );
}

/** Every text that a transfer might have to quote. `taken` are dates, amounts and accounts. */
export function* findCodes(document: Document, taken: Span[]): Pausable<Code[]> {
  const quoted = (yield* findValues(document, blocksWith(document, ...TEXT_LABELS), QUOTED)).filter(
    ({ sentence, match }) => /\d/.test(match[0]) && has(sentence.cues, ...TEXT_LABELS),
  );
  const isQuoted = coverageOf(document, quoted);
  const texts = [...quoted, ...findTexts(document).filter((span) => !isQuoted(span))];
  const plain = yield* findPlainCodes(document, coverageOf(document, taken.concat(texts)));
  return texts
    .concat(plain)
    .sort((a, b) => a.start - b.start)
    .flatMap((span, index, all) => {
      const value = span.start !== all[index - 1]?.start && valueAt(document, span);
      const text = withTrueDigits(document.text.slice(span.start, span.end).replace("\n", ""));
      return value
        ? { text, key: text.replace(/[^\p{sc=Latin}\d]/gu, "").toUpperCase(), ...value }
        : [];
    });
}

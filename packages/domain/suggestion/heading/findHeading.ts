import { isAllCapitals } from "../../text/letters";
import { unicode } from "../../text/unicodePattern";
import { KIND_WORDS, has, named } from "../document/cues";
import { type Block, type Document, lettered } from "../document/document";
import { gapBetween, neighbourOf, walkTo } from "../document/neighbours";
import { ENDS_IN_SUM } from "../document/paragraphs";
import { ranked, weighIfPromising } from "../document/weigh";
import { LARGE_PRINT, LINE_GAP, SMALL_PRINT, hasContact } from "../document/zones";
import { hasTag } from "../text/page";
import { type Word, isLowerCase, overlap } from "../text/word";

const MAX_WORDS = 24;
const BOLD_PRINT = 1.04;
const SALUTATION_GAP = 6;

/** The word after "Subject:" and its like. */
export function afterSubjectLabel({ words }: Block): Word | undefined {
  const next = words[0]?.is.subjectLabel?.last.next;
  return next && /^\.? ?[:\n]|^\. /.test(next.gap) ? next : undefined;
}

const isSubjectLabel = (block: Block | undefined) =>
  block?.words.length === 1 && afterSubjectLabel(block) && block.zone !== "table";

export const namesKind = ({ cues }: Pick<Block, "cues">): boolean => has(cues, ...KIND_WORDS);

/** "Invoice date" and "Amount due" name a field, not the document. */
export function isFieldLabel(block: Pick<Block, "text" | "words" | "cues">): boolean {
  const { cues, words, text } = block;
  const labels = named(
    cues,
    "issued",
    "date",
    "due",
    "period",
    "record",
    "amountDue",
    "total",
    "part",
    "invoiceNumber",
    "customerNumber",
    "otherNumber",
    "reference",
    "paymentReference",
    "method",
    "terms",
    "page",
    "furniture",
    "slip",
    "next",
    "previous",
    "buyer",
    "seller",
    "account",
    "time",
  );
  const said = lettered(words).filter(
    (word) => word.text.length > 2 && !word.is.month && !word.is.joiner,
  );
  const rest = said.filter((word) => !labels.some((label) => overlap(label, word)));
  // "Notice of balance due" and "Time to renew your membership".
  const isHeadline =
    (has(cues, "notice") && has(cues, "amountDue")) ||
    (has(cues, "renew") && words.length > 3 && !/[:\d]/.test(text));
  const isNumberLabel =
    has(cues, "number") && !(/\d/.test(text) && namesKind(block)) && said.length <= 3;
  return (
    (cues[0]?.name === "furniture" && cues[0].first === words[0] && said.length <= 3) ||
    (rest.length * 2 < said.length && !isHeadline) ||
    (rest.length * 2 === said.length && !namesKind(block) && !isHeadline) ||
    isNumberLabel ||
    /[:#]$/.test(text)
  );
}

/** A label, a number or a line such as "York, 3 May 2027". */
const isDetail = (block: Block) =>
  isFieldLabel(block) ||
  block.isBareValue ||
  (block.after?.isBareValue && block.words.slice(-1).some(({ is }) => is.joiner || is.on)) ||
  (!namesKind(block) &&
    unicode`^[^,]{2,30}, (?:\p{Ll}+ )?\d.{0,20}\d{4}$`.test(block.text) &&
    !hasTag(block, "subject"));

/** What stands above the salutation, apart from dates and numbers. */
export const lineAbove = (salutation: Block | undefined): Block | undefined =>
  salutation && walkTo(salutation, "above", (block) => !isDetail(block), SALUTATION_GAP);

/** The blocks that say what the document is about, best first. */
export function findHeadings(
  document: Document,
  salutation: Block | undefined,
  sender: Block | undefined,
): Block[] {
  const page = document.blocks.filter((block) => block.page === document.blocks[0]?.page);
  const nearest = lineAbove(salutation);
  const largest = Math.max(...page.filter((block) => !block.isBareValue).map(({ size }) => size));
  // A heading of two lines, the second of which only adds to the first.
  const upper = nearest?.lines[0]?.box ? neighbourOf(nearest, "above", LINE_GAP) : undefined;
  const firstLine =
    upper &&
    upper.zone !== "recipient" &&
    !isDetail(upper) &&
    !upper.isAddress &&
    upper.size > 0.9 * (nearest?.size ?? 1)
      ? upper
      : undefined;
  const firstProse = page.find(
    ({ zone, words }) => zone === "body" && words.length > MAX_WORDS / 2,
  );

  const candidates = page.flatMap((block) => {
    const { words, text, size, zone, cues, after, below } = block;
    const first = words[0];
    const hasRealWord = words.some((word) => word.text.length > 2);
    if (!first || words.length > MAX_WORDS || block.isBareValue || !hasRealWord) return [];
    const isLabelled =
      (afterSubjectLabel(block) && words.length > 1) ||
      isSubjectLabel(block.before) ||
      (isSubjectLabel(block.above) && !block.above?.after);
    const isBySalutation =
      salutation && (block.above === salutation || block === nearest || block === firstLine);
    const hasKind = namesKind(block);
    // Nothing else makes a line in ordinary print a heading.
    if (size <= BOLD_PRINT && !hasKind && !isLabelled && !isBySalutation) return [];
    // "Your rent account" is all a label's words, but stands where a heading does.
    const isSetAsHeading =
      salutation &&
      (block.above === salutation || below === salutation) &&
      size > BOLD_PRINT &&
      !after &&
      !/[:\d]/.test(text) &&
      !has(cues, "furniture");
    const score = weighIfPromising(
      document,
      "heading",
      block,
      {
        subjectLabel: isLabelled,
        kindWord: hasKind,
        billWord: has(cues, "bill", "reminder"),
        largestPrint:
          size > LARGE_PRINT &&
          size === largest &&
          sender &&
          words.length > 2 &&
          !words.some((word) => word.text === sender.words[0]?.text),
        topicWord: !hasKind && (hasTag(block, "subject") || has(cues, "renew", "ends")),
        largePrint: size > LARGE_PRINT,
        boldPrint: size > BOLD_PRINT,
        capitals: isAllCapitals(text),
        aboveSalutation:
          block === nearest || (isSetAsHeading && below === salutation) || block === firstLine,
        belowSalutation:
          salutation &&
          block.above === salutation &&
          salutation.words.length < 10 &&
          !/[.:]$/.test(text),
        aboveBody:
          !salutation &&
          !hasKind &&
          size > LARGE_PRINT &&
          words.length <= 2 &&
          firstProse?.above === block,
        inHead: zone === "letterhead" || zone === "information",
      },
      () => ({
        sender: block === sender,
        underSender:
          sender &&
          block.above === sender &&
          gapBetween(sender, block) < LINE_GAP &&
          !has(cues, "bill") &&
          block !== nearest,
        // The long numbers on a slip are for the bank's machines.
        scanLine: /^\d{8,} \d{8}/.test(text),
        withNumber: !has(cues, "bill", "reminder") && !isLabelled && /\d{5}|\d-\d{3}|#/.test(text),
        secondLine:
          firstLine &&
          block === nearest &&
          (namesKind(firstLine) ||
            hasTag(firstLine, "subject") ||
            firstLine.size > size * BOLD_PRINT),
        fieldLabel: !isLabelled && !isSetAsHeading && isDetail(block),
        besideValue:
          size <= LARGE_PRINT &&
          ((after?.isBareValue && after.left - block.right < 25) ||
            (text.includes(": ") && ENDS_IN_SUM.test(text))),
        sentence:
          /(?:\p{sc=Latin}{3}|\d\p{sc=Latin}*)[.,]$/u.test(text) ||
          (isLowerCase(first) && !isLabelled),
        greeting:
          (block === salutation && !hasKind) ||
          first.is.closing ||
          first.is.honorific ||
          (first.is.addressee && first.is.addressee.last !== first),
        address: !isLabelled && ((!hasKind && block.isAddress) || hasContact(block)),
        aboveAddress:
          below &&
          gapBetween(block, below) < LINE_GAP &&
          below.words.length < 14 &&
          below.isAddress &&
          !/:/.test(below.text),
        recipient: zone === "recipient",
        organisation:
          has(cues, "legalForm", "department") ||
          (has(cues, "organisation") &&
            block !== nearest &&
            (!hasKind || cues[0]?.name === "organisation") &&
            !has(cues, "bill")),
        inTable: zone === "table",
        smallPrint: size < SMALL_PRINT,
        afterBodyBegins: firstProse && block.top > firstProse.bottom,
      }),
    );
    return { block, score };
  });
  return ranked(candidates).map(({ block }) => block);
}

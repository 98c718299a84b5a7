import { unicode } from "../text/unicodePattern";
import { KIND_WORDS, has, named } from "./document/cues";
import type { Block, Document } from "./document/document";
import { findSalutation } from "./document/zones";
import { afterSubjectLabel, namesKind } from "./heading/findHeading";
import { hasIban, hasSum } from "./payment/withoutMoney";

const LETTER_LINES = 8;
const FULL_PAGE_WORDS = 150;
const STARTS_AS_TEXT = unicode`^[\p{L}\d£$€]`;

/** Letters, bills, notices and long receipts, as opposed to notes, lists, cards and labels. */
export function isDocument(document: Document, hasChatClocks: boolean): boolean {
  const { blocks, words } = document;
  const lines = blocks.flatMap((block) => block.lines);
  const salutation = findSalutation(document);
  const isLong = lines.length >= LETTER_LINES;
  const isFriendly = salutation === blocks[0] && !isLong;
  const isList = lines.filter(({ text }) => !STARTS_AS_TEXT.test(text)).length > lines.length / 2;
  const isChat = hasChatClocks && !blocks.some((each) => each.hasPostcode);
  const signs = [
    salutation,
    salutation && salutation !== blocks[0],
    isLong,
    isLong && blocks.some((each) => each.hasPostcode),
    ...(lines.length >= LETTER_LINES - 2 && blocks.some((each) => each.isProse)
      ? [
          blocks.some((each) => each.hasPostcode),
          blocks.some((block) => !block.isProse && namesKind(block)),
        ]
      : []),
    isLong && blocks.some(({ cues }) => has(cues, "total", "amountDue", "issued")),
    words.length > FULL_PAGE_WORDS && blocks.some(({ cues }) => has(cues, ...KIND_WORDS)),
    lines.length > 3 && blocks.some(({ words }) => words[0]?.is.closing),
    blocks.some(afterSubjectLabel),
  ];
  return signs.filter(Boolean).length >= 2 && !isFriendly && !isList && !isChat;
}

/** "Net 30" and "20 Tage netto". */
const isOnlyTerms = (blocks: Block[]) =>
  blocks.some(({ words, cues }) => words.length <= 4 && has(cues, "terms"));

/** "Please send 45 € to" and an account. */
export function asksForTransfer({ blocks, text }: Document): boolean {
  const cues = blocks.flatMap((block) => block.cues);
  return has(cues, "pay", "send", "amountDue") && (has(cues, "sortCode") || hasIban(text));
}

/** A few lines in a document's words, such as a text message from a clinic or the foot of a bill. */
export function isExcerpt(document: Document): boolean {
  const { blocks, sentences, text } = document;
  const cues = blocks.flatMap((block) => block.cues);
  const isAboutPaying = has(cues, "due", "pay", "bill", "issued");
  if (has(cues, "terms", "fromDocument") && (isAboutPaying || isOnlyTerms(blocks))) return true;
  if (asksForTransfer(document)) return true;
  if (sentences.length < 2) return false;
  // A sender writes sentences, and names the bill first. A note of one's own starts with "Pay".
  const [first] = named(cues, "bill", "total", "pay");
  const isFromSender = first && first.name !== "pay" && /[.!?]\s/.test(text);
  if (isFromSender && has(cues, "pay", "due", "ends") && hasSum(text)) return true;
  return has(cues, "appointment")
    ? has(cues, "cancelled", "moved", "anew")
    : has(cues, "due", "pay") &&
        has(cues, "issued", "objection", "closure", "we", "delivery", "ends", "reminder");
}

/** A poster or a short mail that asks for nothing in so many words still has its date, as a note does. */
export const isInformal = ({ words, blocks }: Document): boolean =>
  words.length < FULL_PAGE_WORDS &&
  !blocks.some(
    ({ zone, cues, words: [first] }) =>
      (zone === "recipient" && (first?.is.honorific || first?.is.addressee)) ||
      has(
        cues,
        "total",
        "amountDue",
        "bill",
        "receipt",
        "cancelled",
        "noAction",
        "collects",
        "paid",
      ),
  );

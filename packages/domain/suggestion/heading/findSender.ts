import { namesStreet } from "../document/address";
import { has, occurs } from "../document/cues";
import type { Block, Document } from "../document/document";
import { walk, walkTo } from "../document/neighbours";
import { ranked, tally, weighIfPromising } from "../document/weigh";
import { LARGE_PRINT, LINE_GAP, hasContact, isLabel } from "../document/zones";
import { foldWord } from "../languages/lexicon";
import { hasTag } from "../text/page";
import { isLowerCase, overlap } from "../text/word";
import { afterSubjectLabel, isFieldLabel, lineAbove, namesKind } from "./findHeading";
import { type Name, nameFrom, wholeName } from "./names";

const TOP_LINES = 4;
const WEB_ADDRESS = /(?:@|\b)[a-z\d-]{3,}(?:\.[a-z\d-]+)*\.[a-z]{2,7}\b/g;

/** The words that tell this name from others. */
const ownWords = ({ words, block }: Name) =>
  words.filter(
    (word) =>
      (word.text.length > 3 || (words.length > 1 && /^[A-Z]{3}$/.test(word.raw))) &&
      !word.is.joiner &&
      !word.is.subject &&
      !block.cues.some((cue) => overlap(cue, word)),
  );

/** The address beside a logo can start a little higher than the logo does. */
const isBesideLogo = ({ before, below, size }: Block) =>
  size < 1 &&
  [before, below?.before].some(
    (logo) => logo && logo.size > LARGE_PRINT && logo.words.length > 1 && !namesKind(logo),
  );

/** "12 College Green" is no college: it has a house number, and only the town follows. */
const isStreetLine = ({ text, below }: Block) =>
  /^\d+ /.test(text) &&
  below?.hasPostcode &&
  !/^\d/.test(below.text) &&
  !has(below.cues, "postBox");

/** What could say which party a block names. In a form, that stands a few rows further up. */
const labelsOf = (block: Block) => [
  block,
  block.above,
  block.before,
  block.before?.text.endsWith(":")
    ? walkTo(block.before, "above", ({ text }) => !text.endsWith(":"), 2 * LINE_GAP)
    : undefined,
];

/** Who sent the document. */
export function findSender(document: Document, salutation: Block | undefined): Name | undefined {
  const heading = lineAbove(salutation);
  const { blocks } = document;
  const head = blocks.filter(({ page, zone }) => page === blocks[0]?.page && zone !== "recipient");
  const top = Math.min(...head.map((block) => block.top));
  const web = blocks
    .filter(({ text }) => text.includes(".") && /\.[a-z]{2}/.test(text))
    .map(({ text }) => text.match(WEB_ADDRESS))
    .join()
    .replaceAll("-", "");
  const counts = tally(document.words.map(({ text }) => text));
  const recipient = new Set(
    blocks
      .filter(({ zone, words }) => zone === "recipient" && words.length > 1)
      .map(({ text }) => foldWord(text)),
  );

  const namesParties = occurs(document, "seller", "payee", "buyer");
  // No other line gathers enough evidence.
  const hasChance = (block: Block) =>
    (namesParties &&
      labelsOf(block).some((label) => label && has(label.cues, "seller", "payee"))) ||
    block.top < top + TOP_LINES ||
    block.size > LARGE_PRINT ||
    has(block.cues, "legalForm", "organisation") ||
    (web &&
      block.page === blocks[0]?.page &&
      block.words.some(({ text }) => text.length > 2 && web.includes(text)));

  const names = blocks.filter(hasChance).flatMap((block) => {
    if (block.words.every(({ digits }) => digits !== undefined)) return [];
    if (block.zone === "recipient" && block.cues.length === 0) return [];
    const isInBody = block.page !== blocks[0]?.page || (block.zone === "body" && block.isProse);
    if (isInBody && !has(block.cues, "legalForm")) return [];
    // A cell with a figure in it or beside it is an item or a label.
    if (
      block.zone === "table" &&
      (/\d/.test(block.text) || block.after?.isBareValue) &&
      !has(block.cues, "legalForm", "organisation")
    )
      return [];
    const isLabelled = isLabel(block, "seller") || isLabel(block, "payee");
    const first = isLabelled
      ? block.words.find(({ gap }) => gap.includes(":"))
      : block.words.find(
          ({ text }) => text.length > 2 || !/^(?:\D|\S\S?[)\]]) \S{3}/.test(block.text),
        );
    const name = nameFrom(first, block);
    return name && (name.hasLegalForm || !isInBody) ? name : [];
  });
  const largest = Math.max(
    ...names
      .filter(({ block }) => block !== heading && block.zone === "letterhead" && !namesKind(block))
      .map(({ block }) => block.size),
  );

  const firstName = names.find(
    ({ block }) =>
      block.top < top + TOP_LINES &&
      block.zone !== "recipient" &&
      (block === blocks[0] ||
        !(/\d/.test(block.text) || namesKind(block) || isFieldLabel(block))) &&
      !/^\d/.test(block.text) &&
      !isBesideLogo(block) &&
      !has(block.cues, "postBox"),
  );

  const candidates = names.map((name) => {
    const { block, words } = name;
    const cues = block.cues.filter((cue) => overlap(cue, name));
    const part = {
      words,
      cues,
      text: document.text.slice(name.start, name.end + 1).trim(),
    };
    const own = ownWords(name);
    const labels = namesParties ? labelsOf(block) : [];
    const isInHead = block.zone === "letterhead";
    const isOrganisation = has(cues, "organisation");
    const isRepeated = own.length > 0 && own.every(({ text }) => (counts.get(text) ?? 0) > 1);
    const beforeAddress =
      (block.end > name.end + 12 && block.isAddress) ||
      walk(block, "below", 2 * LINE_GAP, 2).some(
        (below) => below.zone !== "recipient" && below.lines.length < 3 && below.isAddress,
      );
    // "Elm Screening Hub" at the top is a name, although it holds a word for a kind of letter.
    const isSurelyName =
      isOrganisation ||
      name.hasLegalForm ||
      (name === firstName &&
        (isRepeated || (own.length > 0 && beforeAddress)) &&
        salutation &&
        block !== heading &&
        !has(cues, "bill"));
    const score = weighIfPromising(
      document,
      "sender",
      name,
      {
        sellerLabel: labels.some((label) => isLabel(label, "seller")),
        payeeLabel: labels.some((label) => isLabel(label, "payee")),
        legalForm: name.hasLegalForm,
        organisation: isOrganisation,
        inWebAddress: own.some(({ text }) => web.includes(text)),
        repeated: isRepeated,
        beforeAddress,
        inLetterhead: isInHead,
        atTop: block.page === blocks[0]?.page && block.top < top + TOP_LINES,
        firstName: name === firstName,
        largePrint: isInHead && block.size > LARGE_PRINT,
        largestPrint: isInHead && block.size > LARGE_PRINT && block.size === largest,
      },
      () => ({
        recipient:
          block.zone === "recipient" ||
          recipient.has(foldWord(block.text)) ||
          labels.some((label) => isLabel(label, "buyer")),
        heading:
          (block === heading && block !== blocks[0] && !name.hasLegalForm) ||
          afterSubjectLabel(block),
        tinyPrint: block.size < 0.5,
        topicWord: hasTag(name, "subject") && !isSurelyName,
        commonWords:
          own.length === 0 &&
          words.every((word) => cues.some((cue) => overlap(cue, word))) &&
          !name.hasLegalForm,
        kindWord: namesKind(part) && !isSurelyName,
        department: has(cues, "department"),
        fieldLabel: isFieldLabel(part) && !name.hasLegalForm,
        address:
          !name.hasLegalForm &&
          (!isOrganisation || isStreetLine(block)) &&
          (words[0]?.digits !== undefined ||
            (words.at(-1)?.next.digits !== undefined && namesStreet(name)) ||
            (has(cues, "contact") && block.size <= LARGE_PRINT) ||
            hasContact(part)),
        sentence:
          (block.isProse && !name.hasLegalForm && !block.isAddress) ||
          (words[0]?.is.joiner && isLowerCase(words[0])) ||
          words[0]?.is.salutation ||
          words[0]?.is.closing ||
          words[0]?.is.month,
        slogan:
          words.filter((word) => isLowerCase(word) && word.text.length > 3).length > 1 &&
          !isOrganisation,
      }),
    );
    return { name, score };
  });
  const [best] = ranked(candidates);
  return best && wholeName(best.name, document);
}

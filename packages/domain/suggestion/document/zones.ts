import { groupBy } from "../../lib/groupBy";
import { isAllCapitals } from "../../text/letters";
import { hasTag } from "../text/page";
import { isLowerCase } from "../text/word";
import { has } from "./cues";
import { type Block, type Document, lettered } from "./document";
import { gapBetween, neighbourOf, walk } from "./neighbours";
import { ENDS_IN_SUM } from "./paragraphs";
import { ranked, weighIfPromising } from "./weigh";

export const LARGE_PRINT = 1.18;
export const SMALL_PRINT = 0.88;
const SALUTATION_WORDS = 10;
const PARTIES = ["buyer", "seller", "payee"] as const;
const ADDRESS_LINES = 5;
// In line heights.
export const LINE_GAP = 1.1;
const FOOTER_HEIGHT = 4;
const FULL_PAGE = 35;

export const isSmallPrint = ({ zone }: Block): boolean => zone === "terms" || zone === "footer";

export const hasContact = ({ text, cues }: Pick<Block, "text" | "cues">): boolean =>
  /@|www\.|\w\.[a-z]{2,3}$|^\W*\+?[\d ()/-]{10,}$|: [+(0][\d ()]{10,}$/.test(text) ||
  (has(cues, "contact") && /\d{3}/.test(text));

/** An address can start like a salutation ("Madame Verdurier"), but has no comma. */
export function findSalutation({ blocks }: Document): Block | undefined {
  return blocks.find((block) => {
    const { page, words, text } = block;
    const is = words[0]?.is;
    if (page > 0 || !is || is.closing || !(is.salutation || is.greeting)) return false;
    const pauses = words.slice(0, SALUTATION_WORDS).some(({ next }) => /^[,:!]/.test(next.gap));
    if (is.honorific) return pauses && !/\d/.test(text.slice(0, 40));
    if (
      !pauses &&
      walk(block, "below", LINE_GAP, 3).some((line) => !line.isProse && line.hasPostcode)
    )
      return false;
    return is.salutation || (words.length <= 4 && text.endsWith(","));
  });
}

/** The lines of the address that ends on this one, from the top. */
function addressEndingOn(last: Block): Block[] {
  const lines = [last];
  for (const block of walk(last, "above", 2.2 * LINE_GAP, ADDRESS_LINES)) {
    const isAligned =
      Math.abs(block.left - last.left) < 3 || Math.abs(block.right - last.right) < 3;
    if (!isAligned || block.hasPostcode || hasContact(block) || block.size > 1.3 * last.size) break;
    lines.unshift(block);
    if (
      isLabel(block, "buyer") ||
      isLabel(block, "seller") ||
      (block.words[0]?.is.honorific && !block.above?.words[0]?.is.honorific)
    )
      break;
  }
  return lines;
}

/** Whether a block only says who is named beside it or below it. */
export function isLabel(block: Block | undefined, party: (typeof PARTIES)[number]): boolean {
  if (!block?.cues.length || block.cues[0]?.first !== block.words[0]) return false;
  const cue = block.cues.find(({ name, first }) => name === party && first === block.words[0]);
  return cue !== undefined && /^ ?[:/·\n-]/.test(cue.last.next.gap);
}

/** Every address that is labelled as the reader's, and the likeliest of the others. */
function findRecipient(document: Document, head: Block[]): Block[] {
  const greeted = head
    .filter(({ words }) => {
      const is = words[0]?.is;
      return (is?.salutation || is?.greeting) && !is.honorific;
    })
    .flatMap(({ words }) => words.slice(1, 5))
    .filter((word) => !isLowerCase(word) && word.text.length > 2);
  const ends = head.filter(
    (block) =>
      !block.isProse &&
      (block.hasPostcode ||
        (block.isAddress &&
          !walk(block, "below", 2 * LINE_GAP, 3).some((each) => each.hasPostcode))),
  );
  const addresses = ends.map((last) => {
    const lines = addressEndingOn(last);
    const first = lines[0] ?? last;
    const label = [first, first.above, first.before, first.before?.above].find(
      (block) => block?.cues.length && PARTIES.some((party) => isLabel(block, party)),
    );
    const below = neighbourOf(last, "below", LINE_GAP);
    const isLabelled = isLabel(label, "buyer");
    const score = weighIfPromising(
      document,
      "recipient",
      first,
      {
        nameAboveAddress: lines.length > 1 && !first.isAddress,
        person: lines.some(({ words }) => words[0]?.is.honorific || words[0]?.is.addressee),
        greeted: lines
          .slice(0, 2)
          .some(({ words }) =>
            words.some((word) => greeted.some((name) => name !== word && name.text === word.text)),
          ),
        buyerLabel: isLabelled,
        capitals: lines.length > 2 && lines.every(({ text }) => isAllCapitals(text)),
      },
      () => ({
        postBox: lines.some(({ cues }) => has(cues, "postBox")),
        sellerLabel: label && !isLabelled,
        organisation: has(first.cues, "organisation", "legalForm", "department"),
        contactBelow: below && hasContact(below),
        underLogo: walk(first, "above", LINE_GAP, 2).some(({ size }) => size > 1.3 * first.size),
        firstOnPage: first.text === head[0]?.text,
      }),
    );
    // The town or the country can follow.
    const isTown =
      below?.lines[0]?.box &&
      gapBetween(last, below) < LINE_GAP / 2 &&
      below.words.length <= 3 &&
      below.cues.length === 0;
    return { lines: isTown ? [...lines, below] : lines, isLabelled, score };
  });
  return ranked(addresses.reverse()).flatMap(({ lines, isLabelled }, index) =>
    isLabelled || index === 0 ? lines : [],
  );
}

/** Labels and their values, as opposed to a letterhead's name and address. */
const isInformation = (block: Block) =>
  !block.isAddress &&
  (/\d|:$/.test(block.text) || hasTag(block, "reference")) &&
  !hasContact(block);

function markPage(blocks: Block[], bodyTop: number) {
  const top = Math.min(...blocks.map((block) => block.top));
  const bottom = Math.max(...blocks.map((block) => block.bottom));
  blocks.forEach((block) => {
    const { isProse, before, after } = block;
    const isSmall = block.size < SMALL_PRINT;
    if (block.bottom <= bodyTop) block.zone = isInformation(block) ? "information" : "letterhead";
    else if (isSmall && bottom - top > FULL_PAGE && block.top > bottom - FOOTER_HEIGHT)
      block.zone = "footer";
    else if (isSmall && isProse) block.zone = "terms";
    else if (!isProse && ((before && !before.isProse) || (after && !after.isProse)))
      block.zone = "table";
  });
}

/** Gives every block its zone, apart from the heading, which is chosen among them afterwards. */
export function markZones(document: Document, salutation: Block | undefined) {
  const pages = [...groupBy(document.blocks, ({ page }) => page).values()];
  const [first = []] = pages;
  const opening = first.find(
    (block) =>
      block === salutation ||
      (block.isProse &&
        block.size >= SMALL_PRINT &&
        /[.:]$/.test(block.text) &&
        !block.isAddress) ||
      (ENDS_IN_SUM.test(block.text) &&
        lettered(block.words).length <= 1 &&
        block.words.length < 5 &&
        !/\d\.\d+\.\d/.test(block.text)),
  );
  for (const page of pages)
    markPage(page, (page === first && opening?.top) || Number.NEGATIVE_INFINITY);
  for (const block of findRecipient(
    document,
    first.filter(({ top }) => top < (first[0]?.top ?? 0) + FULL_PAGE),
  ))
    block.zone = "recipient";
}

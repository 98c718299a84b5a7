import { foldText } from "../search/foldText";
import type { ReadingContext } from "../suggestion/dates/readingContext";
import type { Block, PageText } from "../suggestion/document/document";
import { neighbourOf } from "../suggestion/document/neighbours";
import { parseDocument } from "../suggestion/document/parseDocument";
import { findSalutation, markZones } from "../suggestion/document/zones";
import { findSender } from "../suggestion/heading/findSender";
import { isDocument } from "../suggestion/isDocument";
import { unicode } from "../text/unicodePattern";
import { type Pausable, pausableFlatMap } from "../time/pausable";
import type { Contact } from "./contact";
import { CALLING, OTHER_NUMBER, OTHER_PURPOSE } from "./contactWords";
import { findAddress } from "./findAddress";
import { type Link, findLinks } from "./findLinks";
import { countriesOf } from "./letterCountry";

/** Later pages are small print, with the numbers of other bodies. */
const CONTACT_PAGES = 2;

/** `lead` is what introduces it, and `context` its sentence with the heading above. Both are folded. */
type Mention = { link: Link; block: Block; lead: string; context: string };

// A question belongs with its answer: "Smell gas? Call…".
const SENTENCE_END = unicode`(?<=\p{Ll}{3}|\d)[.!] (?=\p{Lu})`;

const asLabel = (cell?: Block) =>
  cell && !cell.isProse && !/\d{4}/.test(cell.text) ? cell.text : "";

function mentionsIn(block: Block, locale: string, origins: string[]): Mention[] {
  const { text, before } = block;
  return findLinks(text, locale, origins).map((link, index, all) => {
    const heading = asLabel(neighbourOf(block, "above", 1.5));
    const isBeside = before && before.zone !== "recipient" && block.left - before.right < 20;
    const opening =
      text
        .slice(all[index - 1]?.end, link.start)
        .split(SENTENCE_END)
        .at(-1) ?? "";
    const lead = /\p{sc=Latin}/u.test(opening) ? opening : (isBeside && asLabel(before)) || heading;
    const [rest] = all[index + 1] ? [link.label] : text.slice(link.start).split(SENTENCE_END);
    return { link, block, lead: foldText(lead), context: foldText(`${heading} ${lead} ${rest}`) };
  });
}

const isInHead = ({ zone }: Block) => zone === "letterhead" || zone === "information";

/** Zero or less rules it out. */
function scoreNumber({ link, block, lead }: Mention): number {
  const label = lead.trim().split(" ").slice(-2).join(" ");
  const isFax = /fax/.test(lead) || /^ ?\(fax\)/i.test(block.text.slice(link.end));
  if (isFax || (OTHER_NUMBER.test(label) && !CALLING.test(label))) return 0;
  const looksLikeOne =
    /^(?:\+|\(|0[1-9]).*[ ./-]|^(?:1-)?\d{3}-\d{3}-\d{4}$|^[89]\d\d \d{3} \d{3}$/.test(link.text);
  if (!CALLING.test(lead) && !looksLikeOne) return 0;
  return 1 + 2 * Number(isInHead(block)) + Number(CALLING.test(lead));
}

function scoreLink({ link, block }: Mention, sender: string[], reader: string[]): number {
  const address = foldText(link.label);
  if (link.kind === "mail" && reader.some((name) => address.split("@")[0]?.includes(name)))
    return 0;
  // Recognition can put a space after a dot, and what follows it is then another site.
  if (/[a-z\d][.@-] $/.test(block.text.slice(0, link.start)) && !link.text.includes("www"))
    return 0;
  // One that lacks the sender's name may be misread, or be no address at all.
  if (sender.some((name) => address.includes(name))) return 2 + Number(isInHead(block));
  return Number(isInHead(block) && /^www\.|^http|@/.test(block.text.slice(link.start, link.end)));
}

const namesIn = (words: { text: string }[] = []) =>
  words.map(({ text }) => foldText(text)).filter((name) => /^\p{sc=Latin}{4}/u.test(name));

/** How to reach whoever sent a letter or gave a card: at most one contact of each kind. */
export function* findContacts(pages: PageText[], context: ReadingContext): Pausable<Contact[]> {
  const document = yield* parseDocument(pages.slice(0, CONTACT_PAGES), context);
  if (!document) return [];
  const { blocks } = document;
  const salutation = findSalutation(document);
  // A card or a note has no recipient: all of it is about the other side.
  const isLetter = isDocument(document, false);
  if (isLetter) markZones(document, salutation);
  else for (const block of blocks) block.zone = "letterhead";

  const sender = namesIn(findSender(document, salutation)?.words);
  const reader = namesIn(blocks.find(({ zone, words }) => zone === "recipient" && words[1])?.words);
  const origins = countriesOf(document);
  const found = yield* pausableFlatMap(blocks, (block) =>
    block.zone === "recipient" ? [] : mentionsIn(block, context.locale, origins),
  );
  const mentions = found.filter((mention) => !OTHER_PURPOSE.test(mention.context));

  const best = (kind: Contact["kind"]) =>
    mentions
      .filter(({ link }) => link.kind === kind)
      .map((mention) => ({
        link: mention.link,
        score: kind === "phone" ? scoreNumber(mention) : scoreLink(mention, sender, reader),
      }))
      .sort((a, b) => b.score - a.score)
      .find(({ score }) => score > 0)?.link;
  return [
    best("phone"),
    findAddress(blocks, isLetter ? sender : []),
    best("web"),
    best("mail"),
  ].flatMap((each) => each ?? []);
}

import { has, named, sentencesWith } from "../document/cues";
import type { Block, Cue, Document, Sentence } from "../document/document";
import { overlap } from "../text/word";
import { LABELS, NUMBER_LABELS } from "./findCodes";

// In letters.
export const LABEL_REACH = 14;
export const ACCOUNTS = ["account", "ownAccount"];
/** These stand before "number" and name none. */
const POSSESSIVE = /^(?:your|(?:ihr|dein|unser)er?|[nv]otre|[nv](?:ue|o)str[oa]|[st]uo|jouw|onze)$/;

/** In the head of a bill, "Quote ref:" labels the number of an estimate and asks for nothing. */
export const namesEstimate = (block: Block | undefined) =>
  block?.zone === "information" && /^quote \w+\.?(?::|$)/i.test(block.text);

/** The numbers that the document asks the payer to quote: "please quote the invoice number". */
export const askedFor = (document: Document, givesCode: (request: Cue) => boolean): Cue[] =>
  sentencesWith(document, "quote", "paymentReference").flatMap(({ cues, block }) => {
    const [request] = named(cues, "quote", "paymentReference");
    const isAboutPaying =
      request &&
      has(
        [...block.cues, ...(block.above?.cues ?? [])],
        "pay",
        "payee",
        "due",
        "reference",
        "paymentReference",
      );
    if (!isAboutPaying || givesCode(request) || namesEstimate(block)) return [];
    // "Invoice" and "account" name a number only beside that word.
    const isNumber = ({ name, start, end }: Cue) =>
      (name !== "bill" && !ACCOUNTS.includes(name)) ||
      named(cues, "number").some((cue) => cue.start <= end + 1 && cue.end >= start - LABEL_REACH);
    const distanceOf = ({ start }: Cue) => Math.abs(start - request.end);
    const isRuledOut = ({ first }: Cue) =>
      named(cues, "negation").some(({ last }) => last.next.next === first);
    // Any word can name a number: "your plot number", "il numero dell'avviso".
    const others = named(cues, "number")
      .flatMap(({ first, last: { next } }) =>
        next.is.of || /^['’]$/.test(next.next.gap) ? [first.previous, next.next] : [first.previous],
      )
      .filter(
        ({ text, is }) => text.length > (is.common || is.joiner ? 3 : 2) && !POSSESSIVE.test(text),
      )
      .map(
        (word): Cue => ({
          name: "number",
          first: word,
          last: word,
          start: word.start,
          end: word.end,
        }),
      )
      .filter((other) => !named(cues, ...LABELS, "ownAccount").some((cue) => overlap(cue, other)));
    const unusual = named(cues, "otherNumber")
      .filter(({ last }) => /(?:number|nummer)$/.test(last.text) && !last.next.digits)
      .map((cue): Cue => ({ ...cue, name: "number" }));
    return [...named(cues, ...NUMBER_LABELS, "ownAccount"), ...others, ...unusual]
      .filter((cue) => isNumber(cue) && !isRuledOut(cue))
      .sort((a, b) => distanceOf(a) - distanceOf(b))
      .slice(0, 1);
  });

/** A request, or a field for the transfer's text. Some languages use its word for a table's head. */
export const asksForReference = ({ cues, block }: Sentence) =>
  !namesEstimate(block) &&
  (has(cues, "quote", "ask") || (!block.isProse && !has(cues, "furniture")));

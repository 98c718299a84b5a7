import type { Pausable } from "../time/pausable";
import { chooseDate, findDemands } from "./deadlines/chooseDate";
import { findMentions } from "./deadlines/mentions";
import { type DueCandidate, offeredDates } from "./deadlines/offeredDates";
import { findOwnDate } from "./deadlines/ownDate";
import { resolveDates } from "./deadlines/resolveDates";
import { weighDates } from "./deadlines/weighDates";
import { blocksWith, has, named, occurs } from "./document/cues";
import type { Document, Source, Zone } from "./document/document";
import { findSalutation, markZones } from "./document/zones";
import { type Title, documentTitles } from "./heading/documentTitle";
import { findHeadings } from "./heading/findHeading";
import { findSender } from "./heading/findSender";
import { ownDescription } from "./heading/ownDescription";
import { textOf } from "./heading/wording";
import type { CueName } from "./languages/postWords";
import { findAmounts } from "./payment/findAmounts";
import { isSettled as weighSettled } from "./payment/isSettled";
import type { Instalment, PaymentReading } from "./payment/paymentReading";
import { asksForMoney, findInstalments, readPayment } from "./payment/readPayment";

/** A bill to pay, an appointment or event, something to send or renew, or nothing to do. */
export type DocumentKind = "bill" | "appointment" | "form" | "nothing";

export type DocumentFacts = {
  kind: DocumentKind;
  /** Without its legal form: "Birch Plumbing". */
  sender: string | null;
  /** The day on which it was written. */
  ownDate: string | null;
  /** It is about money, but that is paid, collected by direct debit or in credit. */
  hasNothingToPay: boolean;
  isInCredit: boolean;
  /** For the proposed date. Only a document that must be paid by hand has one. */
  payment: PaymentReading | null;
  /** From the proposed one on. Empty where there is only one sum to pay. */
  instalments: Instalment[];
  /** The "2" of "Page 1 of 2". */
  statedPages: number | null;
  /** Paragraphs, headings and cells, in reading order. */
  blocks: (Source & { zone: Zone; text: string })[];
};

const KINDS = { pay: "bill", attend: "appointment", send: "form", renew: "form" } as const;
const WORDS_FOR_KIND: Record<DocumentKind, CueName[]> = {
  bill: ["bill", "reminder"],
  appointment: ["appointment"],
  form: ["renew", "form"],
  nothing: [],
};

function findStatedPages(document: Document): number | null {
  const counts = blocksWith(document, "page").flatMap(({ cues, after, text, start }) =>
    named(cues, "page").flatMap(({ end }) => {
      const rest = text.slice(end - start).replace(/^\W+/, "") || (after?.text ?? "");
      return /^\d\d? ?(?:\/|of|von|sur|de|di|van) ?(\d\d?)\b/i.exec(rest)?.[1] ?? [];
    }),
  );
  return counts.length > 0 ? Math.max(...counts.map(Number)) : null;
}

/**
 * What a letter, bill or notice asks of its reader. The first of `dates` is proposed if `isDue`.
 * A message that `asksForTransfer` is a bill without calling itself one.
 */
export function* readDocument(
  document: Document,
  asksForTransfer = false,
): Pausable<{
  titles: Title[];
  dates: DueCandidate[];
  isDue: boolean;
  facts: DocumentFacts;
}> {
  const today = document.now.date;
  const salutation = findSalutation(document);
  markZones(document, salutation);
  yield;
  const sender = findSender(document, salutation);
  yield;
  const headings = findHeadings(document, salutation, sender?.block);
  const heading = ownDescription(document, headings);
  if (headings[0]) headings[0].zone = "heading";

  const { mentions, times } = yield* findMentions(document);
  const own = yield* findOwnDate(document, mentions);
  const days = mentions.filter(({ phrase }) => phrase);
  const amounts = yield* findAmounts(document, [...days, ...times]);
  const isSettled = weighSettled(document, heading, amounts, own?.date);
  const others = mentions.filter((mention) => mention !== own?.mention);
  const background = { written: own?.date ?? today, heading, amounts, isSettled };
  const resolved = yield* resolveDates(document, others, times, background);
  const dates = yield* weighDates(document, resolved, background);
  const demands = findDemands(dates, isSettled, today);
  const chosen = chooseDate(demands, heading, today);

  const isBill =
    amounts.length > 0 &&
    (asksForTransfer ||
      has(heading, "amountDue", "invoiceNumber") ||
      has(headings[0]?.cues ?? heading, "bill", "reminder"));
  const kind = chosen ? KINDS[chosen.action] : isBill && !isSettled ? "bill" : "nothing";
  const name = sender ? textOf(sender.words, document, "name") : null;
  const mustPay = !isSettled && asksForMoney(chosen, isBill, amounts);
  const instalments = mustPay ? findInstalments(demands, chosen) : [];
  const bill = { document, amounts, dates, demands, instalments, asksForTransfer };

  return {
    titles: documentTitles(document, sender, name, {
      headings,
      salutation,
      request: chosen?.sentence,
      kindWords: WORDS_FOR_KIND[isBill && kind === "nothing" ? "bill" : kind],
      cuts: [...days, ...amounts],
    }),
    dates: offeredDates(document, dates, { chosen, demands, instalments, isSettled }),
    isDue: Boolean(chosen),
    facts: {
      kind,
      sender: name,
      ownDate: own?.date ?? null,
      hasNothingToPay:
        isSettled &&
        kind === "nothing" &&
        (isBill ||
          has(heading, "receipt") ||
          amounts.some(({ wide }) => has(wide, "collects", "credit", "total"))),
      isInCredit: isSettled && isBill && occurs(document, "credit"),
      ...(mustPay
        ? yield* readPayment(bill, chosen, sender, days)
        : { payment: null, instalments: [] }),
      statedPages: findStatedPages(document),
      blocks: document.blocks.map(({ zone, text, page, lines }) => ({
        zone,
        text,
        page,
        boxes: lines.map(({ box }) => box).filter((box) => box !== undefined),
      })),
    },
  };
}

import { KIND_WORDS, blocksWith, has, named } from "../document/cues";
import type { Block, Cue, Document } from "../document/document";
import { isSmallPrint } from "../document/zones";

/** What a document calls itself: in its headings or, failing that, in its labels and its opening. */
export function ownDescription(document: Document, headings: Block[]): Cue[] {
  const { blocks } = document;
  // An invoice can cite its quotation, and a remittance advice the invoices that it pays.
  const main = named(headings[0]?.cues ?? [], "bill", "receipt");
  const isCited = ({ name }: Cue) =>
    (name === "bill" || name === "receipt") && main.length > 0 && !has(main, name);
  const cues = headings
    .filter(
      (block, index) => index === 0 || block.zone === "letterhead" || block.zone === "information",
    )
    .flatMap((block) => block.cues)
    .filter((cue) => !isCited(cue));
  if (has(cues, "bill", "reminder", "appointment", "form", "receipt", "renew", "ask")) return cues;
  const labels = blocks
    .filter((block) => block.page === 0 && !block.isProse)
    .flatMap((block) => block.cues);
  const firstProse = blocks.find((block) => block.zone === "body" && block.isProse);
  const opening = firstProse?.cues ?? [];
  // Every date is compared with these cues, so the later pages give only their first.
  const body = blocksWith(document, "paymentReference")
    .filter((block) => !isSmallPrint(block))
    .filter((_, index, all) => (all[index - 1]?.page ?? 0) <= (firstProse?.page ?? 0))
    .flatMap((block) => block.cues);
  const [firstBill] = named(labels, "bill");
  return [
    ...cues,
    // A letter that explains how to transfer money wants some.
    ...named(body, "paymentReference").map((cue): Cue => ({ ...cue, name: "pay" })),
    ...named(labels, "receipt").filter(({ start }) => start === firstBill?.start),
    ...named(labels, "amountDue", "bill", "invoiceNumber"),
    ...(has(cues, "notice", "objection") ? [] : named(opening, "ends")),
    ...named(opening, ...KIND_WORDS, "renew").filter(({ name }) => name !== "receipt"),
  ];
}

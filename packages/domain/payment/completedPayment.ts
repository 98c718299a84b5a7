import type { Instant } from "../time/wallTime";
import { EMPTY_PAYMENT, PAYMENT_FIELDS, type Payment, type PaymentField } from "./paymentSchema";

/**
 * Fills in what a payment lacks from the pages that were added `since`, or gives null if they add
 * nothing. Where they contradict a page that is no longer there, that was another bill, and all that
 * was read on it goes.
 */
export function completedPayment(
  before: Payment | null,
  found: Payment,
  pages: { filePath: string; createdAt: Instant }[],
  since: Instant,
): Payment | null {
  const paths = pages.map(({ filePath }) => filePath);
  const newPaths = pages.flatMap(({ filePath, createdAt }) => (createdAt >= since ? filePath : []));
  const payment = { ...(before ?? EMPTY_PAYMENT), sources: { ...before?.sources } };
  const isNew = (field: PaymentField) => newPaths.includes(found.sources[field]?.filePath ?? "");
  const ofLostPages = PAYMENT_FIELDS.filter((field) => {
    const source = payment.sources[field];
    return source?.filePath && !paths.includes(source.filePath);
  });
  // A name can be written in many ways.
  const differs = (field: PaymentField) => field !== "payee" && found[field] !== payment[field];
  if (ofLostPages.filter(isNew).some(differs)) {
    for (const field of ofLostPages) {
      payment[field] = null;
      payment.sources[field] = undefined;
    }
    if (ofLostPages.includes("amount")) payment.instalments = [];
  }

  const lacking = PAYMENT_FIELDS.filter((field) => !payment[field] && isNew(field));
  for (const field of lacking) {
    payment[field] = found[field];
    payment.sources[field] = found.sources[field];
  }
  const hasNewAmount = lacking.includes("amount");
  if (hasNewAmount) payment.currency = found.currency;
  if ((hasNewAmount || !before) && payment.instalments.length === 0)
    payment.instalments = found.instalments;
  return lacking.length > 0 ? payment : null;
}

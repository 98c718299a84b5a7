import type { Instant } from "../time/wallTime";
import { fieldsReadOn, withoutValuesOn } from "./pageValues";
import { paymentOn } from "./paymentOn";
import { EMPTY_PAYMENT, PAYMENT_FIELDS, type Payment, type PaymentField } from "./paymentSchema";

const SUM_FIELDS: PaymentField[] = ["amount", "reference"];

/** A payment, or one of its instalments. */
type Values = Partial<Payment> & Pick<Payment, "amount" | "sources">;

/** Puts what a payment code says in place of what was read from the print. Typed values stay. */
function withCode<Read extends Values>(read: Read, found?: Values): Read {
  if (!found) return read;
  // A code for another sum belongs to another instalment.
  const isSameSum = [null, found.amount, found.sources.amount?.printed].includes(read.amount);
  let values = read;
  for (const field of PAYMENT_FIELDS) {
    const [before, source] = [read.sources[field], found.sources[field]];
    const beatsPrint = before && !before.isFromCode && source?.isFromCode;
    if (beatsPrint && (isSameSum || !SUM_FIELDS.includes(field)))
      values = {
        ...values,
        [field]: found[field],
        sources: { ...values.sources, [field]: source },
      };
  }
  return values;
}

/**
 * Fills in what a payment lacks from the pages that were added `since`, or gives null if they add
 * nothing. Where they contradict a page that is no longer there, that was another bill, and all that
 * was read on it goes. A payment code that was not read before beats the print.
 */
export function completedPayment(
  before: Payment | null,
  found: Payment,
  pages: { filePath: string; createdAt: Instant }[],
  since: Instant,
): Payment | null {
  const paths = pages.map(({ filePath }) => filePath);
  const newPaths = pages.flatMap(({ filePath, createdAt }) => (createdAt >= since ? filePath : []));
  const known = before ?? EMPTY_PAYMENT;
  const isNew = (field: PaymentField) => newPaths.includes(found.sources[field]?.filePath ?? "");
  const isLost = (path: string) => !paths.includes(path);
  // A name can be written in many ways.
  const differs = (field: PaymentField) => field !== "payee" && found[field] !== known[field];
  const isAnotherBill = fieldsReadOn(known, isLost).filter(isNew).some(differs);
  const kept = isAnotherBill ? withoutValuesOn(known, isLost) : known;
  const payment = { ...kept, sources: { ...kept.sources } };

  const lacking = PAYMENT_FIELDS.filter((field) => !payment[field] && isNew(field));
  for (const field of lacking) {
    payment[field] = found[field];
    payment.sources[field] = found.sources[field];
  }
  const hasNewAmount = lacking.includes("amount");
  if (hasNewAmount) payment.currency = found.currency;
  if ((hasNewAmount || !before) && payment.instalments.length === 0) {
    payment.instalments = found.instalments;
    payment.instalmentDate = found.instalmentDate;
  } else if (lacking.includes("reference"))
    payment.instalments = payment.instalments.map((instalment) => {
      if (instalment.reference) return instalment;
      const { reference, sources } = paymentOn(found, instalment.date);
      return {
        ...instalment,
        reference,
        sources: { ...instalment.sources, reference: sources.reference },
      };
    });

  const coded = withCode(payment, found);
  if (coded.amount !== payment.amount) coded.currency = found.currency;
  const instalments = payment.instalments.map((each) =>
    withCode(
      each,
      found.instalments.find(({ date }) => date === each.date),
    ),
  );
  const isBeaten =
    coded !== payment || instalments.some((each) => !payment.instalments.includes(each));
  return lacking.length > 0 || isBeaten ? { ...coded, instalments } : null;
}

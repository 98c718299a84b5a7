import type { Instant } from "../time/wallTime";
import { type Values, fieldsOfLostPages, needsLostPages } from "./pageValues";
import { withoutPlan } from "./paymentOn";
import {
  ACCOUNT_FIELDS,
  EMPTY_PAYMENT,
  PAYMENT_FIELDS,
  type Payment,
  type PaymentField,
  SUM_FIELDS,
  type ValueSource,
  isEmptyPayment,
} from "./paymentSchema";

/** The files of a task's pages. */
type Pages = { paths: string[]; newPaths: string[] };

const isOnNewPage = (source: ValueSource | undefined, { newPaths }: Pages) =>
  newPaths.includes(source?.codePath ?? source?.filePath ?? "");

/** A code on a new page beats the print. One for another sum belongs to another instalment. */
function isBeaten(known: Values, found: Values, field: PaymentField, pages: Pages) {
  const [source, other] = [known.sources[field], found.sources[field]];
  if (!source || source.codePath || !other?.codePath || !isOnNewPage(other, pages)) return false;
  const isSameSum = [null, found.amount, found.sources.amount?.printed].includes(known.amount);
  return isSameSum || !SUM_FIELDS.some((each) => each === field);
}

/** A new photo may miss a value, but only another bill has another. */
function isAnotherBill(known: Payment, found: Payment, pages: Pages): boolean {
  const lost = fieldsOfLostPages(known, pages.paths);
  if (isEmptyPayment(found)) return lost.length > 0;
  const compared = PAYMENT_FIELDS.filter(
    (field) =>
      found[field] &&
      (lost.includes(field) ||
        (known.sources[field]?.isCarriedOver && isOnNewPage(found.sources[field], pages))),
  );
  // A name can be written in many ways, so it counts only where there is nothing else.
  const telling = compared.length > 1 ? compared.filter((field) => field !== "payee") : compared;
  // The page of last month's sum was replaced by a bill, which is this month's even if it is hard to read.
  const isNextBill =
    lost.includes("amount") && known.sources.amount?.isCarriedOver && !found.amount;
  return isNextBill || telling.some((field) => found[field] !== known[field]);
}

/** Of what was carried over, another bill leaves a typed reference, and the account unless it has one. */
function outlastsBill(known: Values, found: Values | undefined, field: PaymentField): boolean {
  const { filePath, wasTyped } = known.sources[field] ?? {};
  if (field === "amount") return false;
  if (field === "reference") return Boolean(wasTyped);
  return Boolean(filePath) && !ACCOUNT_FIELDS.some((each) => found?.[each]);
}

function completed<Each extends Values>(
  known: Each,
  found: Values | undefined,
  pages: Pages,
  isOtherBill: boolean,
): Each {
  const values = { ...known, sources: { ...known.sources } };
  const lost = fieldsOfLostPages(known, pages.paths);
  function set(field: PaymentField, value: string | null, source?: ValueSource) {
    Object.assign(values, { [field]: value });
    values.sources[field] = source;
  }
  for (const field of PAYMENT_FIELDS) {
    const [value, source] = [found?.[field], found?.sources[field]];
    const { isCarriedOver, discountEnds } = known.sources[field] ?? {};
    const isLost = lost.includes(field);
    const isOpen = !known[field] || isCarriedOver;
    const isWanted = isOpen
      ? isOnNewPage(source, pages)
      : found && isBeaten(known, found, field, pages);
    if (value && (isWanted || isLost)) set(field, value, source);
    else if (isOtherBill && (isLost || (isCarriedOver && !outlastsBill(known, found, field))))
      set(field, null);
    else if (isLost) {
      const kept = known[field] ?? null;
      set(field, kept, kept ? { boxes: [], isCarriedOver: true, discountEnds } : undefined);
    }
  }
  return values;
}

/**
 * A task's payment after its pages have changed. `found` is what they say now, and is empty where
 * they say that there is nothing to pay. Those that were added `since` fill in what it lacks, and
 * what was read on a page that is gone is taken from the others. What was typed for this date stays.
 */
export function completedPayment(
  before: Payment | null,
  found: Payment | null,
  taskPages: { filePath: string; createdAt: Instant }[],
  since: Instant,
): Payment | null {
  const known = before ?? EMPTY_PAYMENT;
  const paths = taskPages.map(({ filePath }) => filePath);
  const newPaths = taskPages.flatMap(({ filePath, createdAt }) =>
    createdAt >= since ? filePath : [],
  );
  const pages = { paths, newPaths };
  const isOtherBill = found !== null && isAnotherBill(known, found, pages);

  const payment = completed(known, found ?? undefined, pages, isOtherBill);
  if (isEmptyPayment(payment)) return needsLostPages(known, paths) ? null : before;
  const hasNewAmount = payment.amount !== null && payment.amount !== known.amount;
  if (found && hasNewAmount) payment.currency = found.currency;

  const isPlanLost = known.instalments.some(
    (each) =>
      fieldsOfLostPages(each, paths).includes("amount") ||
      (isOtherBill && each.sources.amount?.isCarriedOver),
  );
  const takesPlan = known.instalments.length > 0 ? isPlanLost : hasNewAmount || !before;
  const { instalments: plan, instalmentDate } = takesPlan && found?.instalments[0] ? found : known;
  const instalments = plan.map((each) => {
    const onItsDate = ({ date }: typeof each) => date === each.date;
    const own = known.instalments.find(onItsDate);
    return own ? completed(own, found?.instalments.find(onItsDate), pages, isOtherBill) : each;
  });
  return isPlanLost && instalments.every(({ amount }) => !amount)
    ? withoutPlan(payment)
    : { ...payment, instalments, instalmentDate };
}

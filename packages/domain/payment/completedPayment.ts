import type { Instant } from "../time/wallTime";
import { type Values, fieldsOfLostPages, needsLostPages } from "./pageValues";
import { withoutPlan } from "./paymentOn";
import {
  EMPTY_PAYMENT,
  PAYMENT_FIELDS,
  type Payment,
  type PaymentField,
  type ValueSource,
  isEmptyPayment,
} from "./paymentSchema";

const SUM_FIELDS: PaymentField[] = ["amount", "reference"];

/** The files of a task's pages. `heir` takes over what was read on a lost page, and is not read again. */
type Pages = { paths: string[]; newPaths: string[]; heir?: string };

/** A code on a new page beats the print. One for another sum belongs to another instalment. */
function isBeaten(known: Values, found: Values, field: PaymentField, { newPaths }: Pages) {
  const source = known.sources[field];
  if (!source || source.codePath || !newPaths.includes(found.sources[field]?.codePath ?? ""))
    return false;
  const isSameSum = [null, found.amount, found.sources.amount?.printed].includes(known.amount);
  return isSameSum || !SUM_FIELDS.includes(field);
}

function completed<Each extends Values>(
  known: Each,
  found: Values | undefined,
  pages: Pages,
): Each {
  const values = { ...known, sources: { ...known.sources } };
  const lost = fieldsOfLostPages(known, pages.paths);
  function set(field: PaymentField, value: string | null, source?: ValueSource) {
    Object.assign(values, { [field]: value });
    values.sources[field] = source;
  }
  for (const field of PAYMENT_FIELDS) {
    const [value, source] = [found?.[field], found?.sources[field]];
    const isNew = pages.newPaths.includes(source?.codePath ?? source?.filePath ?? "");
    const isWanted = known[field] ? found && isBeaten(known, found, field, pages) : isNew;
    if (value && (isWanted || lost.includes(field))) set(field, value, source);
    else if (!lost.includes(field)) continue;
    else if (known[field] && pages.heir) {
      const { discountEnds } = known.sources[field] ?? {};
      values.sources[field] = { filePath: pages.heir, boxes: [], discountEnds };
    } else set(field, null);
  }
  return values;
}

/**
 * A task's payment after its pages have changed. `found` is what they say now. Those that were added
 * `since` fill in what it lacks, and what was read on a page that is gone is taken from the others.
 * What was typed stays.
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
  // A new photo may miss a value, but only another bill has another. A name can be written in many ways.
  const isAnotherBill = fieldsOfLostPages(known, paths).some(
    (field) => field !== "payee" && found?.[field] && found[field] !== known[field],
  );
  const pages = { paths, newPaths, heir: isAnotherBill ? undefined : paths[0] };

  const payment = completed(known, found ?? undefined, pages);
  if (isEmptyPayment(payment)) return needsLostPages(known, paths) ? null : before;
  const hasNewAmount = payment.amount !== null && payment.amount !== known.amount;
  if (found && hasNewAmount) payment.currency = found.currency;

  const isPlanLost = known.instalments.some((each) =>
    fieldsOfLostPages(each, paths).includes("amount"),
  );
  const takesPlan = known.instalments.length > 0 ? isPlanLost : hasNewAmount || !before;
  const { instalments: plan, instalmentDate } = takesPlan && found?.instalments[0] ? found : known;
  const instalments = plan.map((each) => {
    const onItsDate = ({ date }: typeof each) => date === each.date;
    const own = known.instalments.find(onItsDate);
    return own ? completed(own, found?.instalments.find(onItsDate), pages) : each;
  });
  return isPlanLost && instalments.every(({ amount }) => !amount)
    ? withoutPlan(payment)
    : { ...payment, instalments, instalmentDate };
}

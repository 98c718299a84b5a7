import {
  EMPTY_PAYMENT,
  PAYMENT_FIELDS,
  type Payment,
  type PaymentField,
  type PaymentValues,
  SUM_FIELDS,
  VALUE_SCHEMAS,
  paymentSchema,
} from "../payment/paymentSchema";
import { checkDigitsOf } from "../suggestion/payment/checkDigits";
import type { Sourced } from "../suggestion/payment/paymentReading";
import type { DocumentFacts } from "../suggestion/readDocument";
import { readPaymentCode } from "./readPaymentCode";

/** `codes` are the texts of the QR codes on it. */
export type CodedPage = { filePath: string; codes: string[] };

type Code = PaymentValues & { filePath: string };

const RECIPIENT_FIELDS = ["currency", "payee", "iban"] as const;

const compact = (text?: string | null) => text?.replaceAll(" ", "").toUpperCase() ?? "";

function fromPrint(read: Partial<Record<PaymentField, Sourced | null>>, pages: CodedPage[]) {
  const values: Payment = { ...EMPTY_PAYMENT, sources: {} };
  for (const field of PAYMENT_FIELDS) {
    const { value, page = 0, boxes = [] } = read[field] ?? {};
    values[field] = VALUE_SCHEMAS[field].safeParse(value).data ?? null;
    const filePath = pages[page]?.filePath;
    if (values[field] && filePath) values.sources[field] = { filePath, boxes };
  }
  return values;
}

/** A name can be written in many ways, and a reference without check digits can be misread. */
const isSure = (field: PaymentField, printed: string) =>
  field === "amount" || field === "iban" || checkDigitsOf(compact(printed)) === "right";

/** Takes each of the fields on which all the codes agree. */
function withCodes(values: Payment, codes: Code[], fields: readonly PaymentField[]): Payment {
  const merged = { ...values, sources: { ...values.sources } };
  const [code] = codes;
  for (const field of fields) {
    if (!code?.[field] || codes.some((other) => other[field] !== code[field])) continue;
    const [printed, source] = [values[field], values.sources[field]];
    const isSame = compact(printed) === compact(code[field]);
    const differs = printed && !isSame && isSure(field, printed);
    merged[field] = code[field];
    merged.sources[field] = {
      ...((isSame || differs) && source ? source : { filePath: code.filePath, boxes: [] }),
      codePath: code.filePath,
      ...(differs && { printed }),
    };
  }
  return merged;
}

/** The slips that have this sum's amount and reference or, failing that, one of them. */
function codesFor({ amount, reference }: Payment, codes: Code[], isReferenceEnough: boolean) {
  const ofAmount = codes.filter((code) => amount && code.amount === amount);
  const ofReference = codes.filter(
    (code) => reference && compact(code.reference) === compact(reference),
  );
  const ofBoth = ofAmount.filter((code) => ofReference.includes(code));
  return (
    [ofBoth, ofAmount, isReferenceEnough ? ofReference : []].find((found) => found.length > 0) ?? []
  );
}

/** What a document's print and its payment codes say together. A code beats the print. */
export function suggestPayment(document: DocumentFacts | null, pages: CodedPage[]): Payment | null {
  if (document?.hasNothingToPay) return null;
  const codes = pages.flatMap(({ filePath, codes: texts }) =>
    texts.flatMap((text) => {
      const code = readPaymentCode(text);
      // A letter that asks for no money may still have its sender's account as a code.
      return code && (code.amount || !document || document.payment) ? { ...code, filePath } : [];
    }),
  );
  if (!document?.payment && codes.length === 0) return null;

  const { currency = null, ...read } = document?.payment ?? {};
  const plan = document?.instalments ?? [];
  function withItsCodes(values: Payment) {
    // A reference that several instalments share doesn't tell which one a code is for.
    const isShared =
      plan.filter(({ reference }) => compact(reference?.value) === compact(values.reference))
        .length > 1;
    const own = codesFor(values, codes, !isShared);
    // Beside a plan, a code that fits no instalment is for the whole sum.
    const fitting = own.length > 0 || plan.length > 0 ? own : codes;
    const withSum = withCodes(values, fitting, SUM_FIELDS);
    return withCodes(withSum, own.length > 0 ? own : codes, RECIPIENT_FIELDS);
  }
  return paymentSchema.parse({
    ...withItsCodes({ ...fromPrint(read, pages), currency }),
    instalments: plan.map(({ date, ...sum }) => ({
      ...withItsCodes(fromPrint(sum, pages)),
      date: date.value,
    })),
    instalmentDate: plan[0]?.date.value ?? null,
  });
}

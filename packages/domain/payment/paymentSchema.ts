import { z } from "zod";

import { recognizedLineSchema } from "../attachment/recognizedLine";
import { wallDateSchema } from "../due/dueSchema";
import { asLine, characterCount } from "../text/typedText";
import { asSortCode, isIban, isRoutingNumber } from "./accountNumbers";
import { asAmount, isAmbiguousAmount } from "./amount";

// What a SEPA transfer carries.
const PAYEE_MAX = 70;
const REFERENCE_MAX = 140;

const textSchema = (max: number, tooLong: string) =>
  z
    .string()
    .overwrite(asLine)
    .refine((text) => characterCount(text) <= max, tooLong);

const compactSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cf}.–-]/gu, "").toUpperCase());

/** Each takes a value as people type or paste it, and gives the form in which it is stored. */
export const VALUE_SCHEMAS = {
  amount: z
    .string()
    .overwrite(asAmount)
    .refine((amount) => !isAmbiguousAmount(amount), "payment.invalid.ambiguousAmount")
    .regex(/^(?!0\.00)\d{1,9}\.\d\d$/, "payment.invalid.amount"),
  currency: compactSchema.regex(/^[A-Z]{3}$/, "payment.invalid.currency"),
  payee: textSchema(PAYEE_MAX, "payment.invalid.payee"),
  iban: compactSchema
    .overwrite((iban) => iban.replace(/^IBAN:?/, ""))
    .refine(isIban, "payment.invalid.iban"),
  sortCode: compactSchema.regex(/^\d{6}$/, "payment.invalid.sortCode").overwrite(asSortCode),
  routingNumber: compactSchema.refine(isRoutingNumber, "payment.invalid.routingNumber"),
  accountNumber: compactSchema.regex(/^\d{4,17}$/, "payment.invalid.accountNumber"),
  reference: textSchema(REFERENCE_MAX, "payment.invalid.reference"),
};

const valuesSchema = z.object({
  amount: VALUE_SCHEMAS.amount.nullable(),
  currency: VALUE_SCHEMAS.currency.nullable(),
  payee: VALUE_SCHEMAS.payee.nullable(),
  iban: VALUE_SCHEMAS.iban.nullable(),
  sortCode: VALUE_SCHEMAS.sortCode.nullable(),
  routingNumber: VALUE_SCHEMAS.routingNumber.nullable(),
  accountNumber: VALUE_SCHEMAS.accountNumber.nullable(),
  reference: VALUE_SCHEMAS.reference.nullable(),
});
export type PaymentValues = z.infer<typeof valuesSchema>;
export type PaymentField = keyof PaymentValues;
export const PAYMENT_FIELDS = valuesSchema.keyof().options;

/** Those that can change from one date to the next. */
export const SUM_FIELDS = ["amount", "reference"] as const;

export const ACCOUNT_FIELDS = ["iban", "sortCode", "routingNumber", "accountNumber"] as const;

const sourceSchema = z.object({
  /** The page's file, which stays the same wherever the page goes. A shared text has none. */
  filePath: z.string().optional(),
  boxes: z.array(recognizedLineSchema.shape.box),
  /** The file of the page with the payment code that gave the value. */
  codePath: z.string().optional(),
  /** What the print says, where the payment code says something else. */
  printed: z.string().optional(),
  /** It was read on a page that is gone, or is that of a repeat's earlier date. A new bill overrules it. */
  isCarriedOver: z.boolean().optional(),
  /** For one that is carried over. */
  wasTyped: z.boolean().optional(),
  /** The last day on which this reduced amount is enough. */
  discountEnds: wallDateSchema.optional(),
});
/** Where a value was read. One that was typed for this date has none. */
export type ValueSource = z.infer<typeof sourceSchema>;

export const sourcesSchema = z.partialRecord(valuesSchema.keyof(), sourceSchema.optional());

export const instalmentsSchema = z.array(
  valuesSchema
    .pick({ amount: true, reference: true })
    .extend({ date: wallDateSchema, sources: sourcesSchema }),
);

export const paymentSchema = valuesSchema.extend({
  sources: sourcesSchema,
  /** Each date of a plan. */
  instalments: instalmentsSchema,
  /** The one that `amount` and `reference` are for, wherever the task's due date has moved since. */
  instalmentDate: wallDateSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const EMPTY_PAYMENT: Payment = {
  amount: null,
  currency: null,
  payee: null,
  iban: null,
  sortCode: null,
  routingNumber: null,
  accountNumber: null,
  reference: null,
  sources: {},
  instalments: [],
  instalmentDate: null,
};

/** A payee or a currency alone is nothing to pay with. */
export const isEmptyPayment = ({
  amount,
  iban,
  accountNumber,
  reference,
}: PaymentValues): boolean => !(amount || iban || accountNumber || reference);

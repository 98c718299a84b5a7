import { useEffect, useState } from "react";

import { describeFailure } from "@packages/core/lib/refusal";
import {
  ACCOUNT_KINDS,
  accountKindOf,
  transferFields,
  usualCurrency,
} from "@packages/domain/payment/accountKind";
import { type TypedPayment, editedPayment } from "@packages/domain/payment/editedPayment";
import type { Payment, PaymentField } from "@packages/domain/payment/paymentSchema";
import { shownValue } from "@packages/i18n/describePayment";

import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { showFailure } from "../../state/failures";
import { closeSheet, useUnsavedSheet } from "../../state/sheets";
import type { SourcePage } from "./PageExcerpt";

export type PaymentEditing = {
  payment: Payment | null;
  pages: SourcePage[];
  /** What a new payment starts from. */
  reading?: Promise<Payment | null>;
  /** Null removes it. */
  onSave(payment: Payment | null): unknown;
};
export type PaymentFormProps = PaymentEditing & {
  kept?: TypedPayment;
  onUnsaved(typed?: TypedPayment): void;
};

export function usePaymentForm({ payment, reading, kept, onSave, onUnsaved }: PaymentFormProps) {
  const translator = useTranslator();
  const { t, region } = translator;
  const run = useSingleRun();
  const [start, setStart] = useState(payment);
  const [isReading, setIsReading] = useState(Boolean(reading));
  const [typed, setTyped] = useState(kept ?? {});
  const [chosenKind, setKind] = useState(ACCOUNT_KINDS.find((kind) => kept?.[kind]));
  const [hasTried, setHasTried] = useState(false);
  useUnsavedSheet(Object.keys(typed).length > 0);

  useEffect(() => {
    reading?.then(setStart, showFailure).finally(() => setIsReading(false));
  }, [reading]);

  const startKind = accountKindOf(start, region.tag);
  const kind = chosenKind ?? startKind;
  const fields = transferFields(kind);
  const textOf = (field: PaymentField) =>
    typed[field] ??
    (start?.[field] ? shownValue(field, start[field], translator) : undefined) ??
    (field === "currency" ? usualCurrency(region.tag) : undefined) ??
    "";
  const result = editedPayment(start, {
    // An account of another kind takes the place of the one that was shown.
    ...(kind !== startKind && { iban: "", sortCode: "", routingNumber: "", accountNumber: "" }),
    ...Object.fromEntries(
      (["amount", "currency", ...fields] as const).map((field) => [field, textOf(field)]),
    ),
  });
  const isValid = Object.keys(result.errors).length === 0;

  const finish = (edited: Payment | null) =>
    run(async () => {
      await onSave(edited);
      onUnsaved();
      closeSheet();
    });

  return {
    isReading,
    kind,
    setKind,
    fields,
    /** It stays while a value is corrected, to copy from. */
    sourceOf: (field: PaymentField) => start?.sources[field],
    inputOf(field: PaymentField) {
      const error = hasTried && result.errors[field];
      return {
        label: t(`payment.field.${field}`),
        value: textOf(field),
        error: error ? describeFailure(error, t) : undefined,
        onChangeText(text: string) {
          setTyped({ ...typed, [field]: text });
          onUnsaved({ ...typed, [field]: text });
        },
      };
    },
    error:
      hasTried && isValid && result.isEmpty
        ? t("payment.invalid.empty")
        : hasTried && !isValid
          ? t("payment.invalid.above")
          : undefined,
    save: () => (isValid && !result.isEmpty ? finish(result.payment) : setHasTried(true)),
    remove: payment ? () => finish(null) : undefined,
  };
}

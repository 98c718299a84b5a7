import { ACCOUNT_KINDS } from "@packages/domain/payment/accountKind";
import type { PaymentField } from "@packages/domain/payment/paymentSchema";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Field } from "../common/Field";
import { FieldError } from "../common/FieldError";
import type { InputProps } from "../common/Input";
import { Segments } from "../common/Segments";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { type PaymentFormProps, usePaymentForm } from "./usePaymentForm";
import { ValueOrigin } from "./ValueOrigin";

const CODE = { autoCapitalize: "characters", autoCorrect: false } as const;
const DIGITS = { inputMode: "numeric" } as const;
const WRAPS = { multiline: true, blurOnSubmit: true };

const KEYPADS = {
  amount: { inputMode: "decimal" },
  currency: CODE,
  payee: { autoCapitalize: "words", autoCorrect: false, ...WRAPS },
  iban: { ...CODE, ...WRAPS },
  sortCode: DIGITS,
  routingNumber: DIGITS,
  accountNumber: DIGITS,
  reference: { autoCorrect: false, ...WRAPS },
} satisfies Record<PaymentField, Partial<InputProps>>;

export function PaymentSheet(props: PaymentFormProps) {
  const { t } = useTranslator();
  const form = usePaymentForm(props);
  const inputOf = (field: PaymentField) => ({ ...form.inputOf(field), ...KEYPADS[field] });
  const originOf = (field: PaymentField) => (
    <ValueOrigin field={field} source={form.sourceOf(field)} pages={props.pages} />
  );

  if (form.isReading) {
    return (
      <Sheet title={t("payment.heading")} subtitle={t("payment.reading")}>
        <SheetButtons label={t("common.save")} isBusy disabled />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("payment.heading")}>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <Field {...inputOf("amount")} className="flex-[2]" />
          <Field {...inputOf("currency")} className="flex-1" />
        </View>
        {originOf("amount")}
      </View>
      {form.fields.map((field) => (
        <View key={field} className="gap-1.5">
          {field === form.kind && !form.sourceOf(field) && (
            <Segments
              label={t("payment.accountKind")}
              options={ACCOUNT_KINDS}
              value={form.kind}
              describe={(kind) => t(`payment.field.${kind}`)}
              onChange={form.setKind}
              className="my-1"
            />
          )}
          <Field {...inputOf(field)} />
          {originOf(field)}
        </View>
      ))}
      <FieldError message={form.error} />
      <SheetButtons label={t("common.save")} onPress={form.save} onRemove={form.remove} />
    </Sheet>
  );
}

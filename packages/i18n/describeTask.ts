import { accountKindOf, transferFields } from "@packages/domain/payment/accountKind";
import type { Payment } from "@packages/domain/payment/paymentSchema";
import type { TaskContent } from "@packages/domain/task/taskSchema";

import { shownValue } from "./describePayment";
import type { Translator } from "./translator";

function paymentLines(payment: Payment, translator: Translator) {
  const { t, money, region } = translator;
  const { amount, currency } = payment;
  return [
    amount && `${t("payment.field.amount")}: ${money.shown(amount, currency)}`,
    ...transferFields(accountKindOf(payment, region.tag)).map((field) => {
      const value = payment[field];
      return value && `${t(`payment.field.${field}`)}: ${shownValue(field, value, translator)}`;
    }),
  ];
}

/** A task as a message to someone else. */
export function describeTask(
  { title, due, notes, steps, payment }: TaskContent,
  translator: Translator,
): string {
  const { t, formats } = translator;
  const when = due && [formats.date(due.date, "withYear"), due.time && formats.time(due.time)];
  const paragraphs = [
    [title, when && `${t("task.due")}: ${when.filter(Boolean).join(", ")}`],
    payment ? paymentLines(payment, translator) : [],
    steps.map((step) => `${step.isDone ? "☑" : "☐"} ${step.title}`),
    [notes],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}

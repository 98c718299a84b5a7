import type { Due } from "../due/due";
import type { WallDate } from "../time/wallTime";
import type { Payment } from "./paymentSchema";

// Paying a reduced amount too late would leave a debt, so it is then left out.

type Owing = { status: string; due: Due | null };

/** Whether an open task is due after the discount's last day, or that day has passed. */
export const missesDiscount = (task: Owing, today: WallDate, ends?: WallDate | null): boolean =>
  task.status === "open" && [today, task.due?.date].some((day) => day && ends && day > ends);

export const withoutAmount = (payment: Payment): Payment => ({
  ...payment,
  amount: null,
  sources: { ...payment.sources, amount: undefined },
});

/** A task's payment as it is shown and passed on. */
export const paymentToMake = (payment: Payment, task: Owing, today: WallDate): Payment =>
  missesDiscount(task, today, payment.sources.amount?.discountEnds)
    ? withoutAmount(payment)
    : payment;

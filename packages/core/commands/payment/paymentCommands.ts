import { paymentOn } from "@packages/domain/payment/paymentOn";
import { type Payment, paymentSchema } from "@packages/domain/payment/paymentSchema";
import type { WallDate } from "@packages/domain/time/wallTime";
import { eq } from "drizzle-orm";

import { findPayment, insertPayments } from "../../rows/payment/paymentRows";
import { payments } from "../../rows/payment/paymentTables";
import { touchTask } from "../../rows/task/taskRows";
import type { Tx } from "../../store/store";

/** Null removes it. */
export async function setPayment(tx: Tx, taskId: string, input: Payment | null) {
  const payment = input && paymentSchema.parse(input);
  await touchTask(tx, taskId);
  await tx.db.delete(payments).where(eq(payments.taskId, taskId));
  tx.changed.taskTexts.add(taskId);
  await insertPayments(tx, [{ id: taskId, payment }]);
}

/** For a task that moves to another date of its series, as opposed to being postponed. */
export async function followInstalment(tx: Tx, taskId: string, date: WallDate): Promise<void> {
  const payment = await findPayment(tx.db, taskId);
  if (payment?.instalments.length) await setPayment(tx, taskId, paymentOn(payment, date));
}

import type { Payment } from "@packages/domain/payment/paymentSchema";
import { eq, getTableColumns, sql } from "drizzle-orm";

import { insertRows } from "../../store/insertRows";
import type { Db, Tx } from "../../store/store";
import { tasks } from "../task/taskTables";
import { payments } from "./paymentTables";

const { taskId: ownerId, ...paymentColumns } = getTableColumns(payments);

/** For a query over `tasks`: what a person may search the task's payment by. */
export const paymentLine = sql<string>`coalesce((select
    trim(printf('%s %s %s %s', payee, amount, coalesce(iban, account_number), reference))
  from ${payments} payment where payment.task_id = ${tasks}.id), '')`;

export async function findPayment(db: Db, taskId: string): Promise<Payment | null> {
  const [payment] = await db.select(paymentColumns).from(payments).where(eq(ownerId, taskId));
  return payment ?? null;
}

export async function insertPayments(
  { db, changed }: Tx,
  owners: { id: string; payment: Payment | null }[],
): Promise<void> {
  const rows = owners.flatMap(({ id, payment }) => (payment ? { ...payment, taskId: id } : []));
  await insertRows(db, payments, rows);
  for (const { taskId } of rows) changed.taskTexts.add(taskId);
}

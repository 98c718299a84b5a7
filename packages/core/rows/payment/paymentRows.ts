import type { Payment } from "@packages/domain/payment/paymentSchema";
import { sql } from "drizzle-orm";

import { insertRows } from "../../store/insertRows";
import { isAmong } from "../../store/isAmong";
import type { Db, Tx } from "../../store/store";
import { tasks } from "../task/taskTables";
import { payments } from "./paymentTables";

/** For a query over `tasks`: what a person may search the task's payment by. */
export const paymentLine = sql<string>`coalesce((select
    trim(printf('%s %s %s %s', payee, amount, coalesce(iban, account_number), reference))
  from ${payments} payment where payment.task_id = ${tasks}.id), '')`;

export async function readPaymentsByTask(db: Db, taskIds: string[]): Promise<Map<string, Payment>> {
  const rows = await db.select().from(payments).where(isAmong(payments.taskId, taskIds));
  return new Map(rows.map(({ taskId, ...payment }) => [taskId, payment]));
}

export const findPayment = async (db: Db, taskId: string): Promise<Payment | null> =>
  (await readPaymentsByTask(db, [taskId])).get(taskId) ?? null;

export async function insertPayments(
  { db }: Tx,
  owners: { id: string; payment: Payment | null }[],
): Promise<void> {
  const rows = owners.flatMap(({ id, payment }) => (payment ? { ...payment, taskId: id } : []));
  await insertRows(db, payments, rows);
}

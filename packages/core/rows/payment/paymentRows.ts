import type { Payment } from "@packages/domain/payment/paymentSchema";
import { eq, getTableColumns } from "drizzle-orm";

import { insertRows } from "../../store/insertRows";
import type { Db, Tx } from "../../store/store";
import { payments } from "./paymentTables";

const { taskId: ownerId, ...paymentColumns } = getTableColumns(payments);

export async function findPayment(db: Db, taskId: string): Promise<Payment | null> {
  const [payment] = await db.select(paymentColumns).from(payments).where(eq(ownerId, taskId));
  return payment ?? null;
}

export async function insertPayments(
  { db }: Tx,
  owners: { id: string; payment: Payment | null }[],
): Promise<void> {
  const rows = owners.flatMap(({ id, payment }) => (payment ? { ...payment, taskId: id } : []));
  await insertRows(db, payments, rows);
}

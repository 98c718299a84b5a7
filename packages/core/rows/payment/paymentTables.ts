import { instalmentsSchema, sourcesSchema } from "@packages/domain/payment/paymentSchema";
import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { jsonColumn } from "../../store/jsonColumn";
import { tasks } from "../task/taskTables";

export const payments = sqliteTable("payments", {
  taskId: text("task_id")
    .primaryKey()
    .references(() => tasks.id, { onDelete: "cascade" }),
  /** As "1124.60": it is only shown and copied, never added up. */
  amount: text("amount"),
  currency: text("currency"),
  payee: text("payee"),
  iban: text("iban"),
  sortCode: text("sort_code"),
  routingNumber: text("routing_number"),
  accountNumber: text("account_number"),
  reference: text("reference"),
  sources: jsonColumn("sources", () => sourcesSchema).notNull(),
  instalments: jsonColumn("instalments", () => instalmentsSchema).notNull(),
  instalmentDate: text("instalment_date"),
});

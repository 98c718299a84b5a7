import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const purchases = sqliteTable("purchases", {
  productId: text("product_id").primaryKey(),
  unlocked: integer("unlocked", { mode: "boolean" }).notNull(),
  verifiedAt: integer("verified_at").notNull(),
});

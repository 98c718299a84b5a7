import { date, integer, pgTable } from "drizzle-orm/pg-core";

/** The dates on which any copy of the server ran, numbered from 1 in the order they were seen. */
export const serviceDays = pgTable("shared_lists_service_days", {
  number: integer("number").primaryKey(),
  date: date("date").notNull().unique(),
});

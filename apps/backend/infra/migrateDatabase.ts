import { migrationsFolder } from "@infra/drizzle/migrationsFolder";
import { drizzle } from "drizzle-orm/postgres-js";
import { migrate } from "drizzle-orm/postgres-js/migrator";

import { connect } from "./database";

/** Copies that start together take turns. The lock ends with its connection. */
export async function migrateDatabase(url: string): Promise<void> {
  const sql = connect(url, 1);
  try {
    const [session] = await sql`
      select current_schema() as schema, pg_advisory_lock(hashtext('shared_lists_migrations'))`;
    await migrate(drizzle(sql), {
      migrationsFolder,
      // Drizzle's default journal would be shared with any other app in the same database.
      migrationsSchema: session?.schema,
      migrationsTable: "shared_lists_migrations",
    });
  } finally {
    await sql.end({ timeout: 1 });
  }
}

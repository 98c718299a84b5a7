import { connect } from "../../apps/backend/infra/database";

export const NO_DATABASE = "DATABASE_URL is not set, so there is no PostgreSQL to run on";

/** A schema of its own in the database that DATABASE_URL names. Nothing else there is touched. */
export async function createScratchDatabase() {
  if (!process.env.DATABASE_URL) throw new Error(NO_DATABASE);
  const schema = `scratch_${crypto.randomUUID().replaceAll("-", "")}`;
  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set("search_path", schema);
  const sql = connect(url.href, 1);
  await sql`create schema ${sql(schema)}`;
  return {
    url: url.href,
    schema,
    sql,
    async drop() {
      await sql`drop schema ${sql(schema)} cascade`;
      await sql.end();
    },
  };
}

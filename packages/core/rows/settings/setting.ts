import { eq } from "drizzle-orm";
import type { ZodType } from "zod";

import type { Db, Tx } from "../../store/store";
import { settings } from "./settingTables";

/**
 * Each feature declares its own settings beside the code that reads them. The schema is made when
 * there is a value to check, so that a launch doesn't wait for zod to load.
 */
export type Setting<Value> = { key: string; schema: () => ZodType<Value>; initial: Value };

export const defineSetting = <Value>(
  key: string,
  schema: () => ZodType<Value>,
  initial: NoInfer<Value>,
): Setting<Value> => ({ key, schema, initial });

/** A value that only another version of the app knows, as a backup can bring, counts as unset. */
export async function readSetting<Value>(db: Db, setting: Setting<Value>): Promise<Value> {
  const [row] = await db.select().from(settings).where(eq(settings.key, setting.key));
  return row
    ? setting.schema().catch(setting.initial).parse(JSON.parse(row.value))
    : setting.initial;
}

export async function writeSetting<Value>(
  { db }: Tx,
  setting: Setting<Value>,
  next: NoInfer<Value>,
): Promise<void> {
  const value = JSON.stringify(setting.schema().parse(next));
  await db
    .insert(settings)
    .values({ key: setting.key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
}

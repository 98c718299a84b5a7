import { Action, Actions, Section } from "../panel/controls";
import { devDatabase } from "./devDatabase";

async function dropTables(matching: string): Promise<void> {
  const { query } = await devDatabase.open();
  const names = "select name from sqlite_master where type = 'table' and name like ?";
  for (const [name] of await query(names, [matching])) await query(`drop table ${name}`);
  await query("pragma user_version = 0");
  location.reload();
}

export const DatabaseControls = () => (
  <Section title="Database">
    <Actions>
      <Action label="Damage the database" run={() => dropTables("tasks")} />
      <Action label="Lose the database" run={() => dropTables("%")} />
    </Actions>
  </Section>
);

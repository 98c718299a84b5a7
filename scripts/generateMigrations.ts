import { execFileSync } from "node:child_process";
import { readFileSync, readdirSync, writeFileSync } from "node:fs";

import { readMigrationFiles } from "drizzle-orm/migrator";

const migrationsFolder = "packages/core/store/migrations";

execFileSync("npx", ["drizzle-kit", "generate", ...process.argv.slice(2)], {
  cwd: "packages/core",
  stdio: "inherit",
});

// A phone has no folder of SQL files to read, so the statements are bundled as JSON.
const steps = readMigrationFiles({ migrationsFolder }).map((step) =>
  step.sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsFolder}/bundled.json`, `${JSON.stringify(steps, null, 2)}\n`);

// With the tables' names as types, code that must know them all fails to compile when one is added.
type Snapshot = { tables: Record<string, { foreignKeys: Record<string, { tableTo: string }> }> };
const newest = readdirSync(`${migrationsFolder}/meta`)
  .sort()
  .findLast((name) => name.includes("snapshot"));
const { tables }: Snapshot = JSON.parse(readFileSync(`${migrationsFolder}/meta/${newest}`, "utf8"));
const names = Object.keys(tables).sort();
const refersToTasks = (name: string) =>
  Object.values(tables[name]?.foreignKeys ?? {}).some(({ tableTo }) => tableTo === "tasks");
const union = (members: string[]) => members.map((name) => `\n  | "${name}"`).join("");
writeFileSync(
  `${migrationsFolder}/tableNames.ts`,
  `// Written by \`npm run db:generate\`.

export type TableName =${union(names)};

/** The tables with a foreign key to \`tasks\`. */
export type TaskTableName =${union(names.filter(refersToTasks))};
`,
);

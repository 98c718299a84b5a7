import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";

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

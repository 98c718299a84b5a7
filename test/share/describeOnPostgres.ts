import { describe } from "vitest";

import { NO_DATABASE } from "./scratchDatabase";

/** Without a database the suite is skipped, and says so. With NO_SKIPS it runs, and fails. */
export function describeOnPostgres(name: string, suite: () => void): void {
  const isSkipped = !process.env.DATABASE_URL && !process.env.NO_SKIPS;
  if (isSkipped) process.stderr.write(`SKIPPED: ${name}. ${NO_DATABASE}.\n`);
  describe.skipIf(isSkipped)(name, suite);
}

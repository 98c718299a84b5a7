import { expect, it } from "vitest";

import { reusingStatements } from "./reusingStatements";

/** Each statement answers with its parameters, and like a real one has a single cursor. */
function echoingSqlite() {
  const statements = [];
  const query = reusingStatements({
    async prepareAsync() {
      const statement = {
        isFinalized: false,
        async executeForRawResultAsync(params) {
          if (statement.isFinalized) throw new Error("finalized");
          if (params.includes("bad")) throw new Error("constraint failed");
          statement.rows = [params];
          return { getAllAsync: async () => statement.rows };
        },
        async finalizeAsync() {
          statement.isFinalized = true;
        },
      };
      statements.push(statement);
      return statement;
    },
  });
  return { query, statements, countLive: () => statements.filter((s) => !s.isFinalized).length };
}

it("prepares a statement once, and again only for a run at the same time", async () => {
  const { query, statements, countLive } = echoingSqlite();
  await query("select ?", [0]);
  const answers = await Promise.all([query("select ?", [1]), query("select ?", [2])]);
  expect(answers).toEqual([[[1]], [[2]]]);
  expect([statements.length, countLive()]).toEqual([2, 1]);
});

it("finalizes a statement that failed", async () => {
  const { query, countLive } = echoingSqlite();
  await expect(query("select ?", ["bad"])).rejects.toThrow("constraint failed");
  expect(countLive()).toBe(0);
  expect(await query("select ?", [1])).toEqual([[1]]);
});

it("keeps only the hundred that were used last", async () => {
  const { query, statements, countLive } = echoingSqlite();
  for (let other = 0; other < 150; other++) {
    await query("commit");
    await query(`select ${other}`);
  }
  expect([statements.length, countLive()]).toEqual([151, 100]);
});

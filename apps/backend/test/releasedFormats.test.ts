import { readFileSync, readdirSync } from "node:fs";

import { expect, onTestFinished, test } from "vitest";

import { describeOnPostgres } from "../../../test/share/describeOnPostgres";
import { createScratchDatabase } from "../../../test/share/scratchDatabase";
import { serveShares } from "../../../test/share/serveShares";
import { RELEASED_SECRETS, wireList } from "../../../test/share/wireList";
import { openPostgresRepository } from "../feature/share/postgresShareRepository";

// `scripts/backup/saveServerDump.ts` tells what is in these.
const FIXTURES = "test/share/fixtures";

describeOnPostgres("the server's database of each release", () => {
  test.each(readdirSync(FIXTURES))("%s keeps its lists, ticks and revokes", async (dump) => {
    const database = await createScratchDatabase();
    onTestFinished(database.drop);
    await database.sql.unsafe(readFileSync(`${FIXTURES}/${dump}`, "utf8"));
    // However old its lists seem, the first start after an upgrade erases none.
    const now = () => Date.parse("2040-01-01");
    const server = await serveShares(await openPostgresRepository(database.url), { now });
    onTestFinished(server.close);
    await server.shares.expire();
    const list = wireList(server.url, [], RELEASED_SECRETS.list);
    const revoked = wireList(server.url, [], RELEASED_SECRETS.revoked);

    const { json: view } = await list.getAsOwner();
    expect(view).toMatchObject({
      name: "Picnic",
      seq: 2,
      items: [
        { title: "Lemonade", done: true },
        { title: "Käse", done: false },
      ],
      removed: [{ ticks: [expect.any(String)] }],
    });
    // Käse's tick, which has the item's own id, was taken back and so can't be made again.
    list.items.push(...view.items);
    expect((await list.tick(1, view.items[1].id)).json.items[1].done).toBe(false);
    expect((await list.tick(1)).json.items[1].done).toBe(true);
    expect((await revoked.put(2)).status).toBe(410);
  });
});

import { cpSync, readFileSync, readdirSync } from "node:fs";

import { describe, expect, it } from "vitest";

import { everything, importBytes, onDisk } from "../../../../test/backup/backupDriver";
import { HOUSEHOLD_COUNTS } from "../../../../test/backup/household";
import { kill, launchOn, launchTestApp } from "../../../../test/testApp";
import { readShape } from "../../queries/backup/databaseFaults";
import { tasks } from "../../rows/task/taskTables";
import { inspectDatabase } from "./databaseFile";

const FIXTURES = "test/backup/fixtures";

async function expectHousehold(app) {
  expect((await app.read(inspectDatabase)).counts).toEqual(HOUSEHOLD_COUNTS);
  expect(await app.read((db) => db.select().from(tasks).orderBy(tasks.title))).toMatchObject([
    { title: "Buy brushes", status: "open" },
    { title: "Buy paint", due: { date: "2028-03-03", time: "08:30" }, notes: "“Moss”, 2½ l" },
    { title: "Paint fence", status: "done" },
    { title: "Return ladder", status: "deleted" },
  ]);
}

describe.each(readdirSync(FIXTURES))("from version %s", (version) => {
  it("the database opens, with today's tables", async () => {
    const fresh = await launchTestApp();
    const shape = await fresh.read(readShape);
    await kill(fresh);
    cpSync(`${FIXTURES}/${version}/shuttertick.db`, await onDisk(fresh, "../shuttertick.db"));
    const app = await launchOn(fresh.ports);
    expect(await app.read(readShape)).toBe(shape);
    await expectHousehold(app);
  });

  it("a backup imports, with all its media", async () => {
    const app = await launchTestApp();
    await importBytes(app, readFileSync(`${FIXTURES}/${version}/backup.zip`));
    await expectHousehold(app);
    expect(Object.values((await everything(app)).media).filter(Boolean)).toHaveLength(11);
  });
});

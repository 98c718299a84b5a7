import { cpSync, readFileSync, readdirSync } from "node:fs";

import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";

import { everything, importBytes, onDisk } from "../../../../test/backup/backupDriver";
import { HOUSEHOLD_COUNTS } from "../../../../test/backup/household";
import { releasedPhones } from "../../../../test/backup/releasedPhone";
import { kill, launchOn, launchTestApp } from "../../../../test/testApp";
import { readShape } from "../../queries/backup/databaseFaults";
import { PARSED_COLUMNS } from "../../rows/schema/parsedColumns";
import { tasks } from "../../rows/task/taskTables";
import { findWork } from "../../rows/unsaved/unsavedRows";
import { unsavedWork } from "../../rows/unsaved/unsavedTables";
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

describe.each([...releasedPhones("in-use"), ...releasedPhones("post")])(
  "$folder",
  ({ folder, update }) => {
    it("no schema refuses or drops anything that is stored", async () => {
      const app = await update();
      for (const column of PARSED_COLUMNS) {
        const rows = await app.read((db) =>
          db
            .select({ parsed: column, stored: sql`${column}` })
            .from(column.table)
            .where(sql`json_valid(${column})`),
        );
        for (const { parsed, stored } of rows)
          expect(parsed, column.name).toMatchObject(JSON.parse(stored));
      }
      for (const row of await app.read((db) => db.select().from(unsavedWork)))
        expect([await app.read((db) => findWork(db, row))]).toMatchObject([
          JSON.parse(row.content),
        ]);
    });

    it("the sweep leaves every file", async () => {
      const app = await update();
      expect((await app.ports.files.list("media")).sort()).toEqual(
        readdirSync(`${folder}/media`).map((name) => `media/${name}`),
      );
    });
  },
);

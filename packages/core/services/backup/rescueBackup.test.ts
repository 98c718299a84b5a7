import { readFileSync, writeFileSync } from "node:fs";

import { describe, expect, it } from "vitest";

import { everything, importBytes, lastShared, onDisk } from "../../../../test/backup/backupDriver";
import { addHousehold } from "../../../../test/backup/household";
import { unzip, withSql, zip } from "../../../../test/backup/zips";
import { kill, launchOn, launchTestApp } from "../../../../test/testApp";
import { waitingImagePath } from "../../rows/draft/waitingImage";
import { SCHEMA_VERSION } from "../../store/migrate";
import { rescueBackup } from "./exportBackup";

async function closedHousehold() {
  const app = await launchTestApp();
  await addHousehold(app);
  const before = await everything(app);
  await kill(app);
  return { app, before, databaseFile: await onDisk(app, "../shuttertick.db") };
}

describe("when the app can't start, a backup", () => {
  it.each([
    ["is from a newer app", 999],
    ["fails to migrate", 0],
  ])("saves a database that %s as it is, with all media", async (_, version) => {
    const { app, before, databaseFile } = await closedHousehold();
    await (await app.ports.database.open()).query(`pragma user_version = ${version}`);
    await expect(launchOn(app.ports)).rejects.toThrow();
    const untouched = readFileSync(databaseFile);

    expect(await rescueBackup(app.ports)).toMatchObject({ database: "unreadable" });
    expect(readFileSync(databaseFile).equals(untouched)).toBe(true);

    const mended = withSql(
      await unzip(await lastShared(app)),
      `pragma user_version = ${SCHEMA_VERSION}`,
    );
    const other = await launchTestApp();
    await importBytes(other, await zip(mended));
    const { rows, media } = await everything(other);
    expect([rows.tasks, media]).toEqual([before.rows.tasks, before.media]);
  });

  it("saves the media when the database is no database at all", async () => {
    const { app, before, databaseFile } = await closedHousehold();
    writeFileSync(databaseFile, Buffer.alloc(4096, "noise"));
    // An image from another app has its metadata until it is reviewed, so it stays behind.
    await app.ports.files.adopt(await app.ports.photos.shoot("Rent"), waitingImagePath("a"));
    expect(await rescueBackup(app.ports)).toMatchObject({ database: "missing" });
    const names = Object.keys(await unzip(await lastShared(app)));
    expect(names.sort()).toEqual(["manifest.json", ...Object.keys(before.media)].sort());
  });
});

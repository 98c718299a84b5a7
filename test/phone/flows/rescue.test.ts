import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect } from "vitest";

import { rowsIn, unzip } from "../../backup/zips";
import { OFFICE } from "../../fakeGeofences";
import { connectTo } from "../../nodeDatabase";
import { newPhone, onAndroid, onBothPhones, onIphone } from "../driver/phone";
import {
  addTask,
  backToTabs,
  exportBackup,
  lastShared,
  openNewTask,
  openSetting,
  photograph,
  remindAtOffice,
  sharePhotos,
  wordsOnPicture,
} from "../driver/steps";
import { takeProblems } from "../host/problems";
import { tasksFinished } from "../native/taskManager";

const databaseOf = (phone) => join(phone.folders.documents, "SQLite/shuttertick.db");

onBothPhones(
  "over a damaged database a backup is imported, the file is kept, and a newer photo is rescued",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Mow the lawn");
    phone.sharing.choose(await exportBackup(phone));
    await photograph(phone, "Sign the trip form");
    await phone.tap("Save task");
    phone.kill();
    const noise = "noise".repeat(1000);
    writeFileSync(databaseOf(phone), noise);

    await phone.open();
    await phone.tap("Import a backup");
    expect(takeProblems()).toEqual([expect.stringContaining("not a database")]);
    await phone.tap("Replace");
    await phone.see("Mow the lawn");
    const [kept] = await phone.files.list("damaged");
    expect(readFileSync(join(phone.folders.documents, kept), "utf8")).toBe(noise);

    await phone.tap("Take a look");
    await phone.tap("Make a task");
    expect(await wordsOnPicture(phone, "Sign the trip form")).toContain("Sign the trip form");
  },
);

onBothPhones("a restore on a fresh install asks for a place's permission", async (old) => {
  old.billing.grant();
  old.permissions.set("location", "granted");
  await old.open();
  await openNewTask(old, "Hand in keys");
  await remindAtOffice(old);
  await backToTabs(old);

  const fresh = newPhone(old.platform);
  fresh.sharing.choose(await exportBackup(old));
  await fresh.open();
  await openSetting(fresh, /^Backup/);
  await fresh.tap(/^Import a backup/);
  await fresh.tap("Replace");
  if (fresh.platform === "android") await fresh.tap("Agree");
  await fresh.wait(1000);
  fresh.kill();
  await fresh.geofences.moveTo(OFFICE);
  await tasksFinished(fresh);
  expect(fresh.notifier.fired.map(({ body }) => body.text)).toEqual(["You have arrived: Office"]);
});

onIphone("the error screen saves a database that is too new to open", async (phone) => {
  await phone.open();
  await addTask(phone, "Mow the lawn");
  await photograph(phone, "Sign the trip form");
  await phone.tap("Save task");
  phone.kill();
  const database = connectTo(databaseOf(phone), "");
  await database.query("pragma user_version = 9999");
  await database.close();

  await phone.open();
  await phone.see(/saved by a newer version/);
  expect(takeProblems()).toEqual([expect.stringContaining("newerDatabase")]);
  await phone.tap("Save a backup");
  await phone.see(/Backup made/, "alert");
  expect(phone.sharing.shared).toMatchObject([{ name: "shuttertick-backup-2027-01-07.zip" }]);
  const files = await unzip(lastShared(phone));
  expect(rowsIn(files).filter(({ table }) => table === "tasks")).toHaveLength(2);
  expect(Object.keys(files).filter((name) => name.startsWith("media/"))).toHaveLength(2);
});

onAndroid("the photos of a lost database are rescued", async (phone) => {
  await sharePhotos(phone, "Pay rent by 3 March", "");
  await phone.tap("Save task");
  await phone.type("Title", "Repot this");
  await phone.tap("Save task");
  phone.kill();
  rmSync(databaseOf(phone));

  await phone.open();
  await phone.tap("Take a look");
  expect(phone.all("button").filter((name) => /^Photo \d/.test(name))).toHaveLength(2);
  await phone.tap("Make 2 tasks");
  await phone.see("Complete Pay rent");
  await phone.tap("Back");
  expect(phone.shows("Take a look")).toBe(false);
});

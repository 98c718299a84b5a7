import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect } from "vitest";

import { OFFICE } from "../../fakeGeofences";
import { newPhone, onBothPhones } from "../driver/phone";
import { addTask, backToTabs, openSetting, photograph } from "../driver/steps";
import { takeProblems } from "../host/problems";
import { tasksFinished } from "../native/taskManager";

async function exportBackup(phone) {
  await openSetting(phone, /^Backup/);
  await phone.tap("Export a backup");
  await phone.see("Backup made");
  await backToTabs(phone);
  return phone.sharing.shared[0];
}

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
    writeFileSync(join(phone.folders.documents, "SQLite/shuttertick.db"), noise);

    await phone.open();
    await phone.tap("Import a backup");
    expect(takeProblems()).toEqual([expect.stringContaining("not a database")]);
    await phone.tap("Replace");
    await phone.see("Mow the lawn");
    const [kept] = await phone.files.list("damaged");
    expect(readFileSync(join(phone.folders.documents, kept), "utf8")).toBe(noise);

    await phone.tap("Take a look");
    await phone.tap("Make a task");
    const [photo] = await phone.picturesIn("Sign the trip form");
    expect(readFileSync(new URL(photo), "utf8")).toContain("Sign the trip form");
  },
);

onBothPhones("a restore on a fresh install asks for a place's permission", async (old) => {
  old.billing.grant();
  old.permissions.set("location", "granted");
  await old.open();
  await addTask(old, "Hand in keys");
  await old.tap("Hand in keys");
  await old.tap("Place");
  await old.type("Name of the place", "Office");
  await old.type("Coordinates or a map link", `${OFFICE.lat}, ${OFFICE.lon}`);
  await old.tap("Save place");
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

import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect } from "vitest";

import { BIN_CALENDAR } from "../../import/importFiles";
import { onAndroid, onBothPhones, onIphone } from "../driver/phone";
import { lastShared, pickFile } from "../driver/steps";
import { uriOf } from "../native/fileUris";
import { linkToFile, openLink } from "../native/linking";
import { shareToApp } from "../native/sharing";

onBothPhones(
  "a bin calendar opens a closed app, is exported and read again, and reminds",
  async (phone) => {
    await openLink(phone, linkToFile(phone, "bins-2027.ics", BIN_CALENDAR));
    await phone.see("105 dates with 4 titles. 2 past dates are left out.");
    await phone.tap("Christmas trees");
    await phone.tap("Add 3 tasks");
    await phone.see("3 tasks added");

    await phone.tap("More actions");
    await phone.tap("Export as CSV");
    await phone.until(() => expect(phone.sharing.shared).toHaveLength(1));
    const [csv] = phone.sharing.shared;
    expect(csv).toMatchObject({ name: "Bins 2027-01-07.csv", mimeType: "text/csv" });

    phone.sharing.choose(csv);
    await phone.tap("Back");
    await phone.tap("Settings");
    await phone.tap("Import tasks");
    await phone.see("3 tasks. 3 are already in Shuttertick.");

    phone.kill();
    await phone.waitUntil("2027-01-11T09:01");
    expect(JSON.stringify(phone.notifier.fired)).toContain("Recycling");
  },
);

onAndroid("files are previewed, added once, undone and exported", async (phone) => {
  const uri = uriOf(join(phone.folders.outside, "bins-2027.ics"));
  writeFileSync(new URL(uri), BIN_CALENDAR);
  await shareToApp(phone, { uri, mimeType: "text/csv" });
  await phone.see("105 dates with 4 titles. 2 past dates are left out.");
  await phone.see(/^Into.*New list “Bins”/);
  await phone.see(/^Reminders.*1 day before/);
  await phone.tap("Christmas trees");
  await phone.tap("Add 3 tasks");
  await phone.see("Complete Recycling");

  await shareToApp(phone, { uri, mimeType: "text/csv" });
  await phone.tap("Add 1 task");
  await phone.see("Complete Christmas trees");
  await phone.tap("Undo");
  expect(phone.shows("Christmas trees")).toBe(false);

  await phone.restart();
  await phone.tap("Settings");
  await pickFile(phone, /^Import tasks/, "Old.csv", Buffer.from("Title\nMüll", "latin1"));
  await phone.see(/Save it again: as “CSV UTF-8”/);
  await pickFile(phone, "Choose another file", "Sums.csv", "Task;Due\n=1+1;03/04/2027");
  await phone.tap("Dates like 03/04/2027");
  await phone.see(/Thu,? 4 Mar/);
  await phone.tap("Add 1 task");
  await phone.tap("Back");

  await phone.tap("Export all tasks");
  const csv = String(lastShared(phone));
  expect(csv).toContain(`"'=1+1","2027-03-04","","Inbox"`);
  expect(csv).toContain(`"Recycling","2027-01-12","","Bins"`);
});

async function previewTable(phone, rows) {
  await phone.open();
  await phone.tap("Settings");
  await pickFile(phone, /^Import tasks/, "Chores.csv", `Task;Due\n${rows.join("\n")}`);
}

onIphone("tasks can't be added until their dates follow the chosen order", async (phone) => {
  await previewTable(phone, ["Descale;03/04/2027"]);
  const couldAdd = new Set();
  phone.onEachDraw(() => {
    if (phone.shows(/Month first/) && phone.shows(/3 Apr/))
      couldAdd.add(phone.canTap("Add 1 task"));
  });
  await phone.tap("Dates like 03/04/2027");
  expect([...couldAdd]).toEqual([false]);
  expect(phone.canTap("Add 1 task")).toBe(true);
});

onAndroid("an import is finished though the app is left in the middle of it", async (phone) => {
  await previewTable(
    phone,
    Array.from({ length: 300 }, (_, number) => `Box ${number};`),
  );
  phone.onEachDraw(() => phone.shows("Adding tasks…") && phone.leave());
  await phone.tap("Add 300 tasks");
  expect(phone.lifecycle.isForeground()).toBe(false);
  await phone.restart();
  await phone.see("Box 0");
});

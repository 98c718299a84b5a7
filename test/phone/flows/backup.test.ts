import { readFileSync } from "node:fs";

import { expect } from "vitest";

import { unzip, zip } from "../../backup/zips";
import { newPhone, onAndroid, onBothPhones } from "../driver/phone";
import {
  addTask,
  backToTabs,
  createList,
  openSetting,
  photograph,
  pickFile,
  recordMemo,
  wordsOnPicture,
} from "../driver/steps";

onBothPhones(
  "check 9: a backup brings all lists, tasks, photos and memos to a fresh install",
  async (old) => {
    await old.open();
    await photograph(old, "Sign the trip form");
    await old.tap("Save task");
    await recordMemo(old, "Pack a lunch");
    await backToTabs(old);
    await old.tap("Lists");
    await createList(old, "Garden");
    await old.tap("Garden");
    await addTask(old, "Mow the lawn");
    await backToTabs(old);
    await old.tap("Today");
    await openSetting(old, /^Backup/);
    await old.tap("Export a backup");
    await old.see("Backup made");

    const fresh = newPhone(old.platform);
    fresh.sharing.choose(old.sharing.shared[0]);
    await fresh.open();
    await openSetting(fresh, /^Backup/);
    await fresh.tap(/^Import a backup/);
    await fresh.tap("Replace");
    await fresh.see("Backup restored");

    await fresh.restart();
    expect(await wordsOnPicture(fresh, "Sign the trip form")).toContain("Sign the trip form");
    await fresh.tap("Sign the trip form");
    expect(await fresh.textIn("Transcript")).toBe("Pack a lunch");
    await fresh.tap("Play");
    await fresh.see("Pause");
    await backToTabs(fresh);
    await fresh.tap("Lists");
    await fresh.tap("Garden");
    await fresh.see("Mow the lawn");
  },
);

onAndroid(
  "a bad file or a no changes nothing, and a re-zipped backup applies without a restart",
  async (phone) => {
    const pick = (bytes) => pickFile(phone, /^Import a backup/, "renamed (1)", bytes);
    const backup = readFileSync("test/backup/fixtures/1.0.0/backup.zip");
    await phone.open();
    await addTask(phone, "Only here");
    await openSetting(phone, /^Backup/);
    await pick(readFileSync("dev/public/samples/plant.jpg"));
    await phone.see(/This file is not a Shuttertick backup/, "alert");
    await pick(backup.subarray(0, -100));
    await phone.see(/damaged or cut short/, "alert");
    await pick(backup);
    await phone.see(/^1 task was added or changed after this backup/);
    await phone.tap("Cancel");
    await backToTabs(phone);
    await phone.see("Only here");

    await openSetting(phone, /^Backup/);
    await pick(await zip(await unzip(backup)));
    await phone.tap("Replace");
    // The backup's owner had chosen the dark appearance.
    expect(await phone.colorsIn("Backup restored")).toEqual(["#fafaf9"]);
    await backToTabs(phone);
    await phone.see("Buy paint");
    expect(phone.shows("Only here")).toBe(false);
    await addTask(phone, "Afterwards");
  },
);

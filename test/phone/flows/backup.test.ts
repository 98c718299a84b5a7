import { readFileSync } from "node:fs";

import { expect } from "vitest";

import { newPhone, onBothPhones } from "../driver/phone";
import { addTask, backToTabs, openSetting, photograph, recordMemo } from "../driver/steps";

onBothPhones(
  "check 9: a backup brings all lists, tasks, photos and memos to a fresh install",
  async (old) => {
    await old.open();
    await photograph(old, "Sign the trip form");
    await old.tap("Save task");
    await recordMemo(old, "Pack a lunch");
    await backToTabs(old);
    await old.tap("Lists");
    await old.tap("New list");
    await old.type("Name", "Garden");
    await old.tap("Create list");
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

    fresh.kill();
    await fresh.open();
    const [photo] = await fresh.picturesIn("Sign the trip form");
    expect(readFileSync(new URL(photo), "utf8")).toContain("Sign the trip form");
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

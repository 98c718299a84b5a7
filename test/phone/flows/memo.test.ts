import { expect } from "vitest";

import { onBothPhones } from "../driver/phone";
import { openNewTask, recordMemo } from "../driver/steps";

async function openTask(phone) {
  await phone.open();
  await openNewTask(phone, "Plan the trip");
}

onBothPhones(
  "check 10: with the microphone denied, a memo explains itself and the task is unchanged",
  async (phone) => {
    phone.permissions.set("microphone", "denied");
    await openTask(phone);
    await phone.wait(10_000);
    const before = phone.screen();

    await phone.tap("Record a voice memo");
    await phone.see("Microphone access is off");
    await phone.tap("Close");
    expect(phone.screen()).toBe(before);
  },
);

onBothPhones(
  "a memo is recorded, transcribed on the phone, and played to its end",
  async (phone) => {
    await openTask(phone);
    await recordMemo(phone, "Pack a lunch");
    expect(phone.recorder.isOpen()).toBe(false);
    expect(await phone.textIn("Transcript")).toBe("Pack a lunch");

    await phone.tap("Play");
    await phone.see("Pause");
    await phone.see("Play");
  },
);

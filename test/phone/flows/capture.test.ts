import { readFileSync } from "node:fs";

import { expect } from "vitest";

import { onBothPhones } from "../driver/phone";
import { addTask, photograph } from "../driver/steps";
import { camera } from "../native/camera";

const wordsOn = (uri) => readFileSync(new URL(uri), "utf8");

onBothPhones(
  "check 2: in airplane mode, a photographed note becomes a dated task that outlasts a restart",
  async (phone) => {
    phone.network.setOnline(false);
    await phone.open();
    await photograph(phone, "Pay rent by 3 March");
    expect(await phone.textIn("Title")).toBe("Pay rent");
    await phone.see(/Wed 3 Mar/);
    await phone.tap("Save task");

    phone.kill();
    await phone.open();
    await phone.see(/^Pay rent.*3 Mar/);
  },
);

onBothPhones(
  "check 4: a swipe on a task that asks for proof opens the camera, and the shot shows on the task",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Lock up today 6pm");
    await phone.tap("Lock up");
    await phone.tap("Ask for proof");
    await phone.tap("Back");

    await phone.swipe("Lock up", "right");
    camera(phone).sees = "A locked door";
    await phone.tap("Take photo");
    const [proof] = await phone.picturesIn("View proof photo");
    expect(wordsOn(proof)).toContain("A locked door");
    await phone.see("Done · Today, 09:30");
  },
);

onBothPhones(
  "check 7: Split asks a free user to buy, then makes several tasks that share the photo",
  async (phone) => {
    await phone.open();
    await photograph(phone, "- Call the plumber\n- Return library books\n- Buy paint");
    await phone.tap("Split");
    await phone.tap("Unlock for €9.99");
    await phone.tap("Create 3 tasks");

    const [photo] = await phone.picturesIn("Buy paint");
    expect(wordsOn(photo)).toContain("Buy paint");
    for (const title of ["Call the plumber", "Return library books"])
      expect(await phone.picturesIn(title)).toEqual([photo]);
  },
);

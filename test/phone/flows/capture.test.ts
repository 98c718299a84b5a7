import { expect } from "vitest";

import { onAndroid, onBothPhones, onIphone } from "../driver/phone";
import {
  chooseFromGallery,
  openNewTask,
  photograph,
  sharedPhoto,
  wordsOnPicture,
} from "../driver/steps";
import { camera } from "../native/camera";
import { tapNotification } from "../native/notifications/responses";
import { shareToApp } from "../native/sharing";

onBothPhones(
  "check 2: in airplane mode, a photographed note becomes a dated task that outlasts a restart",
  async (phone) => {
    phone.network.setOnline(false);
    await phone.open();
    await photograph(phone, "Pay rent by 3 March");
    expect(await phone.textIn("Title")).toBe("Pay rent");
    await phone.see(/Wed 3 Mar/);
    await phone.tap("Save task");

    await phone.restart();
    await phone.see(/^Pay rent.*3 Mar/);
  },
);

onBothPhones(
  "check 4: a swipe on a task that asks for proof opens the camera, and the shot shows on the task",
  async (phone) => {
    await phone.open();
    await openNewTask(phone, "Lock up", "today 6pm");
    await phone.tap("Ask for proof");
    await phone.tap("Back");

    await phone.swipe("Lock up", "right");
    camera(phone).sees = "A locked door";
    await phone.tap("Take photo");
    expect(await wordsOnPicture(phone, "View proof photo")).toContain("A locked door");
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
    expect(await wordsOnPicture(phone, "Buy paint")).toContain("Buy paint");
    for (const title of ["Call the plumber", "Return library books"])
      expect(await phone.picturesIn(title)).toEqual([photo]);
  },
);

onIphone(
  "Done on a notification opens the proof camera; denied, the photo is skipped and added later",
  async (phone) => {
    phone.permissions.set("camera", "denied");
    await phone.open();
    await openNewTask(phone, "Lock up", "every day 6pm");
    await phone.tap("Ask for proof");
    await phone.comeBackAt("2027-01-07T18:00");
    await tapNotification(phone, "Lock up", "Done");
    await phone.see("Camera access is off");
    await phone.tap("Done without photo");
    await phone.see("Completed from a notification");

    await phone.tap("Add proof photo");
    await chooseFromGallery(phone, "A locked door");
    expect(await wordsOnPicture(phone, "View proof photo")).toContain("A locked door");
  },
);

/** No photo is read until the returned function is called. */
function holdRecognition({ recognizer }) {
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  const { recognize } = recognizer;
  recognizer.recognize = (...photo) => released.then(() => recognize(...photo));
  return release;
}

onAndroid(
  "a shared photo that is saved under its caption is still found by its text, and its date is offered",
  async (phone) => {
    const release = holdRecognition(phone);
    await shareToApp(phone, await sharedPhoto(phone, "Pay rent by\n3 March"), { text: "Ask Ben" });
    await phone.tap("Save task");
    await phone.tap("Back");
    release();
    await phone.see("A date was read for “Ask Ben”: Wed 3 Mar");
    await phone.tap("Use this date");
    await phone.see(/^Ask Ben.*3 Mar/);
    await phone.tap("Search");
    await phone.type("Search all tasks", "rent");
    await phone.see("Ask Ben");
  },
);

onIphone("a late result fills in the date and leaves a typed title alone", async (phone) => {
  const release = holdRecognition(phone);
  await phone.open();
  await photograph(phone, "Pay rent by\n3 March");
  await phone.see("Reading…");
  await phone.type("Title", "Transfer the rent");
  release();
  await phone.see(/from “.*3 March”/);
  expect(await phone.textIn("Title")).toBe("Transfer the rent");
});

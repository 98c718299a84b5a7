import { expect } from "vitest";

import { onAndroid, onBothPhones } from "../driver/phone";
import { addTask, openNewTask } from "../driver/steps";

onBothPhones(
  "check 1: a fresh install has an empty Today and an Inbox, and no sign-in",
  async (phone) => {
    await phone.open();
    await phone.see("Nothing due — snap a note");
    expect(phone.screen()).not.toMatch(/sign in|log in/i);
    await phone.tap("Lists");
    await phone.see("Inbox");
  },
);

onBothPhones(
  "check 3: a swipe right completes a task into the Archive, and Undo restores it for 5 s",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Return the parcel today");
    await phone.swipe("Return the parcel", "right");
    expect(phone.shows("Return the parcel")).toBe(false);
    await phone.tap("Undo");

    await phone.swipe("Return the parcel", "right");
    await phone.see("Undo");
    await phone.wait(5000);
    expect(phone.shows("Undo")).toBe(false);
    await phone.tap("Review");
    await phone.tap("Archive");
    await phone.see(/^Return the parcel.*Today, 09:30/);
  },
);

onBothPhones(
  "check 5: every 3 days after completion, due Monday and done Wednesday, is next due Saturday",
  async (phone) => {
    await phone.open();
    await openNewTask(phone, "Water the plants", "today 6pm");
    await phone.tap("Repeat");
    await phone.tap("After completion");
    await phone.tap("Daily");
    await phone.type("Every … days", "3");
    await phone.tap("Done");

    await phone.leave();
    await phone.waitUntil("2027-01-06T12:00");
    await phone.open();
    await phone.tap("Done");
    await phone.tap("Water the plants");
    await phone.see("Sat 9 Jan, 18:00");
  },
  { now: "2027-01-04T09:30" },
);

onBothPhones("a swipe left postpones, in a sheet that closes afterwards", async (phone) => {
  await phone.open();
  await addTask(phone, "Ring the bank today 11am");
  await phone.swipe("Ring the bank", "left");
  await phone.tap("Tomorrow");
  await phone.tap("Ring the bank");
  await phone.see("Tomorrow, 11:00");
});

onBothPhones(
  "a German phone gets German",
  async (phone) => {
    await phone.open();
    await phone.see("Donnerstag, 7. Januar");
  },
  { locale: "de-DE" },
);

onAndroid("each way to postpone shows its date, and one is undone", async (phone) => {
  await phone.open();
  await addTask(phone, "Call the insurer today 4pm");
  await phone.wait(5000);
  await phone.swipe("Call the insurer", "left");
  expect(phone.all("button")).toEqual([
    "Dismiss",
    "Later today 19:00",
    "Tomorrow Fri 8 Jan, 16:00",
    "Next week Mon 11 Jan, 16:00",
    "Pick a date",
  ]);
  await phone.tap(/^Tomorrow/);
  expect(phone.all("heading")).toEqual(["Today", "Tomorrow"]);
  await phone.tap("Undo");
  expect(phone.all("heading")).toEqual(["Today", "Today"]);

  await phone.swipe("Call the insurer", "left");
  await phone.tap("Pick a date");
  await phone.tap("Thursday 21 January");
  await phone.tap("Set date");
  await phone.see(/^Call the insurer.*21 Jan, 16:00/);
});

onBothPhones(
  "Today rolls over at midnight, and overdue tasks move to today in one tap",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Bins out today");
    await addTask(phone, "Feed the cat today");
    await phone.waitUntil("2027-01-08T00:02");
    await phone.see("Friday 8 January · 2 to do");
    expect(phone.all("heading")).toEqual(["Today", "Overdue"]);
    await phone.longPress("Bins out");
    expect(phone.shows("Move to today")).toBe(false);
    await phone.tap("Cancel");
    await phone.tap("Move to today");
    await phone.see("Moved 2 tasks to today");
    expect(phone.all("heading")).toEqual(["Today", "Today"]);
  },
  { now: "2027-01-07T23:57" },
);

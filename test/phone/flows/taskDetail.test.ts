import { expect } from "vitest";

import { onAndroid, onIphone } from "../driver/phone";
import { addTask, chooseFromGallery, openNewTask } from "../driver/steps";

async function openTask(phone) {
  await phone.open();
  await openNewTask(phone, "Fix shelf");
}

onIphone("edits are saved as they are made, and show in the history", async (phone) => {
  await openTask(phone);
  await phone.type("Title", "Fix the hall shelf");
  await phone.type("Notes", "Two brackets\n<b>6 mm</b> plugs");
  await phone.tap(/^Due/);
  await phone.tap("Next month");
  await phone.tap("Friday 5 February");
  await phone.tap("Other time");
  await phone.tap("14");
  await phone.tap(":35");
  await phone.tap("Set time");
  await phone.tap("Set date");
  expect(phone.all("listitem")).toEqual(
    [/^Due date set to Fri 5 Feb, 14:35/, /^Renamed/, /^Created/].map((entry) =>
      expect.stringMatching(entry),
    ),
  );

  await phone.restart();
  await phone.tap("Fix the hall shelf");
  expect(await phone.textIn("Notes")).toBe("Two brackets\n<b>6 mm</b> plugs");
  await phone.see("Due Fri 5 Feb, 14:35");
});

onAndroid("a title that is deleted letter by letter is not lost", async (phone) => {
  await openTask(phone);
  await phone.holdBackspace("Title");
  await phone.see("Give the task a title.", "alert");
  await phone.tap("Back");
  await addTask(phone, "Sweep up");
  expect(phone.all("checkbox")).toEqual(["Complete Sweep up", "Complete Fix shelf"]);
});

onIphone("deleting asks first", async (phone) => {
  await openTask(phone);
  for (const answer of ["Cancel", "Delete"]) {
    await phone.tap("Delete task");
    await phone.see(/“Fix shelf” stays in Recently deleted for 30 days/);
    await phone.tap(answer);
  }
  await phone.see("Deleted: Fix shelf");
  await phone.see("Add a task");
  expect(phone.shows("Fix shelf")).toBe(false);
});

onAndroid("a done task offers no planning, and a deleted one only Restore", async (phone) => {
  await openTask(phone);
  await phone.tap("Add photo");
  await chooseFromGallery(phone, "");
  await phone.see("View photo");
  await phone.tap("Done");
  await phone.tap("Review");
  await phone.tap("Archive");
  await phone.tap("Fix shelf");
  await phone.see("List Inbox");
  expect(phone.shows(/^(Due|Reminders|Repeat|Place)$/)).toBe(false);

  await phone.tap("More actions");
  await phone.tap("Delete task");
  await phone.tap("Delete");
  await phone.see("Deleted: Fix shelf");
  await phone.wait(5000);
  await phone.tap("Recently deleted");
  await phone.tap("Fix shelf");
  expect(await phone.isEditable("Title")).toBe(false);
  expect(phone.all("button")).toEqual(["Back", "View photo", expect.stringMatching(/^Restore/)]);
});

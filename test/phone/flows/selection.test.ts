import { expect } from "vitest";

import { onAndroid, onBothPhones, onIphone } from "../driver/phone";
import { addTask, createList, openNewTask } from "../driver/steps";

onBothPhones("a long press selects tasks, and one Undo brings them all back", async (phone) => {
  await phone.open();
  for (const title of ["Water plants", "Call Ada", "Buy milk"]) await addTask(phone, title);
  await phone.longPress("Call Ada");
  await phone.tap("Buy milk");
  await phone.see("2 selected");
  expect(phone.shows("Calendar")).toBe(false);
  await phone.tap("Delete");
  expect(["Water plants", "Call Ada", "Buy milk"].filter(phone.shows)).toEqual(["Water plants"]);
  await phone.tap("Undo");
  await phone.see("Buy milk");

  await phone.longPress("Call Ada");
  await phone.tap("Move");
  await createList(phone, "Calls");
  await phone.see("Moved 1 task to Calls");

  await phone.tap("Select several");
  await (phone.platform === "android" ? phone.pressBack() : phone.tap("Cancel"));
  await phone.see("Calendar");
});

onBothPhones("the list picker scrolls through more lists than fit", async (phone) => {
  await phone.open();
  await addTask(phone, "Call Ada");
  await phone.tap("Lists");
  for (let number = 1; number <= 20; number++) {
    await createList(phone, `Box ${number}`);
  }
  await phone.tap("Today");
  await phone.longPress("Call Ada");
  await phone.tap("Move");
  await phone.scroll(600);
  await phone.tap("Box 20");
  await phone.see("Moved 1 task to Box 20");
});

async function selectAll(phone, count) {
  await phone.tap("Select several");
  await phone.tap("Select all");
  await phone.see(`${count} selected`);
}

onIphone("several tasks are dated, ticked, moved, deleted and restored at once", async (phone) => {
  await phone.open();
  for (const text of ["Pay rent today", "Pay dentist today 15:00", "Tablets every day"])
    await addTask(phone, text);
  await openNewTask(phone, "Bins");
  await phone.tap("Ask for proof");
  await phone.tap("Back");

  await phone.longPress("Pay rent");
  await phone.tap("Pay dentist");
  await phone.see("2 selected");
  await phone.tap("Date");
  await phone.tap(/^Next week/);
  await phone.see(/^Pay dentist.*11 Jan, 15:00/);

  await selectAll(phone, 4);
  await phone.tap("Done");
  await phone.tap("Leave it open, tick the rest");
  await phone.see(/^3 tasks done/);
  await phone.see("Tomorrow");
  await phone.tap("Undo");
  await phone.see("Pay rent");
  expect(phone.shows("Tomorrow")).toBe(false);

  await phone.swipe("Pay rent", "right");
  await phone.tap("Search");
  await phone.type("Search all tasks", "pay");
  await selectAll(phone, 2);
  await phone.tap("Delete");
  await phone.see("Nothing found");
  await phone.tap("Back");

  await phone.tap("Lists");
  await phone.tap("Recently deleted");
  await selectAll(phone, 2);
  await phone.tap("Restore");
  await phone.see("Nothing deleted");
  await phone.tap("Back");

  await phone.tap("Inbox");
  await phone.see("Pay dentist");
  expect(phone.shows("Pay rent")).toBe(false);
  await phone.tap("Done (1)");
  await phone.see("Pay rent");
  await selectAll(phone, 4);
  await phone.tap("Move");
  await createList(phone, "Home");
  await phone.see("Moved 4 tasks to Home");
  expect(phone.shows("Done (1)")).toBe(false);
});

onAndroid("two quick swipes are undone one after the other", async (phone) => {
  await phone.open();
  const titles = ["Call Ada", "Buy milk"];
  for (const title of titles) await addTask(phone, title);
  for (const title of titles) await phone.swipe(title, "right");
  expect(titles.filter(phone.shows)).toEqual([]);
  await phone.tap("Undo");
  expect(titles.filter(phone.shows)).toEqual(["Buy milk"]);
  await phone.tap("Undo");
  expect(titles.filter(phone.shows)).toEqual(titles);
});

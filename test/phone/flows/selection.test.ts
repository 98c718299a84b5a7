import { expect } from "vitest";

import { onBothPhones } from "../driver/phone";
import { addTask } from "../driver/steps";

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
  await phone.tap("New list");
  await phone.type("Name", "Calls");
  await phone.tap("Create list");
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
    await phone.tap("New list");
    await phone.type("Name", `Box ${number}`);
    await phone.tap("Create list");
  }
  await phone.tap("Today");
  await phone.longPress("Call Ada");
  await phone.tap("Move");
  await phone.scroll(600);
  await phone.tap("Box 20");
  await phone.see("Moved 1 task to Box 20");
});

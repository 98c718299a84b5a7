import { expect } from "vitest";

import { onAndroid, onBothPhones } from "../driver/phone";
import { addTask, backToTabs, openNewTask, photograph } from "../driver/steps";

onBothPhones("a mark is drawn on a photo, and saved with a flattened copy", async (phone) => {
  await phone.open();
  await photograph(phone, "Sign here");
  await phone.tap("Save task");
  await backToTabs(phone);
  const [plain] = await phone.picturesIn("Sign here");

  await phone.tap("Sign here");
  await phone.tap("Markup");
  await phone.drag("Photo with 0 marks", { x: 80, y: 40 });
  await phone.see("Photo with 1 mark");
  await phone.tap("Save");
  await backToTabs(phone);
  expect(await phone.picturesIn("Sign here")).toEqual([expect.not.stringContaining(plain)]);
});

onBothPhones("the week goes to the share sheet as a picture", async (phone) => {
  await phone.open();
  await addTask(phone, "Mow the lawn");
  await phone.tap("Complete Mow the lawn");
  await phone.tap("Review");
  await phone.tap("Share this week");
  await phone.tap("Share picture");
  expect(phone.sharing.shared).toMatchObject([{ name: "shuttertick-week-2027-01-04.png" }]);
});

onBothPhones("a long list draws its last rows when they are scrolled to", async (phone) => {
  await phone.open();
  await phone.tap("Lists");
  await phone.tap("Inbox");
  const lines = Array.from({ length: 40 }, (_, index) => `Box no${index + 1}`);
  await phone.type("Add a task", lines.join("\n"));
  await phone.tap("Add 40 tasks");
  await phone.see("Box no1");
  expect(phone.shows("Box no40")).toBe(false);
  await phone.scroll(4000);
  await phone.see("Box no40");
});

onAndroid("Back closes a sheet, then its screen, then the app", async (phone) => {
  await phone.open();
  await openNewTask(phone, "Water the plants", "today");
  await phone.tap("Repeat");

  await phone.pressBack();
  expect(await phone.textIn("Title")).toBe("Water the plants");
  await phone.pressBack();
  await phone.see("Add a task");
  await phone.pressBack();
  expect(phone.lifecycle.isForeground()).toBe(false);
});

onBothPhones("a task is dragged by its handle", async (phone) => {
  await phone.open();
  for (const title of ["Sweep", "Dust"]) await addTask(phone, title);
  await phone.tap("Lists");
  await phone.tap(/^Inbox/);
  await phone.drag("Move Dust", { x: 0, y: 80 });
  expect(phone.all("checkbox")).toEqual(["Complete Sweep", "Complete Dust"]);
});

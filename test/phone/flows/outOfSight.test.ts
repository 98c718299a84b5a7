import { expect } from "vitest";

import { onBothPhones, onIphone } from "../driver/phone";
import { addTask } from "../driver/steps";

function setKeyboard(phone, change) {
  const endCoordinates = { screenX: 0, screenY: 550, width: 390, height: 294 };
  for (const when of ["Will", "Did"])
    phone.app.emitDeviceEvent(`keyboard${when}${change}`, { endCoordinates });
  return phone.wait(500);
}

onBothPhones("rows past the edge, and covered screens, catch up with a change", async (phone) => {
  await phone.open();
  const lines = Array.from({ length: 20 }, (_, index) => `Box no${index + 1} today`);
  await phone.type("Add a task", lines.join("\n"));
  await phone.tap("Add 20 tasks");
  await phone.see("Complete Box no13");
  await phone.tap("Select several");
  await phone.see("Select Box no13");
  expect(phone.shows(/^Complete Box/)).toBe(false);
  await phone.tap("Cancel");

  await setKeyboard(phone, "Show");
  expect(phone.shows("Calendar")).toBe(false);
  await phone.tap("Search");
  await setKeyboard(phone, "Hide");
  await phone.tap("Back");
  await phone.see("Calendar");
});

onIphone("a covered search follows a task that gets another title", async (phone) => {
  await phone.open();
  for (const title of ["Call Ada", "Call Bob"]) await addTask(phone, title);
  await phone.tap("Search");
  await phone.type("Search all tasks", "call");
  await phone.tap(/^Call Ada/);
  await phone.type("Title", "Visit Ada");
  await phone.tap("Back");
  expect(phone.all("checkbox")).toEqual(["Complete Call Bob"]);
});

import { expect } from "vitest";

import { onAndroid, onIphone } from "../driver/phone";
import { addTask } from "../driver/steps";

onIphone("the date shows as a chip, and one tap keeps its words in the title", async (phone) => {
  await phone.open();
  await phone.type("Add a task", "Dentist Fri 3pm");
  await phone.tap("Remove the date Tomorrow, 15:00");
  await phone.tap("Add");
  await phone.see("Complete Dentist Fri 3pm");
  await addTask(phone, "Dentist Fri 3pm");
  await phone.see(/^Dentist Inbox 15:00/, "button");
});

onAndroid("a title that is too long is refused at the field, and stays there", async (phone) => {
  await phone.open();
  await phone.type("Add a task", "x".repeat(201));
  await phone.tap("Add");
  await phone.see(/A title can have up to 200 characters/, "alert");
  expect(await phone.textIn("Add a task")).toBe("x".repeat(201));
});

onIphone(
  "quick add forgets a dismissed date and says what it left, and Type instead reads a repeat",
  async (phone) => {
    const type = (text) => phone.type("Add a task", text);
    await phone.open();
    await type("Call Ann tomorrow");
    await phone.tap("Remove the date Tomorrow");
    await type("");
    await type("Call bank tomorrow");
    await phone.see("Remove the date Tomorrow");
    await type("Drops twice daily");
    await phone.see(/^This repeat isn’t set/);
    await type("Packing\n1. Socks\n2. Hat\n3. [x] Charger");
    await phone.see(/left out: Packing, Charger$/);
    await phone.tap("Add 2 tasks");

    await phone.tap("Open camera");
    await phone.tap("Type instead");
    await phone.type("Title", "Bins out every Tuesday");
    await phone.see("Repeat Every Tuesday");
    await phone.tap("Save task");
    await phone.see("Due Tue 12 Jan");
    expect(await phone.textIn("Title")).toBe("Bins out");
  },
);

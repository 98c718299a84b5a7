import { expect } from "vitest";

import { onAndroid } from "../driver/phone";
import { openNewTask } from "../driver/steps";

const steps = (phone) =>
  Promise.all(
    phone
      .all("field")
      .filter((name) => /^Step \d/.test(name))
      .map(phone.textIn),
  );

onAndroid(
  "steps are pasted, edited, ticked, moved and removed, and counted on the row",
  async (phone) => {
    await phone.open();
    await openNewTask(phone, "Hospital", "today");
    expect(phone.shows("Add a step")).toBe(false);
    await phone.tap("More actions");
    await phone.tap("Add steps");
    await phone.type("Add a step", "1. Book the taxi\n\n2. Medicines\n3. Letter");
    await phone.pressReturn("Add a step");
    await phone.type("Step 2", "List of medicines");
    await phone.tap("Book the taxi", "checkbox");

    await phone.tap("Reorder or remove");
    await phone.tap("Move Letter");
    await phone.tap("Move to the top");
    await phone.tap("Remove Book the taxi");
    expect(await steps(phone)).toEqual(["Letter", "List of medicines"]);
    await phone.tap("Undo");
    expect(await steps(phone)).toEqual(["Letter", "Book the taxi", "List of medicines"]);
    await phone.type("Add a step", "Half typ");
    await phone.tap("Back");

    await phone.tap(/^Hospital.*1 of 3/);
    expect(await phone.textIn("Add a step")).toBe("Half typ");
    await phone.tap("Back");
    await phone.tap("Focus");
    await phone.tap("Unlock for €9.99");
    await phone.see("1 of 3 · next: Letter");
  },
);

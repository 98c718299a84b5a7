import { expect } from "vitest";

import { onAndroid, onIphone } from "../driver/phone";
import { photograph } from "../driver/steps";

/** Ends the app some time after it was last touched, and opens it again. */
async function endAndOpen(phone) {
  await phone.wait(5000);
  await phone.restart();
}

onIphone("each quick-add field keeps its text until it is added", async (phone) => {
  await phone.open();
  await phone.type("Add a task", "Dentist Fri 3pm");
  await phone.tap("Lists");
  await phone.tap("Inbox");
  await phone.see("Share list");
  await phone.type("Add a task", "Milk");
  await phone.tap("Back");

  await endAndOpen(phone);
  expect(await phone.textIn("Add a task")).toBe("Dentist Fri 3pm");
  await phone.pressReturn("Add a task");
  await phone.see("Complete Dentist");
  await phone.restart();
  expect(await phone.textIn("Add a task")).toBe("");
  await phone.tap("Lists");
  await phone.tap("Inbox");
  expect(await phone.textIn("Add a task")).toBe("Milk");
});

onAndroid("corrections, Split's edits and Markup's marks outlast the app", async (phone) => {
  async function correct(edit) {
    await phone.tap(/\d lines/);
    await phone.type("Recognised text", edit(await phone.textIn("Recognised text")));
  }

  phone.billing.grant();
  await phone.open();
  await photograph(phone, "- Buy paint\n- Buy brushes\n- Call the plumber\n- Return library books");
  await correct((text) => `${text.replace("plumber", "roofer")}\nOil the gate`);
  await phone.type("Title", "Weekend");
  await phone.tap("Split");
  await phone.see("Call the roofer", "group");
  await phone.type("Buy paint", "Buy varnish");

  await endAndOpen(phone);
  await phone.tap("Continue");
  await correct((text) => text.replace("brushes", "rollers"));
  await phone.tap("Split");
  await phone.see("Buy varnish", "group");
  await phone.see("Buy rollers", "group");
  await phone.tap("Close");
  await phone.tap("Discard");
  await phone.tap("Save task");
  await phone.tap("Markup");
  await phone.drag("Photo with 0 marks", { x: 80, y: 40 });

  await endAndOpen(phone);
  await phone.tap("Weekend");
  await phone.tap("Markup");
  await phone.see("Photo with 1 mark");
  await phone.tap("Close");
  await phone.tap("Discard");
  await phone.tap("More actions");
  await phone.tap(/^Split photo into tasks/);
  await phone.see("Buy paint", "group");
  expect(phone.shows("Buy varnish")).toBe(false);
  await phone.tap("Create 5 tasks");
  await phone.see("Complete Call the roofer");
});

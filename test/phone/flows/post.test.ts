import { expect } from "vitest";

import { HOSPITAL_LETTER, REDUCED_FINE, TAX_BILL } from "../../letters";
import { onBothPhones } from "../driver/phone";
import { addTask, backToTabs, photograph } from "../driver/steps";
import { camera } from "../native/camera";
import { tapNotification } from "../native/notifications/responses";
import { shareToApp } from "../native/sharing";

onBothPhones("a bill that is read after Save offers its instalments on the task", async (phone) => {
  await phone.open();
  await addTask(phone, "Council tax");
  await phone.tap("Open");
  await phone.tap("Add photo");
  camera(phone).sees = TAX_BILL;
  await phone.tap("Take photo");
  await phone.tap("Use this date");
  await phone.tap(/^Remind me of all 3 instalments/);
  await phone.tap("Done");
  await phone.see(/15 Feb.*£99\.00/);
});

onBothPhones(
  "Done on an overdue instalment doesn't settle the one whose reminder opened it",
  async (phone) => {
    await phone.open();
    await photograph(phone, TAX_BILL);
    await phone.type("Title", "Council tax");
    await phone.tap(/^Remind me of all 3 instalments/);
    await phone.tap("Save task");
    await phone.wait(1000);
    phone.kill();
    await phone.waitUntil("2027-02-15T09:05");
    await tapNotification(phone, "Council tax");
    await phone.see("£101.00");
    await phone.tap("Done");
    await phone.see(/^Council tax.*£99\.00/);
  },
);

onBothPhones("a task's menu follows a page that is read while it is open", async (phone) => {
  const { recognize } = phone.recognizer;
  let finishReading = () => {};
  phone.recognizer.recognize = (...photo) =>
    new Promise((resolve) => {
      finishReading = () => resolve(recognize(...photo));
    });
  await phone.open();
  await photograph(phone, TAX_BILL);
  await phone.type("Title", "Council tax");
  await phone.tap("Save task");
  await phone.tap("More actions");
  await phone.see("Add payment");
  finishReading();
  await phone.until(() => expect(phone.shows("Add payment")).toBe(false));
  await phone.see("Delete task");
});

onBothPhones("a reduced fine is neither shown nor passed on once it is too late", async (phone) => {
  phone.billing.grant();
  await shareToApp(phone, { text: REDUCED_FINE });
  await phone.tap("Save task");
  await backToTabs(phone);
  await phone.see(/£35\.00/);

  phone.kill();
  await phone.waitUntil("2027-01-19T10:00");
  await phone.open();
  await phone.see("Overdue");
  const today = phone.screen();
  await phone.tap("Focus");
  const focus = phone.screen();
  await phone.tap(/^Northbrook Council/);
  await phone.see(/^The discount no longer applies/);
  await phone.tap("Share");
  await phone.tap(/^Task as text/);
  for (const shown of [today, focus, phone.sharing.sharedTexts[0]]) {
    expect(shown).toContain("Northbrook Council");
    expect(shown).not.toContain("35.00");
  }
});

onBothPhones(
  "a template's item shows what it has from its task, and can drop it",
  async (phone) => {
    phone.billing.grant();
    await phone.open();
    await photograph(phone, HOSPITAL_LETTER);
    await phone.tap("Add as 3 steps");
    await phone.tap("Save task");
    await backToTabs(phone);
    await phone.tap("Lists");
    await phone.tap(/^Inbox/);
    await phone.tap("More actions");
    await phone.tap(/^Save as template/);
    await phone.tap("Open");
    await phone.tap(/^Northbrook General/);
    await phone.see(/1 day, 1 hour before/);
    await phone.tap("Add as 3 steps");
    await phone.tap("Save");
    await phone.tap(/^Northbrook General/);
    await phone.see("Its own reminders");
    expect(phone.shows("Add as 3 steps")).toBe(false);
  },
);

onBothPhones("Focus goes on with what is next, also after a task was skipped", async (phone) => {
  phone.billing.grant();
  await phone.open();
  await addTask(phone, "Iron today");
  await addTask(phone, "Call Jo tomorrow");
  await phone.tap("Focus");
  await phone.tap("Skip");
  await phone.see("Show the skipped task");
  await phone.tap("Go on with what’s next");
  await phone.see("Call Jo");
  await phone.tap("Done");
  await phone.see("Round finished");
  expect(phone.shows("Go on with what’s next")).toBe(false);
});

import { expect } from "vitest";

import { REDUCED_FINE, TAX_BILL, painterBill } from "../../letters";
import { onIphone } from "../driver/phone";
import { photograph } from "../driver/steps";
import { camera } from "../native/camera";
import { shareToApp } from "../native/sharing";

async function checkPayment(phone, typed = {}) {
  await phone.tap(/^To pay/);
  for (const [field, text] of Object.entries(typed)) await phone.type(field, text);
  await phone.tap("Save");
}

async function takePhoto(phone, button, words) {
  await phone.tap(button);
  camera(phone).sees = words;
  await phone.tap("Take photo");
}

async function openTaxBill(phone) {
  await phone.open();
  await photograph(phone, TAX_BILL);
  await phone.type("Title", "Council tax");
}

onIphone("a payment that was checked follows a retake of another bill", async (phone) => {
  await phone.open();
  await photograph(phone, painterBill());
  await checkPayment(phone);
  const other = painterBill("DE02 1203 0000 0000 2020 51").replace("1.124,60", "310,00");
  await takePhoto(phone, "Retake photo", other);
  await phone.tap("Save task");
  await phone.see(/^DE02/);
  await phone.see(/310\.00/);
});

onIphone(
  "a corrected payment gets its account from the next page, also after a restart",
  async (phone) => {
    await phone.open();
    await photograph(phone, painterBill().replace(/IBAN.*\n/, ""));
    await checkPayment(phone, { Amount: "500" });
    await phone.restart();
    await phone.tap("Continue");
    await takePhoto(phone, "Add page", "Bankverbindung\nIBAN: DE89 3704 0044 0532 0130 00");
    await phone.tap("Save task");
    await phone.see(/^DE89/);
    await phone.see(/500\.00/);
  },
);

onIphone("a discount that was checked comes back with its date", async (phone) => {
  await shareToApp(phone, {
    text: REDUCED_FINE.replace("14 days.", "14 days. Please pay by 1 February 2027."),
  });
  await checkPayment(phone);
  await phone.tap(/^Mon 1 Feb/);
  expect(phone.screen()).toMatch(/To pay.*No amount/);
  await phone.tap(/^Mon 18 Jan/);
  expect(phone.screen()).toMatch(/To pay.*35\.00/);
});

onIphone("a corrected instalment keeps its sum over the chips and in a split", async (phone) => {
  phone.billing.grant();
  await openTaxBill(phone);
  await checkPayment(phone, { Amount: "107.00" });
  await phone.tap(/^Mon 15 Feb/);
  expect(phone.screen()).toMatch(/To pay.*99\.00/);
  await phone.tap(/^Fri 15 Jan/);
  expect(phone.screen()).toMatch(/To pay.*107\.00/);
  await phone.tap("Split");
  await phone.tap("Create 3 tasks");
  await phone.tap("Lists");
  await phone.tap(/^Inbox/);
  await phone.see(/£107\.00/);
  await phone.see(/£99\.00/);
});

onIphone("splitting a saved plan gives each instalment its sum", async (phone) => {
  phone.billing.grant();
  await openTaxBill(phone);
  await phone.tap("Save task");
  await phone.tap("More actions");
  await phone.tap(/^Split photo into tasks/);
  await phone.tap("Create 3 tasks");
  await phone.tap("Lists");
  await phone.tap(/^Inbox/);
  await phone.see(/£99\.00/);
});

onIphone("an instalment that is paid early keeps its sum", async (phone) => {
  await openTaxBill(phone);
  await phone.tap(/^Mon 15 Feb/);
  await phone.tap(/^Remind me of all 2 instalments/);
  await phone.tap(/^Pick a date/);
  await phone.tap(/12 February/);
  await phone.tap("Set date");
  await phone.tap("Save task");
  await phone.see(/12 Feb/);
  await phone.see("£99.00");
  await phone.tap("Done");
  await phone.see(/^Council tax.*15 Mar.*£98\.00/);
});

onIphone("reminding of all instalments starts with the one that is chosen last", async (phone) => {
  await openTaxBill(phone);
  await phone.tap(/^Mon 15 Feb/);
  await phone.tap(/^Remind me of all 2 instalments/);
  await phone.tap(/^Fri 15 Jan/);
  expect(await phone.isChecked(/^Remind me of all 3/)).toBe(true);
  await phone.tap("Save task");
  await phone.tap("Done");
  await phone.see(/^Council tax.*15 Feb.*£99\.00/);
});

import { expect } from "vitest";

import { qrCode } from "../../fakeCodeReader";
import { HOSPITAL_LETTER, PAINTER_IBAN, epcCode, painterBill } from "../../letters";
import { onBothPhones } from "../driver/phone";
import { backToTabs, notificationsShown, photograph } from "../driver/steps";
import { clipboard } from "../native/clipboard";
import { links } from "../native/linking";

onBothPhones(
  "payment: a bill's code is read, and its reminder leads to all that paying takes",
  async (phone) => {
    phone.network.setOnline(false);
    await phone.open();
    await photograph(phone, `${painterBill()}\n${qrCode(epcCode("1142.60", "RE 2027-0388"))}`);
    await phone.see(/code and the print differ/);
    await phone.tap("Save task");
    await phone.tap("Check or edit");
    await phone.see(/but the print says 1124.60/);
    await phone.type("Amount", "1124.60");
    await phone.tap("Save");
    await backToTabs(phone);
    await phone.see(/€1,124\.60/);
    await phone.wait(2000);

    phone.kill();
    await phone.waitUntil("2027-01-23T09:00");
    expect(notificationsShown(phone)).toEqual([expect.stringMatching(/^09:00 Malerbetrieb/)]);
    expect(JSON.stringify(phone.notifier.fired)).not.toMatch(/124\.60|DE89/);
    await phone.open();
    await phone.tap(/^Malerbetrieb/);
    await phone.tap(/^Copy IBAN/);
    expect(clipboard(phone).text).toBe(PAINTER_IBAN);

    await phone.tap("Phone number: 089 99998 271");
    await phone.tap("Call");
    await phone.tap("Address: Leimweg 7");
    await phone.tap("Open in Maps");
    const maps = phone.platform === "ios" ? "maps://" : "geo:0,0";
    expect(links(phone).opened).toEqual([
      "tel:08999998271",
      `${maps}?q=Leimweg%207%2C%2073990%20Steinach`,
    ]);

    await phone.tap("Code for your banking app");
    await phone.tap("Share code");
    await phone.tap("Close");
    await phone.tap("Share");
    await phone.tap("As a PDF");
    await phone.wait(1000);
    expect(phone.sharing.shared.map(({ mimeType }) => mimeType)).toEqual([
      "image/png",
      "application/pdf",
    ]);
  },
);

onBothPhones("a letter's steps are ticked, and a follow up comes after Done", async (phone) => {
  await phone.open();
  await photograph(phone, HOSPITAL_LETTER);
  await phone.tap("Add as 3 steps");
  await phone.tap("Save task");
  await phone.type("Add a step", "Book the taxi");
  await phone.pressReturn("Add a step");
  await phone.tap("This letter");
  await backToTabs(phone);
  await phone.tap(/1 of 4/);

  await phone.tap("Done");
  await phone.tap("Follow up");
  await phone.tap("In 1 week");
  await phone.see(/^Follow up: .*14 Jan/);
});

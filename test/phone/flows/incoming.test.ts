import { expect } from "vitest";

import { onBothPhones } from "../driver/phone";
import { addTask } from "../driver/steps";
import { photoOf } from "../native/camera";
import { openLink } from "../native/linking";
import { shareToApp } from "../native/sharing";

onBothPhones(
  "a widget's link starts a closed app on its task, and a later link opens the camera",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Renew the permit today");
    phone.kill();

    await openLink(phone, phone.widgets.face().rows[0].link);
    expect(await phone.textIn("Title")).toBe("Renew the permit");
    await phone.leave();
    await openLink(phone, "shuttertick://capture");
    await phone.see("Take photo");
  },
);

onBothPhones("a shared photo starts a closed app, is read, and arrives once", async (phone) => {
  const uri = await photoOf(phone, "Pay rent by 3 March", phone.folders.outside);
  await shareToApp(phone, { uri, mimeType: "image/jpeg" });
  expect(await phone.textIn("Title")).toBe("Pay rent");
  await phone.tap("Save task");

  phone.kill();
  await phone.open();
  expect(await phone.picturesIn("Pay rent")).toHaveLength(1);
});

onBothPhones("shared text reaches an app that is in the background", async (phone) => {
  await phone.open();
  await phone.leave();
  await shareToApp(phone, { text: "Buy stamps tomorrow" });
  expect(await phone.textIn("Title")).toBe("Buy stamps");
  await phone.tap("Save task");
  expect(phone.shows("Save task")).toBe(false);
});

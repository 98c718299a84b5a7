import { expect } from "vitest";

import { painterBill } from "../../letters";
import { onAndroid, onBothPhones, onIphone } from "../driver/phone";
import { addTask, sharePhotos } from "../driver/steps";
import { photoOf } from "../native/camera";
import { writeInto } from "../native/fileUris";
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

  await phone.restart();
  expect(await phone.picturesIn("Pay rent")).toHaveLength(1);
});

onAndroid("a shared bill's text stands below the line that keeps it from sync", async (phone) => {
  await shareToApp(phone, { text: painterBill() });
  await phone.tap("Save task");
  await phone.see("Done");
  expect(await phone.textIn("Notes")).toMatch(
    /^— Shuttertick doesn’t sync the text below —\nMaler/,
  );
});

onBothPhones("shared text reaches an app that is in the background", async (phone) => {
  await phone.open();
  await phone.leave();
  await shareToApp(phone, { text: "Buy stamps tomorrow" });
  expect(await phone.textIn("Title")).toBe("Buy stamps");
  await phone.tap("Save task");
  expect(phone.shows("Save task")).toBe(false);
});

onIphone(
  "the share menu takes text, takes images in turn, and explains what it can't take",
  async (phone) => {
    await shareToApp(phone, {
      uri: writeInto(phone.folders.outside, "mp3", "ID3"),
      mimeType: "audio/mpeg",
    });
    await phone.see(/Share text, a link, a photo, a PDF, /);

    await shareToApp(phone, { text: "Parents’ evening next Thursday at 6pm" });
    expect(await phone.textIn("Title")).toBe("Parents’ evening");
    await phone.tap("Close");

    await sharePhotos(phone, "Pay rent by 3 March", "Northbrook Water");
    await phone.see("Task 1 of 2");
    expect(await phone.textIn("Title")).toBe("Pay rent");
    await phone.tap("Save task");
    await phone.see("Task 2 of 2");
    await phone.type("Title", "Water bill");
    await phone.tap("Save task");
    await phone.see("Done");
    await openLink(phone, "shuttertick://today");
    expect(phone.all("checkbox").sort()).toEqual(["Complete Pay rent", "Complete Water bill"]);
  },
);

onAndroid(
  "shared images that still wait when the app is ended are offered again, in their order",
  async (phone) => {
    const titles = ["Water the fern", "Pay rent", "Return the parcel"];
    await sharePhotos(phone, ...titles);
    await phone.see("Task 1 of 3");
    await phone.restart();

    for (const title of titles) {
      await phone.tap("Continue");
      await phone.see("Retake photo");
      expect(await phone.textIn("Title")).toBe(title);
      await phone.tap("Close");
      await phone.tap("Discard");
      expect(phone.shows("Save task")).toBe(false);
    }
    expect(phone.shows("Continue")).toBe(false);
  },
);

onAndroid(
  "a deep link opens its screen, saves and discards nothing, and says when its task is gone",
  async (phone) => {
    await openLink(phone, "shuttertick://new?text=Buy%20stamps%20tomorrow");
    expect(await phone.textIn("Title")).toBe("Buy stamps");
    await phone.type("Title", "Buy ten stamps");
    await openLink(phone, "shuttertick://capture");
    await phone.see("Take photo");
    await openLink(phone, "shuttertick://today");
    await phone.tap("Close");
    expect(await phone.textIn("Title")).toBe("Buy ten stamps");
    await phone.tap("Close");
    await phone.tap("Discard");
    await phone.see("Nothing due — snap a note");

    await openLink(phone, `shuttertick://task/${crypto.randomUUID()}`);
    await phone.see("This task no longer exists");
    await openLink(phone, "shuttertick://erase");
    await phone.see("This link doesn’t lead anywhere in Shuttertick.");
  },
);

import { expect } from "vitest";

import { NEWSLETTER } from "../../letters";
import { TWO_PAGE_BILL } from "../../twoPageBill";
import { onBothPhones, onIphone } from "../driver/phone";
import {
  chooseFromGallery,
  createList,
  photograph,
  sharePhotos,
  sharedPhoto,
  wordsOnPicture,
} from "../driver/steps";
import { camera } from "../native/camera";
import { shareToApp } from "../native/sharing";
import { speech } from "../native/speechRecognition";

const [FRONT, BACK] = TWO_PAGE_BILL;
const STACK = ["Pay rent", "Call the dentist", "Return the form"];

onBothPhones(
  "a two-page bill gets its deadline from page 2, though the app is ended between the pages",
  async (phone) => {
    await phone.open();
    await photograph(phone, FRONT);
    await phone.see("This letter has 2 pages.");
    await phone.tap("Add the next page");
    await phone.see("Page 2");
    await phone.restart();
    await phone.tap("Continue");
    await phone.tap(phone.platform === "ios" ? "Add the next page" : "Add page");
    camera(phone).sees = BACK;
    await phone.tap("Take photo");
    expect(await phone.isChecked(/Fri 5 Feb/)).toBe(true);
    expect(phone.screen()).toMatch(/View page 2\ngroup: Photo\nimg: Where the date was found/);
    await phone.tap("Save task");
    await phone.see("Done");
    await phone.see(/Fri 5 Feb/);
    expect(await phone.textIn("Title")).toMatch(/^Birch Plumbing/);
    expect(await wordsOnPicture(phone, "View page 1")).toContain(FRONT);
    expect(await wordsOnPicture(phone, "View page 2")).toContain(BACK);

    await phone.tap("View page 1");
    await phone.see("Page 1 of 2");
    await phone.swipe("Photo", "left");
    await phone.see("Page 2 of 2");
    await phone.tap("Edit page");
    await phone.tap("Remove page");
    expect(phone.shows("Page 2 of 2")).toBe(false);
    await phone.tap("Undo");
    await phone.see("Page 2 of 2");

    await phone.restart();
    await phone.tap("Search");
    await phone.type("Search all tasks", "kitchen sincerely");
    expect(phone.all("checkbox")).toEqual([expect.stringContaining("Birch Plumbing")]);
  },
);

onBothPhones(
  "pictures from the gallery become pages, which are swiped, moved and removed",
  async (phone) => {
    await phone.open();
    await phone.tap("Open camera");
    await chooseFromGallery(phone, ...STACK);
    await phone.tap("One letter");
    await phone.tap("Save task");
    await phone.see("Done");

    await phone.tap("View page 1");
    await phone.swipe("Photo", "left");
    await phone.see("Page 2 of 3");
    await phone.tap("Edit page");
    await phone.tap("Move earlier");
    await phone.see("Page 1 of 3");
    await phone.tap("Edit page");
    await phone.tap("Remove page");
    await phone.see("Page 1 of 2");
    await phone.tap("Undo");
    await phone.tap("Close");
    await phone.see("View page 3");
    expect(await wordsOnPicture(phone, "View page 1")).toContain("Call the dentist");
  },
);

onBothPhones("a stack of three takes two taps a letter", async (phone) => {
  await phone.open();
  await phone.tap("Open camera");
  for (const words of STACK) {
    camera(phone).sees = words;
    await phone.tap("Take photo");
    await phone.tap("Save, next");
  }
  await phone.tap("Close");
  for (const title of STACK) expect(await phone.picturesIn(title)).toHaveLength(1);
});

onIphone("in a stack, a known sender goes to its list, and a note to the Inbox", async (phone) => {
  await phone.open();
  await phone.tap("Lists");
  await createList(phone, "Bills");
  await phone.tap("Today");

  await photograph(phone, FRONT);
  expect(await phone.textIn("Title")).toMatch(/^Birch Plumbing/);
  await phone.tap("List Inbox");
  await phone.tap("Bills");
  await phone.tap("Save, next");

  await chooseFromGallery(phone, "Call the dentist");
  expect(await phone.textIn("Title")).toBe("Call the dentist");
  await phone.see("List Inbox");
  await phone.tap("Save, next");

  await chooseFromGallery(phone, FRONT);
  await phone.see("Bills, as last time");
  await phone.tap("Save, next");
  await phone.see("Take photo");
  await phone.tap("Close");
  expect(phone.all("checkbox").sort()).toEqual(
    ["Birch Plumbing", "Birch Plumbing", "Call the dentist"].map((title) =>
      expect.stringContaining(title),
    ),
  );
});

onBothPhones(
  "shared pictures take their turns over an open camera, and end with one Back",
  async (phone) => {
    await phone.open();
    await phone.tap("Open camera");
    await phone.leave();
    await sharePhotos(phone, ...STACK);
    await phone.tap("Save task");
    await phone.see("Task 2 of 3");
    await phone.tap("Close");
    await phone.tap("Discard");
    await phone.see("Task 3 of 3");
    await phone.tap("Save task");
    await phone.tap("Back");
    await phone.see("Add a task");
    expect(STACK.map(phone.shows)).toEqual([true, false, true]);
  },
);

onBothPhones(
  "a caption's date wins, and a Retake that is given up loses nothing",
  async (phone) => {
    await shareToApp(phone, await sharedPhoto(phone, "Pay rent by 3 March"), {
      text: "Pay this by Friday",
    });
    await phone.tap("Retake photo");
    await phone.tap("Close");
    await phone.see("Due · from “by Friday”");
    await phone.see(/Wed 3 Mar/);
    await phone.tap("Save task");
    await phone.see("Done");
    expect(await phone.textIn("Notes")).toBe("Pay this by Friday");
    expect(await phone.picturesIn("View photo")).toHaveLength(1);
  },
);

onBothPhones("a shared text is saved whole, as it was corrected", async (phone) => {
  await shareToApp(phone, { text: "Pick up the parcel by Friday. Locker code 482913" });
  expect(await phone.textIn("Notes")).toContain("482913");
  await phone.tap("Recognised text");
  await phone.type("Recognised text", "Pick up the parcel by Friday. Locker code 482914");
  await phone.tap("Save task");
  await phone.see("Done");
  expect(await phone.textIn("Notes")).toContain("482914");
});

onBothPhones(
  "what is photographed or spoken in Calendar is due on the chosen day",
  async (phone) => {
    async function saveAndExpect(due) {
      await phone.tap("Save task");
      await phone.see("Done");
      await phone.see(due);
      await phone.tap("Back");
    }
    await phone.open();
    await phone.tap("Calendar");
    await phone.tap(/20 January/);
    await photograph(phone, "Buy paint");
    await saveAndExpect("Wed 20 Jan");

    speech(phone).hears = "Dentist at 3pm";
    await phone.tap("Speak a task");
    phone.recorder.hum(2);
    await phone.tap("Stop");
    await phone.see(/15:00/);
    await saveAndExpect("Wed 20 Jan, 15:00");
  },
);

onBothPhones(
  "shared pictures are joined into one letter, whose text can be corrected",
  async (phone) => {
    await sharePhotos(phone, ...STACK);
    await phone.tap("Add the next one to this task");
    await phone.see("Task 1 of 2");
    await phone.tap("Add the next one to this task");
    await phone.tap("3 pages");
    await phone.type("Page 3", "Return the form by 3 March");
    await phone.tap("Save task");
    await phone.see("Done");
    await phone.see("Wed 3 Mar");
    await phone.tap("Back");
    expect(phone.shows("Continue")).toBe(false);
  },
);

onBothPhones(
  "Split takes a list from both of its pages, with its heading's date",
  async (phone) => {
    await phone.open();
    await phone.tap("Open camera");
    await chooseFromGallery(phone, "To do by 15 January\n- Buy paint", "- Call the plumber");
    await phone.tap("One letter");
    await phone.tap("Split");
    await phone.tap("Unlock for €9.99");
    await phone.tap("Create 2 tasks");
    await phone.see(/^Buy paint.*15 Jan/);
    await phone.tap(/^Call the plumber.*15 Jan/);
    await phone.see("View page 2");
  },
);

onIphone("a letter's title, its dates and Save all come at once", async (phone) => {
  await phone.open();
  const seen = new Set();
  phone.onEachDraw(() => {
    const hasTitle = phone.screen().includes("Title = Oakfield");
    seen.add(String([hasTitle, phone.shows(/^2 dates found/), phone.canTap("Save task")]));
  });
  await photograph(phone, NEWSLETTER);
  await phone.see(/^2 dates found/);
  expect([...seen]).toEqual(["false,false,false", "true,true,true"]);
});

onIphone("a bill whose next page has the deadline is not said to lack one again", async (phone) => {
  const [front, back] = TWO_PAGE_BILL.map((page) => page.replace(/\nPage.*/, ""));
  await phone.open();
  await photograph(phone, front);
  await phone.see(/shows no deadline/);
  await phone.tap("Add the next page");
  const seen = new Set();
  phone.onEachDraw(() => phone.shows("View page 2") && seen.add(phone.shows(/shows no deadline/)));
  camera(phone).sees = back;
  await phone.tap("Take photo");
  await phone.see(/Fri 5 Feb/);
  expect([...seen]).toEqual([false]);
});

import { expect } from "vitest";

import { onAndroid, onBothPhones, onIphone } from "../driver/phone";
import { addTask, backToTabs, openSetting, setPermission } from "../driver/steps";
import { openLink } from "../native/linking";

onBothPhones(
  "check 11: with Pro and calendar sync, an event becomes a task, and a task an event",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Pay rent tomorrow 14:00");
    await openSetting(phone, /^Sync/);
    await phone.tap(/^Calendar/, "switch");
    await phone.tap("Unlock for €9.99");
    await phone.tap("Start syncing");
    await backToTabs(phone);

    phone.systemCalendar.add("Personal", {
      title: "Dentist",
      due: { date: "2027-01-08", time: "10:00" },
    });
    await phone.tap("Dentist");
    await phone.see("Tomorrow, 10:00");
    expect(phone.systemCalendar.items().map(({ values }) => [values.title, values.due])).toEqual([
      ["Pay rent", Date.parse("2027-01-08T14:00+01:00")],
      ["Dentist", Date.parse("2027-01-08T10:00+01:00")],
    ]);
  },
);

onBothPhones(
  "a deletion's question doesn't rise over the camera, and waits on Today",
  async (phone) => {
    phone.billing.grant();
    await phone.open();
    await addTask(phone, "Pay rent tomorrow 14:00");
    await openSetting(phone, /^Sync/);
    await phone.tap(/^Calendar/, "switch");
    await phone.tap("Start syncing");
    await phone.see("Last synced");
    await phone.wait(1000);
    phone.kill();
    phone.systemCalendar.remove(phone.systemCalendar.items()[0].id);

    await openLink(phone, "shuttertick://capture");
    await phone.wait(3000);
    expect(phone.shows("Delete this task too?")).toBe(false);
    await phone.tap("Close");
    await phone.see("Delete this task too?");
    await phone.tap("Dismiss");
    await phone.tap("Answer now");
    await phone.tap("Delete");
    await phone.see("Nothing due — snap a note");
  },
);

async function startSyncing(phone, store = /^Calendar/, writeTo?) {
  phone.billing.grant();
  await openSetting(phone, /^Sync/);
  await phone.tap(store, "switch");
  if (writeTo) await phone.tap(writeTo, "radio");
  await phone.tap("Start syncing");
}

const entry = (phone, title) => phone.systemCalendar.entries().find((each) => each.title === title);
const expectEntry = (phone, title, fields) =>
  phone.until(() => expect(entry(phone, title)).toMatchObject(fields));

onIphone("a dictated reminder appears at once, and a tick goes either way", async (phone) => {
  const { systemCalendar } = phone;
  await phone.open();
  await startSyncing(phone, /^Reminders/);
  await backToTabs(phone);

  const id = systemCalendar.add("To do", { title: "Call the vet" });
  await phone.tap("Complete Call the vet");
  await expectEntry(phone, "Call the vet", { completedAt: expect.any(Number) });
  systemCalendar.edit(id, { isDone: false });
  await phone.see("Complete Call the vet");
  await addTask(phone, "Buy stamps");
  await expectEntry(phone, "Buy stamps", { completedAt: null });
  systemCalendar.edit(entry(phone, "Buy stamps").id, { isDone: true });
  await phone.until(() => expect(phone.shows("Complete Buy stamps")).toBe(false));
});

onAndroid(
  "a denied permission and a failed read say what to do, and there is no Reminders switch",
  async (phone) => {
    phone.billing.grant();
    phone.permissions.set("calendar", "denied");
    await phone.open();
    await openSetting(phone, /^Sync/);
    await phone.tap(/^Calendar/, "switch");
    await phone.see("Open settings");
    expect(phone.all("switch")).toEqual([expect.stringMatching(/^Calendar/)]);

    await setPermission(phone, "calendar", "granted");
    await phone.tap(/^Calendar/, "switch");
    await phone.tap("Start syncing");
    phone.systemCalendar.set({ readsFail: true });
    await phone.see("Try again");
    phone.systemCalendar.set({ readsFail: false });
    await phone.until(() => expect(phone.shows("Try again")).toBe(false));
  },
);

async function deleteTask(phone, title) {
  await phone.tap(title);
  await phone.tap("Delete task");
  await phone.tap("Delete");
}

onIphone(
  "the user's own events go only after a question that names them, and Undo closes one",
  async (phone) => {
    const due = { date: "2027-01-08", time: "10:00" };
    phone.systemCalendar.addAll("Personal", [
      { title: "Dentist", due },
      { title: "Wedding", due },
      { title: "Meeting", due, hasInvitees: true },
    ]);
    await phone.open();
    await addTask(phone, "Pay rent tomorrow 14:00");
    await startSyncing(phone);
    await backToTabs(phone);
    await phone.tap("Meeting");
    await phone.see(/edits made here stay here/);
    await phone.tap("Back");

    await deleteTask(phone, "Pay rent");
    await phone.see("Delete this event too?", "dialog");
    await phone.tap("Delete");
    await deleteTask(phone, "Dentist");
    await phone.see("Delete your own event too?", "dialog");
    await phone.tap("Undo");
    await phone.until(() => expect(phone.all("dialog")).toEqual([]));

    await phone.tap("Lists");
    await phone.tap("Calendar", "button");
    await phone.tap("More actions");
    await phone.tap("Delete list");
    await phone.tap(/^Delete tasks too/);
    await phone.see("Delete 2 of your own events too?", "dialog");
    expect(phone.screen()).toMatch(/Dentist.*Wedding/s);
    await phone.tap("Keep");
    await phone.wait(5000);
    expect(entry(phone, "Wedding")).toBeDefined();

    await phone.tap("Today");
    await openSetting(phone, /^Sync/);
    await phone.tap("Start afresh");
    await phone.tap("Sync everything");
    await backToTabs(phone);
    await phone.see("Wedding");
    expect(phone.all("button").filter((name) => name.startsWith("Wedding"))).toHaveLength(1);
  },
);

onAndroid(
  "a deselected calendar is left alone, and moving its events is offered",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Doctor tomorrow 14:00");
    await startSyncing(phone, /^Calendar/, "Work");
    await expectEntry(phone, "Doctor", { collectionId: "Work" });
    await phone.tap(/^Write tasks to/);
    await phone.tap("Personal", "radio");
    await phone.tap("Work", "checkbox");
    await phone.tap("Save");
    await backToTabs(phone);

    await phone.tap("Doctor");
    await phone.type("Notes", "Private");
    await phone.tap(/^Calendar Move.*leaves alone/);
    await phone.see("Move to “Personal”?", "dialog");
    await phone.tap("Cancel");
    await phone.tap("Back");
    await openSetting(phone, /^Sync/);
    await phone.tap("Sync now");
    await phone.wait(5000);
    expect(phone.isSpinning()).toBe(false);
    expect(entry(phone, "Doctor").notes).not.toContain("Private");

    await phone.tap("Move to “Personal”");
    await phone.tap("Move");
    await expectEntry(phone, "Doctor", {
      collectionId: "Personal",
      notes: expect.stringMatching(/^Private/),
    });
  },
);

onIphone(
  "Today says what has stopped, and a link to it keeps a half-filled sheet",
  async (phone) => {
    phone.permissions.set("location", "granted");
    await phone.open();
    await addTask(phone, "Hand in keys");
    await startSyncing(phone);
    await phone.tap("Back");
    await phone.tap(/^Backup/);
    await openLink(phone, "shuttertick://today");

    await phone.tap("Hand in keys");
    await phone.tap("Place");
    await phone.type("Name of the place", "Office");
    await openLink(phone, "shuttertick://today");
    await phone.type("Coordinates or a map link", "google.com/maps/place/52.52,13.405");
    await phone.tap("Save place");
    await phone.see("Add a task");

    for (const kind of ["location", "calendar"]) await setPermission(phone, kind, "denied");
    await phone.see(/^Place reminders have stopped/);
    await phone.tap("Go to Sync");
    await phone.see("Open settings");
  },
);

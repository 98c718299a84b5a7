import { expect } from "vitest";

import { createMemoryShareServer } from "../../share/memoryShareServer";
import { onBothPhones, onIphone } from "../driver/phone";
import { addTask, createList, exportBackup, openSetting } from "../driver/steps";
import { clipboard } from "../native/clipboard";

async function shareInbox(phone) {
  await phone.tap("Lists");
  await phone.tap("Inbox");
  await phone.tap("Share list");
  await phone.tap("Create link");
  await phone.see(/Up to date/);
  await phone.tap("Copy link");
  await phone.tap("Dismiss");
  return clipboard(phone).text.split("/").at(-1);
}

onBothPhones(
  "check 8: a tick on the shared link shows in the app within a minute of being online",
  async (phone) => {
    const server = createMemoryShareServer(undefined, phone.clock.now);
    phone.network.routeTo(server.answer);
    await phone.open();
    for (const title of ["Tent pegs", "Pack stove"]) await addTask(phone, title);
    const shareId = await shareInbox(phone);

    phone.network.setOnline(false);
    const { items } = await server.view(shareId);
    await server.tick(shareId, items.find(({ title }) => title === "Pack stove").id);
    await phone.wait(600_000);
    expect(phone.shows("Complete Pack stove")).toBe(true);

    phone.network.setOnline(true);
    await phone.until(() => expect(phone.shows("Complete Pack stove")).toBe(false), 60_000);
    await phone.see("Complete Tent pegs");
  },
);

onIphone(
  "restoring into a shared Inbox asks, its status ages, and an import names its link",
  async (phone) => {
    const server = createMemoryShareServer(undefined, phone.clock.now);
    phone.network.routeTo(server.answer);
    await phone.open();
    phone.sharing.choose(await exportBackup(phone));
    await addTask(phone, "Pay rent");
    const shareId = await shareInbox(phone);
    await phone.tap("Back");
    for (const name of ["Home", "School"]) await createList(phone, name);
    await phone.tap("School");
    await addTask(phone, "Sign the form");
    await phone.tap("More actions");
    await phone.tap("Delete list");
    await phone.tap(/^Delete tasks/);
    await phone.tap("Recently deleted");
    await phone.tap("Restore Sign the form");
    await phone.see(/“Inbox” is shared/);
    await phone.tap("Choose another list");
    await phone.see(/^Inbox.*Shared by link/, "radio");
    await phone.tap("Home");
    await phone.see(/Restored to Home/);
    await phone.tap("Back");
    await phone.wait(5000);
    await phone.see(/^Inbox.*Up to date/);
    expect((await server.view(shareId)).items).toMatchObject([{ title: "Pay rent" }]);

    phone.network.setOnline(false);
    await phone.comeBackAt("2027-01-10T09:30");
    await phone.see(/^Inbox.*Last checked: .*7 Jan/);

    await phone.tap("Today");
    await openSetting(phone, /^Backup/);
    await phone.tap(/^Import a backup/);
    await phone.see(/The link to “Inbox” is not in this backup/);
  },
);

onIphone("a task comes back to a shared list only after a yes", async (phone) => {
  const server = createMemoryShareServer(undefined, phone.clock.now);
  phone.network.routeTo(server.answer);
  await phone.open();
  await addTask(phone, "Tent pegs");
  await phone.longPress("Tent pegs");
  await phone.tap("Delete");
  const shareId = await shareInbox(phone);
  await phone.tap("Back");
  await phone.tap("Recently deleted");

  for (const [answer, items] of [
    ["Cancel", []],
    ["Restore to “Inbox”", [{ title: "Tent pegs" }]],
  ]) {
    await phone.tap("Restore Tent pegs");
    await phone.tap(answer);
    await phone.wait(5000);
    expect((await server.view(shareId)).items).toMatchObject(items);
  }
});

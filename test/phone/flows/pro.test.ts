import { expect } from "vitest";

import { OFFICE } from "../../fakeGeofences";
import { onAndroid, onBothPhones, onIphone } from "../driver/phone";
import { addTask, chooseFromGallery, openNewTask, setPermission } from "../driver/steps";
import { tasksFinished } from "../native/taskManager";

const BUY = "Unlock for €9.99";

onBothPhones(
  "the Pro sheet meets each answer of the store, and an approval carries on",
  async (phone) => {
    const { billing } = phone;
    await phone.open();
    await addTask(phone, "Water the plants");
    billing.behave("hang");
    await phone.tap("Focus");
    await phone.see("Asking the store…", "button");
    expect(phone.isSpinning()).toBe(true);
    await phone.wait(300_000);
    await phone.see(/taking too long/, "alert");

    billing.behave("be unreachable");
    await phone.tap("Try again");
    await phone.see(/can’t be reached/, "alert");

    billing.behave("fail");
    await phone.tap("Try again");
    await phone.tap(BUY);
    await phone.see(/did not go through/, "alert");
    await phone.tap("Restore purchase");
    await phone.see(/has not bought Pro/, "alert");

    billing.behave("cancel");
    await phone.tap(BUY);
    expect(phone.all("alert")).toEqual([]);

    billing.behave("stay pending");
    await phone.tap(BUY);
    await phone.see(/waiting for approval/, "alert");
    billing.grant();
    await phone.see("Nothing is due today");
  },
);

onAndroid(
  "in Focus, Done, Undo, Postpone, Skip and a proof photo lead to the end screen",
  async (phone) => {
    phone.billing.grant();
    await phone.open();
    for (const text of ["Call Jo today 10am", "Iron today 11am"]) await addTask(phone, text);
    await openNewTask(phone, "Feed the cat", "today 12pm");
    await phone.tap("Ask for proof");
    await phone.tap("Back");

    await phone.tap("Focus");
    await phone.tap("Done");
    await phone.see("2 of 3");
    await phone.tap("Undo");
    await phone.see("1 of 3");
    await phone.tap("Skip");
    await phone.see("Iron");
    await phone.tap("Postpone");
    await phone.tap(/^Later today/);
    await phone.see("3 of 3");
    await phone.tap("Done");
    await chooseFromGallery(phone, "An empty bowl");

    await phone.see("1 done · 1 postponed · 1 skipped");
    await phone.tap("Show the skipped task");
    await phone.see("Call Jo");
    await phone.tap("Done");
    await phone.tap("Back to Today");
    await phone.see("Thursday 7 January · 1 to do");
  },
);

onIphone(
  "a template is written, shows its dates and creates its tasks, and Undo takes them back",
  async (phone) => {
    phone.billing.grant();
    await phone.open();
    await phone.tap("Lists");
    await phone.tap("Templates");
    await phone.tap("Create a template");
    await phone.type("Name", "Weekend trip");
    await phone.tap("Create");
    await phone.type("Add to the template", "- Check in\r\n- Pack\r\n");
    await phone.tap("Back");
    await phone.tap("Weekend trip");
    expect(await phone.textIn("Add to the template")).toMatch(/Check in\s+- Pack/);
    await phone.tap("Add");

    await phone.tap("Check in");
    await phone.type("Days after the template is used", "2");
    await phone.tap("18:00");
    await phone.tap("Save");
    await phone.see(/^Check in.*After 2 days, 18:00/);

    await phone.tap("Use");
    expect(phone.screen()).toMatch(/Pack\n.*Today\n.*Check in\n.*Sat 9 Jan, 18:00/);
    await phone.tap("Create 2 tasks");
    await phone.see(/^Check in.*9 Jan, 18:00/);
    await phone.tap("Undo");
    expect(phone.shows("Pack")).toBe(false);
  },
);

onAndroid(
  "a place waits for the permission, then notifies on arrival and not before",
  async (phone) => {
    phone.billing.grant();
    phone.permissions.set("location", "denied");
    await phone.open();
    await openNewTask(phone, "Hand in keys");
    await phone.tap("Place");
    await phone.tap("Use where I am now");
    await phone.tap("Agree");
    await phone.see(/may not see your position/);
    await phone.type("Name of the place", "Office");
    await phone.type("Coordinates or a map link", "52,565");
    await phone.tap("Save place");
    await phone.see(/two ways/, "alert");
    await phone.type("Coordinates or a map link", "52,565 13,405");
    await phone.tap("Save place");
    await phone.see(/^Not active/);

    await setPermission(phone, "location", "granted");
    expect(phone.shows(/^Not active/)).toBe(false);
    expect(phone.geofences.watched()).toHaveLength(1);
    await phone.restart();
    expect(phone.notifier.fired).toEqual([]);
    await phone.geofences.moveTo(OFFICE);
    await tasksFinished(phone);
    expect(phone.notifier.fired.map(({ body }) => body.text)).toEqual(["You have arrived: Office"]);
  },
);

onAndroid(
  "after a refund a colour, a place and a template stay, and can be removed but not changed",
  async (phone) => {
    async function declinePro() {
      await phone.see(BUY);
      await phone.tap("Dismiss");
    }
    phone.billing.grant();
    await phone.open();
    await phone.tap("Lists");
    await phone.tap("New list");
    await phone.type("Name", "Garden");
    await phone.tap("Any colour");
    await phone.type("Colour code", "#0F766E");
    await phone.tap("Use colour");
    await phone.tap("Create list");
    await phone.tap("Garden");
    await addTask(phone, "Mow");
    await phone.tap("More actions");
    await phone.tap("Save as template");
    await phone.tap("Mow");
    await phone.tap("Place");
    await phone.tap("Use where I am now");
    await phone.tap("Agree");
    await phone.type("Name of the place", "Home");
    await phone.tap("Save place");

    phone.billing.refund();
    await phone.tap("Place Arriving: Home");
    await phone.see(/52\.52, 13\.405/);
    expect(phone.all("field")).toEqual([]);
    await phone.tap("Remove");
    await phone.see("Remove this place?");
    await phone.tap("Remove");
    await phone.tap("Place PRO");
    await declinePro();

    await phone.restart();
    await phone.tap("Lists");
    expect(await phone.colorsIn(/^Garden/, "button")).toContain("#0f766e");
    await phone.tap(/^Templates/);
    await phone.tap("Garden");
    await phone.tap("Mow");
    await declinePro();
    await phone.tap("Delete template");
    await phone.tap("Delete");
    await phone.see("No templates yet");
  },
);

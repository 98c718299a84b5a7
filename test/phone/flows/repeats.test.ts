import { onAndroid, onIphone } from "../driver/phone";
import { openNewTask } from "../driver/steps";

onAndroid(
  "quick add reads a repeat, Undo takes its successor back, and Catch up skips ahead",
  async (phone) => {
    await phone.open();
    await phone.type("Add a task", "Bins out every Monday");
    await phone.see("Remove the repeat Every Monday");
    await phone.tap("Add");
    await phone.tap("Complete Bins out");
    await phone.see(/^Bins out.*18 Jan/);
    await phone.tap("Undo");
    await phone.see(/^Bins out.*11 Jan/);

    await phone.comeBackAt("2027-02-03T12:00");
    await phone.tap("Bins out");
    await phone.tap("Catch up");
    await phone.see("Due Mon 8 Feb");
  },
);

onIphone(
  "a typed course gets an end, a dose is skipped, and a late tick offers Catch up",
  async (phone) => {
    phone.permissions.set("notifications", "denied");
    await phone.open();
    await openNewTask(phone, "Tablets", "every day at 8am and 8pm");
    await phone.tap("Repeat Twice a day");
    await phone.tap("On a date");
    await phone.tap("Saturday 16 January");
    await phone.tap("Set date");
    await phone.see("Twice a day until 16 Jan 2027: 19 times");
    await phone.tap("Done");

    await phone.tap("Postpone");
    await phone.see(/^Tomorrow.*Also covers: Tomorrow, 08:00 · 20:00/);
    await phone.tap(/^Skip this one/);
    await phone.tap("Due Tomorrow, 08:00");
    await phone.tap("No date");
    await phone.see("Repeat Never");
    await phone.tap("Undo");
    await phone.see(/^Repeat Twice a day until/);

    await phone.comeBackAt("2027-01-10T12:00");
    await phone.tap("Done");
    await phone.see(/Catch up/, "status");
    await phone.tap("Catch up");
    await phone.see("Caught up: Today, 20:00");
  },
);

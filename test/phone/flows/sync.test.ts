import { expect } from "vitest";

import { onBothPhones } from "../driver/phone";
import { addTask, backToTabs, openSetting } from "../driver/steps";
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

import { expect } from "vitest";

import { onBothPhones } from "../driver/phone";
import { addTask, backToTabs, openSetting } from "../driver/steps";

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

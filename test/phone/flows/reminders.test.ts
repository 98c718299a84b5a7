import { dueToText } from "@packages/domain/due/due";
import { momentAt } from "@packages/domain/time/timeZone";
import { expect } from "vitest";

import { onAndroid, onBothPhones, onIphone } from "../driver/phone";
import { addTask, notificationsShown, openNewTask, setPermission } from "../driver/steps";
import { tapNotification } from "../native/notifications/responses";

onBothPhones(
  "check 6: notifications come at -15, 0 and +10 until the tick, and none after",
  async (phone) => {
    await phone.open();
    await openNewTask(phone, "Call the insurer", "today 4pm");
    await phone.tap("Reminders");
    await phone.tap("15 min before");
    await phone.tap("Every 10 min");
    await phone.tap("Close");

    phone.kill();
    await phone.waitUntil("2027-01-07T16:15");
    await phone.open();
    await phone.tap("Complete Call the insurer");
    phone.kill();
    await phone.waitUntil("2027-01-09T00:00");
    expect(notificationsShown(phone)).toEqual(
      ["15:45", "16:00", "16:10"].map((time) => `${time} Call the insurer`),
    );
    expect(await phone.notifier.delivered()).toEqual([]);
  },
);

onBothPhones(
  "a reminder shows while the app is open, and a tap on it starts a closed app on its task",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Move the car today 9:35");
    await phone.waitUntil("2027-01-07T09:36");

    phone.kill();
    await tapNotification(phone, "Move the car");
    expect(await phone.textIn("Title")).toBe("Move the car");
  },
);

const nextReminder = async ({ notifier, clock }) =>
  dueToText(momentAt((await notifier.pending())[0].at, clock.timeZone()));

/** Checks that the next notification is the one at `wallTime`, and lets it fire. */
async function skipTo(phone, wallTime) {
  await phone.until(async () => expect(await nextReminder(phone)).toBe(wallTime));
  await phone.comeBackAt(wallTime);
}

onBothPhones(
  "a draft saves with notifications denied; once allowed it fires, snoozes and opens",
  async (phone) => {
    phone.permissions.set("notifications", "denied");
    await phone.open();
    await phone.tap("Open camera");
    await phone.tap("Type instead");
    await phone.type("Title", "Pay the bill");
    await phone.tap("Reminders Needs a date");
    await phone.tap("Thursday 21 January");
    await phone.tap("Set date");
    await phone.tap("Reminders On the day, 09:00");
    await phone.tap("1 day before");
    await phone.tap("Close");
    await phone.tap("Save task");
    await phone.tap("Back");
    await phone.see(/^Notifications are off/);

    await setPermission(phone, "notifications", "granted");
    expect(phone.shows(/^Notifications are off/)).toBe(false);
    await skipTo(phone, "2027-01-20T09:00");
    await tapNotification(phone, "Pay the bill", "Snooze");
    await phone.see(/Snoozed until 09:10/);
    expect(await nextReminder(phone)).toBe("2027-01-20T09:10");
    await phone.waitUntil("2027-01-20T09:11");
    expect(phone.notifier.fired.at(1).body.text).toBe("Due: Tomorrow");
    await tapNotification(phone, "Pay the bill");
    expect(await phone.textIn("Title")).toBe("Pay the bill");
  },
);

onIphone("after two missed days, today's notification and Done end today's nags", async (phone) => {
  await phone.open();
  await openNewTask(phone, "Buy stamps", "today");
  await phone.see(/^Reminders.*no reminder will come/);
  await phone.tap("Back");

  await openNewTask(phone, "Pills", "every day 10am");
  await phone.tap("Reminders At due time");
  await phone.tap("Every 10 min");
  await phone.tap("Close");
  await phone.tap("Back");
  await phone.comeBackAt("2027-01-09T09:55");
  await skipTo(phone, "2027-01-09T10:00");
  expect(phone.notifier.fired.at(-1).body.text).toMatch(/^Due: Today/);
  await tapNotification(phone, "Pills");
  await phone.tap("Done");
  expect(await nextReminder(phone)).toBe("2027-01-10T10:00");
});

onAndroid(
  "a custom warning takes Pro, and after a refund it can only be removed",
  async (phone) => {
    phone.billing.grant();
    await phone.open();
    await openNewTask(phone, "Dentist", "tomorrow 3pm");
    await phone.tap(/^Reminders/);
    await phone.tap("Custom warning");
    await phone.type("Amount", "0");
    await phone.see(/from 1 minute to 365 days/, "alert");
    await phone.type("Amount", "3");
    await phone.tap("Set");
    await phone.see(/Next reminder: Tomorrow, 12:00/);

    phone.billing.refund();
    await phone.tap("3 hours before");
    await phone.see(/Next reminder: Tomorrow, 15:00/);
    await phone.tap("Custom warning");
    await phone.see("Restore purchase");
  },
);

onAndroid("Postpone closes when its task is ticked from a notification", async (phone) => {
  await phone.open();
  await openNewTask(phone, "Tablets", "today 10am");
  await phone.tap("Postpone");
  await phone.waitUntil("2027-01-07T10:01");
  expect(phone.all("dialog")).toHaveLength(1);
  await tapNotification(phone, "Tablets", "Done");
  expect(phone.all("dialog")).toEqual([]);
});

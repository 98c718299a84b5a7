import { expect } from "vitest";

import { OFFICE } from "../../fakeGeofences";
import { onBothPhones } from "../driver/phone";
import { addTask, notificationsShown, openNewTask, remindAtOffice } from "../driver/steps";
import { flyTo, tickOnWidget } from "../native/appWidgets";
import { runPeriodicTask } from "../native/backgroundTask";
import { tapNotification } from "../native/notifications/responses";
import { tasksFinished } from "../native/taskManager";

const widgetTitles = (phone) => phone.widgets.face().rows.map(({ title }) => title);

async function closeWith(phone, ...tasks) {
  await phone.open();
  for (const task of tasks) await addTask(phone, task);
  await phone.wait(1000);
  phone.kill();
}

async function expectArchived(phone, row) {
  await phone.open();
  await phone.tap("Review");
  await phone.tap("Archive");
  await phone.see(row);
}

onBothPhones(
  "Done on a notification completes the task, on Android with no screen",
  async (phone) => {
    await closeWith(phone, "Post the form today 11am", "Buy stamps today 5pm");
    await phone.waitUntil("2027-01-07T11:05");
    await tapNotification(phone, "Post the form", "Done");
    expect(phone.lifecycle.isForeground()).toBe(phone.platform === "ios");
    expect(widgetTitles(phone)).toEqual(["Buy stamps"]);

    phone.kill();
    await phone.waitUntil("2027-01-07T12:00");
    await expectArchived(phone, /^Post the form.*Today, 11:05/);
  },
);

onBothPhones("Snooze on a notification reminds again in ten minutes", async (phone) => {
  await closeWith(phone, "Post the form today 11am");
  await phone.waitUntil("2027-01-07T11:05");
  await tapNotification(phone, "Post the form", "Snooze");
  phone.kill();
  await phone.waitUntil("2027-01-07T12:00");
  expect(notificationsShown(phone)).toEqual(["11:00 Post the form", "11:15 Post the form"]);
});

onBothPhones(
  "a widget's tick is applied with no screen, and the repeat's next date reminds",
  async (phone) => {
    await closeWith(phone, "Take the pill every day 11am");
    await tickOnWidget(phone, "Take the pill");
    expect(phone.lifecycle.isForeground()).toBe(false);
    expect(await phone.widgets.inbox()).toEqual({});

    phone.kill();
    await phone.waitUntil("2027-01-08T11:30");
    expect(notificationsShown(phone)).toEqual(["11:00 Take the pill"]);
    await expectArchived(phone, /^Take the pill.*Yesterday, 09:30/);
  },
);

onBothPhones("arriving at a place notifies with no screen, and only once", async (phone) => {
  phone.billing.grant();
  phone.permissions.set("location", "granted");
  await phone.open();
  await openNewTask(phone, "Hand in keys");
  await remindAtOffice(phone);
  await phone.wait(1000);
  phone.kill();
  expect(phone.notifier.fired).toEqual([]);

  for (const report of [() => phone.geofences.moveTo(OFFICE), phone.geofences.repeatReports]) {
    await report();
    await tasksFinished(phone);
    expect(phone.notifier.fired.map(({ body }) => body.text)).toEqual(["You have arrived: Office"]);
  }
});

onBothPhones(
  "the periodic task refills the reminders of an app that is never opened",
  async (phone) => {
    await closeWith(phone, "Take the pill every day 11am");
    const lastReminder = async () => (await phone.notifier.pending()).at(-1).at;
    const before = await lastReminder();

    await phone.waitUntil("2027-02-07T03:00");
    await runPeriodicTask(phone);
    expect(phone.app).toBeNull();
    expect(await lastReminder()).toBeGreaterThan(before);
  },
);

onBothPhones("after a flight, a closed app reminds by the new zone's clocks", async (phone) => {
  await closeWith(phone, "Post the form tomorrow 11am");
  await flyTo(phone, "America/New_York");
  phone.kill();
  await phone.waitUntil("2027-01-08T10:59");
  expect(phone.notifier.fired).toHaveLength(0);
  await phone.waitUntil("2027-01-08T11:00");
  expect(phone.notifier.fired).toHaveLength(1);
});

onBothPhones(
  "Done on a task that asks for proof opens the camera, and notifies no further",
  async (phone) => {
    await phone.open();
    await openNewTask(phone, "Lock up", "today 11am");
    await phone.tap("Ask for proof");
    phone.kill();
    await phone.waitUntil("2027-01-07T11:05");
    await tapNotification(phone, "Lock up", "Done");
    await phone.tap("Take photo");
    await phone.see("View proof photo");
    expect(notificationsShown(phone)).toEqual(["11:00 Lock up"]);
  },
);

onBothPhones(
  "an app that was only left takes Done and a widget's tick once each",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Take the pill every day 9:35");
    await addTask(phone, "Buy stamps today 5pm");
    await phone.leave();
    await phone.waitUntil("2027-01-07T09:40");
    await tickOnWidget(phone, "Buy stamps");
    expect(await phone.widgets.inbox()).toEqual({});
    await tapNotification(phone, "Take the pill", "Done");

    phone.kill();
    await phone.waitUntil("2027-01-08T12:00");
    expect(notificationsShown(phone)).toEqual(["09:35 Take the pill", "09:35 Take the pill"]);
  },
);

import { expect } from "vitest";

import { onBothPhones } from "../driver/phone";
import { addTask, notificationsShown } from "../driver/steps";
import { tapNotification } from "../native/notifications/responses";

onBothPhones(
  "check 6: notifications come at -15, 0 and +10 until the tick, and none after",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Call the insurer today 4pm");
    await phone.tap("Call the insurer");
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

import { expect } from "vitest";

import { contract, heardFrom } from "./contract";

const mark = {
  taskId: "6f1c2a54-0b1e-4c57-9a0d-3f6a1f0c9e11",
  stamp: "0".repeat(21),
  repeat: "",
  isDone: false,
};
const week = { from: Date.parse("2027-01-07"), to: Date.parse("2027-01-14") };
const due = (time = null, date = "2027-01-08") => ({ date, time });
const values = { title: "Dentist", notes: "Bring the card", due: due(), isDone: false };

function opened(ports, phone, kind) {
  phone.permissions.set(kind, "granted");
  return ports.systemCalendar[kind];
}

contract("nothing is read without the permission", async ({ systemCalendar: { calendar } }) => {
  for (const read of [
    calendar.collections,
    () => calendar.list(["Work"], week),
    () => calendar.find("1"),
  ])
    await expect(read()).rejects.toThrow(/permission/);
});

contract(
  "the default calendar comes first, and a read-only one takes nothing",
  async (ports, phone) => {
    const calendar = opened(ports, phone, "calendar");
    expect(await calendar.collections()).toMatchObject([
      { id: "Personal", account: "On this phone", colorHex: "#2563eb", isWritable: true },
      { id: "Work" },
      { id: "Holidays", isWritable: false },
    ]);
    await expect(calendar.create("Holidays", values, mark)).rejects.toThrow();
  },
);

contract(
  "an event is created with its mark, changed in part, and removed",
  async (ports, phone) => {
    const calendar = opened(ports, phone, "calendar");
    const { id, ...created } = await calendar.create("Work", values, mark);
    expect(created).toMatchObject({
      collectionId: "Work",
      values,
      mark,
      seriesId: null,
      alertsAt: [],
    });

    await calendar.update(id, { due: due("10:00"), isDone: true });
    expect(await calendar.find(id)).toMatchObject({
      values: { ...values, due: Date.parse("2027-01-08T10:00+01:00"), isDone: true },
      mark: { ...mark, isDone: true },
    });
    await calendar.remove(id);
    expect(await calendar.find(id)).toBeNull();
  },
);

contract(
  "a list keeps to its calendars and span, and a search to marked events",
  async (ports, phone) => {
    const calendar = opened(ports, phone, "calendar");
    const titles = async (items) => (await items).map((item) => item.values.title);
    const { add } = phone.systemCalendar;
    const meeting = add("Work", {
      title: "Meeting",
      due: due("09:00"),
      hasInvitees: true,
      hasAlarm: true,
    });
    add("Work", { title: "Too late", due: due("09:00", "2027-02-01") });
    add("Personal", { title: "Elsewhere", due: due("09:00") });
    const own = await calendar.create("Work", values, mark);

    expect(await titles(calendar.list(["Work"], week))).toEqual(["Meeting", "Dentist"]);
    expect(await titles(calendar.list([], week))).toEqual([]);
    expect(await titles(calendar.search(["Work"], [week]))).toEqual(["Dentist"]);
    expect([await calendar.hasInvitees(meeting), await calendar.hasInvitees(own.id)]).toEqual([
      true,
      false,
    ]);
    expect((await calendar.find(meeting)).alertsAt).toEqual([Date.parse("2027-01-08T09:00+01:00")]);
  },
);

contract(
  "a reminder keeps its wall time, leaves the list when done, and is still found",
  async (ports, phone) => {
    const reminders = opened(ports, phone, "reminders");
    const { id } = await reminders.create("To do", values, mark);
    for (const next of [due("08:30"), null, due()]) {
      await reminders.update(id, { due: next });
      expect(await reminders.list(["To do"], week)).toMatchObject([
        { id, mark, values: { ...values, due: next } },
      ]);
    }

    await reminders.update(id, { isDone: true });
    expect(await reminders.list(["To do"], week)).toEqual([]);
    expect(await reminders.search(["To do"], [])).toMatchObject([
      { id, completedAt: phone.clock.now() },
    ]);
    await reminders.remove(id);
    expect(await reminders.find(id)).toBeNull();
  },
  ["ios"],
);

contract("a change in the calendar is told", async (ports, phone) => {
  opened(ports, phone, "calendar");
  const changes = heardFrom(ports.systemCalendar.onChange);
  phone.systemCalendar.add("Work", { title: "Meeting", due: due("09:00") });
  await phone.wait(0);
  expect(changes).toHaveLength(1);
});

contract("an event takes the alarm, location and length of an original", async (ports, phone) => {
  const start = Date.parse("2027-01-08T09:00+01:00");
  const times = { start, end: start + 7_200_000, isAllDay: false };
  const added = { hasAlarm: true, location: "12 High Street", times };
  const originalId = phone.systemCalendar.add("Work", added);
  const calendar = opened(ports, phone, "calendar");
  await calendar.create("Personal", { ...values, due: due("09:00") }, mark, originalId);
  expect(phone.systemCalendar.entries()[1]).toMatchObject({ ...added, collectionId: "Personal" });
});

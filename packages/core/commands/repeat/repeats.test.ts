import { dueFromText, dueToText } from "@packages/domain/due/due";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import { createTranslator } from "@packages/i18n/translator";
import { describe, expect, it } from "vitest";

import {
  ZONES,
  addTask,
  launchReminding,
  pendingTimes,
  tasksThatAre,
  waitUntil,
} from "../../../../test/reminder/remindingApp";
import { readCalendar } from "../../queries/calendar/calendarQuery";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { readReminders } from "../../rows/reminder/reminderRows";
import { fillInAttachment } from "../attachment/attachmentCommands";
import { createList } from "../list/createList";
import { deleteList } from "../list/deleteList";
import { completeWithProof, undoTick } from "../proof/proofCommands";
import { completeTask, reopenTask } from "../task/completeTask";
import { deleteTasks, restoreTask } from "../task/deleteTasks";
import { editTask } from "../task/editTask";
import { catchUp, undoMoveInSeries } from "../task/moveInSeries";
import { postponeTask, saveDates } from "../task/postponeTasks";

const rule = (unit, more) => ({ mode: "fixed", interval: 1, unit, ...more });

async function startSeries(due, repeatRule, { more, ...phone } = {}) {
  const app = await launchReminding(phone);
  const id = await addTask(app, "Chore", due, { repeatRule, ...more });
  const open = () => tasksThatAre(app, "open");
  const openDues = async () => (await open()).map((task) => dueToText(task.due));
  async function tick(taskId, completion) {
    const target = taskId ?? (await open())[0].id;
    await app.write((tx) => completeTask(tx, target, completion));
    return openDues();
  }
  const detail = (taskId) => app.read((db) => readTaskDetail(db, taskId));
  return { app, id, open, openDues, tick, detail };
}

describe("a fixed repeat", () => {
  it("doesn't skip February, and returns to the 30th", async () => {
    const { tick } = await startSeries("2027-01-30", rule("month"));
    expect(await tick()).toEqual(["2027-02-28"]);
    expect(await tick()).toEqual(["2027-03-30"]);
  });

  it("alternates between its weekdays", async () => {
    const { tick } = await startSeries("2027-05-03T07:00", rule("week", { weekdays: [1, 4] }), {
      zone: "Europe/London",
    });
    expect(await tick()).toEqual(["2027-05-06T07:00"]);
    expect(await tick()).toEqual(["2027-05-10T07:00"]);
  });

  it("makes one overdue successor when done late, and catches up only when asked", async () => {
    const { app, tick, open, openDues } = await startSeries("2027-06-01T19:00", rule("week"), {
      now: "2027-06-17T10:00",
    });
    expect(await tick()).toEqual(["2027-06-08T19:00"]);
    const [{ id }] = await open();
    const before = await app.write((tx) => catchUp(tx, id));
    expect(await openDues()).toEqual(["2027-06-22T19:00"]);
    await app.write((tx) => undoMoveInSeries(tx, before));
    expect(await tick()).toEqual(["2027-06-15T19:00"]);
  });

  it.each([
    ["2027-04-08T19:00", "2027-04-13T19:00"],
    ["2027-04-06T22:00", "2027-04-13T19:00"],
    ["2027-04-14", "2027-04-20T19:00"],
  ])("keeps its rhythm when postponed to %s", async (to, next) => {
    const { app, id, tick } = await startSeries("2027-04-06T19:00", rule("week"), {
      zone: "Europe/London",
    });
    await app.write((tx) => postponeTask(tx, id, dueFromText(to)));
    expect(await tick()).toEqual([next]);
    expect(await tasksThatAre(app, "done")).toMatchObject([{ postponedCount: 1 }]);
    expect(await tasksThatAre(app, "open")).toMatchObject([{ postponedCount: 0 }]);
  });

  it("is exactly as before after Undo of a postponement", async () => {
    const { app, id, open } = await startSeries("2027-01-31T08:00", rule("month"));
    const before = await open();
    const moves = await app.write((tx) => postponeTask(tx, id, dueFromText("2027-03-05")));
    await app.write((tx) => saveDates(tx, moves));
    expect(await open()).toEqual(before);
  });

  it("moves with an edited date, and keeps its anchor day when only the time is edited", async () => {
    const { app, tick, open } = await startSeries("2027-01-31", rule("month"));
    const moveTo = async (due) => {
      const [{ id }] = await open();
      await app.write((tx) => editTask(tx, id, { due: dueFromText(due) }));
    };
    await tick();
    await moveTo("2027-02-28T10:00");
    expect(await tick()).toEqual(["2027-03-31T10:00"]);
    await moveTo("2027-03-15");
    expect(await tick()).toEqual(["2027-04-15"]);
  });

  it.each([
    ["a tick", completeTask, "2027-02-05"],
    ["catching up", catchUp, "2027-02-12"],
  ])("turns from weekly to monthly on the day that %s has led to", async (_, advance, next) => {
    const { app, id, tick, open } = await startSeries("2026-12-29", rule("week"));
    await app.write((tx) => advance(tx, id));
    const [current] = await open();
    await app.write((tx) => editTask(tx, current.id, { repeatRule: rule("month") }));
    expect(await tick()).toEqual([next]);
  });

  it("completes up to the ticked occurrence, once, through an old instance's id", async () => {
    const { app, id, tick } = await startSeries("2027-01-04T08:00", rule("day"));
    expect(await tick(id, { occurrence: "2027-01-06", source: "widget" })).toEqual([
      "2027-01-07T08:00",
    ]);
    for (const occurrence of ["2027-01-04", "2027-01-05", "2027-01-06"])
      expect(await tick(id, { occurrence, source: "watch" })).toEqual(["2027-01-07T08:00"]);
    expect(await tick(id, { occurrence: "2027-01-07" })).toEqual(["2027-01-08T08:00"]);
    expect(await tasksThatAre(app, "done")).toHaveLength(2);
  });
});

it.each(ZONES)(
  "check 5: three days after completion counts from the local day of the tap, in %s",
  async (zone) => {
    for (const now of ["2027-03-24T00:05", "2027-03-24T23:55"]) {
      const every3Days = rule("day", { mode: "afterCompletion", interval: 3 });
      const { app, id, tick } = await startSeries("2027-03-22T18:00", every3Days, { zone, now });
      const at = app.ports.clock.now();
      await waitUntil(app, "2027-03-26T12:00");
      expect(await tick(id, { at })).toEqual(["2027-03-27T18:00"]);
    }
  },
);

describe("taking a completion back", () => {
  it("removes the successor, and completing again makes exactly one", async () => {
    const { app, id, tick, openDues } = await startSeries("2027-04-09T10:00", rule("week"));
    await tick();
    await app.write((tx) => undoTick(tx, { taskId: id }));
    expect(await openDues()).toEqual(["2027-04-09T10:00"]);
    await tick(id);
    expect(await tick(id, { source: "link" })).toEqual(["2027-04-16T10:00"]);
    expect(await tasksThatAre(app, "done")).toHaveLength(1);
    expect(await tasksThatAre(app, "deleted")).toEqual([]);
  });

  it("keeps a successor that was touched, and makes no second one", async () => {
    const { app, id, tick, open, openDues } = await startSeries("2027-04-09", rule("week"));
    await tick();
    const [successor] = await open();
    await app.write((tx) => editTask(tx, successor.id, { notes: "The blue ones" }));
    await app.write((tx) => reopenTask(tx, id));
    expect(await openDues()).toEqual(["2027-04-09", "2027-04-16"]);
    expect(await tick(id)).toEqual(["2027-04-16"]);
  });

  it("removes a successor that was only ticked and unticked, or read by the app itself", async () => {
    const photo = { kind: "photo", filePath: "photo" };
    const { app, id, tick, open, openDues } = await startSeries("2027-04-09", rule("week"), {
      more: { attachments: [photo] },
    });
    await tick();
    const [successor] = await open();
    await tick();
    const detail = await app.read((db) => readTaskDetail(db, successor.id));
    await app.write((tx) => fillInAttachment(tx, detail.photo.id, { ocrLines: [] }));
    for (const taskId of [successor.id, id]) await app.write((tx) => reopenTask(tx, taskId));
    expect(await openDues()).toEqual(["2027-04-09"]);
  });

  it("removes a successor that only lost its list", async () => {
    const { app, id, tick, openDues } = await startSeries("2027-04-09", rule("week"));
    const listId = await app.write((tx) => createList(tx, { name: "Flat", colorHex: "#16a34a" }));
    await app.write((tx) => editTask(tx, id, { listId }));
    await tick();
    await app.write((tx) => deleteList(tx, listId, "moveToInbox"));
    await app.write((tx) => reopenTask(tx, id));
    expect(await openDues()).toEqual(["2027-04-09"]);
  });

  it("keeps a successor that is done, or that has one of its own", async () => {
    const { app, id, tick, open, openDues } = await startSeries("2027-04-09", rule("week"));
    await tick();
    const [second] = await open();
    await tick();
    const [third] = await open();
    await app.write((tx) => reopenTask(tx, id));
    expect(await tasksThatAre(app, "done")).toMatchObject([{ id: second.id }]);

    await tick(id);
    await app.write((tx) => editTask(tx, third.id, { notes: "The blue ones" }));
    for (const taskId of [second.id, id]) await app.write((tx) => reopenTask(tx, taskId));
    expect(await openDues()).toEqual(["2027-04-09", "2027-04-16", "2027-04-23"]);
  });

  it("takes the series back for as long as its successor is deleted", async () => {
    const { app, id, tick, open } = await startSeries("2027-01-06T08:00", rule("day"));
    await tick();
    const [successor] = await open();
    await app.write((tx) => editTask(tx, successor.id, { notes: "The blue ones" }));
    await app.write((tx) => reopenTask(tx, id));
    await app.write((tx) => deleteTasks(tx, [successor]));
    expect(await pendingTimes(app)).toContain("2027-01-08T08:00");
    const { coming } = await app.read((db) => readCalendar(db, "2027-01-09", "2027-01-07", 10));
    expect(coming).toMatchObject([{ id }]);

    await app.write((tx) => restoreTask(tx, successor.id));
    expect(await tick(id)).toEqual(["2027-01-07T08:00"]);
  });

  it("starts no second series after a later instance was deleted from the Archive", async () => {
    const { app, id, tick, open } = await startSeries("2027-04-09", rule("week"));
    await tick();
    const [second] = await open();
    await tick();
    await app.write((tx) => deleteTasks(tx, [second]));
    await app.write((tx) => reopenTask(tx, id));
    expect(await tick(id)).toEqual(["2027-04-23"]);
  });

  it("takes the proof with it on Undo, keeps it on reopening, and never hands it on", async () => {
    const reminders = { offsets: [0, 15], nagEveryMinutes: 10 };
    const attachments = ["photo", "voiceMemo"].map((kind) => ({ kind, filePath: kind }));
    const more = { notes: "Rainwater", requireProof: true, reminders, attachments };
    const { app, id, open, detail } = await startSeries("2027-01-07", rule("day"), { more });
    const prove = (filePath) => app.write((tx) => completeWithProof(tx, id, { filePath }));

    const first = await prove("first");
    const [successor] = await open();
    expect(await detail(successor.id)).toMatchObject({
      notes: "Rainwater",
      requireProof: true,
      photo: { filePath: "photo" },
      memos: [{ filePath: "voiceMemo" }],
      proofPhoto: undefined,
    });
    expect(await app.read((db) => readReminders(db, successor.id))).toEqual(reminders);
    await app.write((tx) => undoTick(tx, first));
    expect(await open()).toMatchObject([{ id }]);
    expect((await detail(id)).proofPhoto).toBeUndefined();

    await prove("second");
    await app.write((tx) => reopenTask(tx, id));
    const third = await prove("third");
    expect((await detail((await open())[0].id)).proofPhoto).toBeUndefined();
    await app.write((tx) => undoTick(tx, third));
    expect((await detail(id)).proofPhoto.filePath).toBe("second");
  });
});

it.each([
  [rule("day"), "Every day", "Jeden Tag"],
  [rule("week", { weekdays: [1] }), "Every Monday", "Jeden Montag"],
  [
    rule("week", { interval: 2, weekdays: [0, 1, 4] }),
    "Every 2 weeks on Mon, Thu and Sun",
    "Alle 2 Wochen am Mo, Do und So",
  ],
  [
    rule("day", { interval: 3, mode: "afterCompletion" }),
    "Every 3 days after completion",
    "Alle 3 Tage nach Erledigung",
  ],
  [
    rule("month", { weekdays: [5], nth: [-1] }),
    "Every month on the last Friday",
    "Jeden Monat am letzten Freitag",
  ],
  [
    rule("month", { monthDays: [15, 31] }),
    "Every month on the 15th and the last day",
    "Jeden Monat am 15. und letzten Tag",
  ],
  [
    rule("day", { times: ["08:00", "20:00"], count: 20 }),
    "Twice a day: 20 times",
    "Zweimal täglich: 20-mal",
  ],
])("puts a rule into words (%#)", (repeatRule, ...words) => {
  const translatorFor = (tag) =>
    createTranslator({ tag, uses24Hours: true, firstWeekday: 1 }, "system");
  expect(["en-GB", "de-DE"].map((tag) => describeRepeat(repeatRule, translatorFor(tag)))).toEqual(
    words,
  );
});

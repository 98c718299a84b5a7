import { allDay, dueFromText } from "@packages/domain/due/due";
import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { onDates } from "@packages/domain/repeat/repeatRule";
import { expect, it } from "vitest";

import { launchSharingApp } from "../../../../test/share/launchSharingApp";
import { launchTestApp } from "../../../../test/testApp";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { createTask } from "./createTasks";
import { catchUp, skipOccurrence, undoMoveInSeries } from "./moveInSeries";

const instalments = [
  { date: "2026-12-15", amount: "101.00", reference: "Rate 1", sources: {} },
  { date: "2027-01-15", amount: "99.00", reference: "Rate 2", sources: {} },
];

it.each([
  ["Skip", skipOccurrence],
  ["Catch up", catchUp],
])(
  "%s unticks the steps, and Undo brings back the ticks and a corrected amount",
  async (_, moveOn) => {
    const { write, read } = await launchTestApp();
    const content = {
      title: "Tax",
      due: allDay("2026-12-15"),
      repeatRule: onDates(instalments.map(({ date }) => date)),
      payment: { ...EMPTY_PAYMENT, amount: "107.00", reference: "Rate 1", instalments },
      steps: [
        { title: "Check the sum", isDone: true },
        { title: "Pay", isDone: false },
      ],
    };
    const id = await write((tx) => createTask(tx, content));

    const before = await write((tx) => moveOn(tx, id));
    expect(await read((db) => readTaskDetail(db, id))).toMatchObject({
      payment: { amount: "99.00" },
      steps: [{ isDone: false }, { isDone: false }],
    });
    await write((tx) => undoMoveInSeries(tx, before));
    expect(await read((db) => readTaskDetail(db, id))).toMatchObject(content);
  },
);

it("a link's tick that crosses a skip leaves the next dose to do", async () => {
  const repeatRule = { mode: "fixed", unit: "day", interval: 1, times: ["08:00", "20:00"] };
  const tablets = { title: "Tablets", due: dueFromText("2027-01-06T08:00"), repeatRule };
  const app = await launchSharingApp([tablets], { now: "2027-01-06T09:00" });
  expect(await app.tickAllOpen()).toBe(1);
  await app.write((tx) => skipOccurrence(tx, app.ids[0]));
  await app.comeBack();
  expect(await app.statuses()).toEqual(["open"]);

  app.ports.clock.advance(11 * 3_600_000);
  await app.comeBack();
  expect(await app.tickAllOpen()).toBe(1);
  await app.comeBack();
  expect(await app.statuses()).toEqual(["done"]);
});

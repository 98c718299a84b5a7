import { allDay } from "@packages/domain/due/due";
import { expect, it } from "vitest";

import { HOSPITAL_LETTER, TAX_BILL, painterBill } from "../../../../test/letters";
import { launchTestApp } from "../../../../test/testApp";
import { createTask } from "../../commands/task/createTasks";
import { editTask } from "../../commands/task/editTask";
import { findDateOffer } from "../../queries/reading/readingQueries";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { addPages } from "../page/addPages";
import { acceptDateOffer } from "./acceptDateOffer";

async function launchWithPage(words, content = {}, locale = "en-GB") {
  const app = await launchTestApp({ locale });
  const taskId = await app.write((tx) => createTask(tx, { title: "Post", ...content }));
  await addPages(app, { taskId }, [{ uri: await app.ports.photos.shoot(words) }]);
  await app.runner.settle();
  return { app, taskId, detail: () => app.read((db) => readTaskDetail(db, taskId)) };
}

async function acceptDateOf(...page) {
  const { app, taskId, detail } = await launchWithPage(...page);
  await acceptDateOffer(app, taskId);
  expect(await app.read(findDateOffer)).toBeNull();
  return detail();
}

it("a bill's date comes with its payment and a warning three days before", async () => {
  expect(await acceptDateOf(painterBill(), {}, "de-DE")).toMatchObject({
    due: allDay("2027-01-26"),
    payment: { amount: "1124.60" },
    reminders: { offsets: [0, 4320] },
  });
});

it("an appointment warns a day and an hour before, unless other reminders were chosen", async () => {
  const due = allDay("2027-01-20");
  expect((await acceptDateOf(HOSPITAL_LETTER, { due })).reminders.offsets).toEqual([0, 60, 1440]);
  const reminders = { offsets: [15], nagEveryMinutes: null };
  expect(await acceptDateOf(HOSPITAL_LETTER, { due, reminders })).toMatchObject({ reminders });
});

it("a note's date comes with its repeat", async () => {
  expect(await acceptDateOf("Bins out every Tuesday")).toMatchObject({
    repeatRule: { unit: "week" },
    reminders: { offsets: [0] },
  });
});

it("an instalment's date comes with its own sum, also where the task was due later", async () => {
  expect(await acceptDateOf(TAX_BILL, { due: allDay("2027-01-20") })).toMatchObject({
    due: allDay("2027-01-15"),
    payment: { amount: "101.00" },
  });
});

it("an overdue task gets the sum of its own instalment, and is offered the next date", async () => {
  const bill = TAX_BILL.replace("4 January 2027", "4 December 2026").replace("15 Jan", "5 Jan");
  const { app, detail } = await launchWithPage(bill, { due: allDay("2027-01-05") });
  expect((await detail()).payment.amount).toBe("101.00");
  expect((await app.read(findDateOffer)).due).toEqual(allDay("2027-02-15"));
});

it("the date doesn't wait for the pages, and a date that is chosen meanwhile gets no repeat", async () => {
  const { app, taskId, detail } = await launchWithPage("Bins out every Tuesday");
  const accepting = acceptDateOffer(app, taskId);
  const meanwhile = await app.write(async (tx) => {
    const task = await readTaskDetail(tx.db, taskId);
    await editTask(tx, taskId, { due: allDay("2027-01-20") });
    return task;
  });
  await accepting;
  expect(meanwhile.due).toEqual(allDay("2027-01-12"));
  expect(await detail()).toMatchObject({ due: allDay("2027-01-20"), repeatRule: null });
});

import { allDay } from "@packages/domain/due/due";
import { expect, it } from "vitest";

import { HOSPITAL_LETTER, TAX_BILL, painterBill } from "../../../../test/letters";
import { launchTestApp } from "../../../../test/testApp";
import { acceptDateOffer } from "../../commands/reading/acceptDateOffer";
import { createTask } from "../../commands/task/createTasks";
import { findDateOffer } from "../../queries/reading/readingQueries";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { addPages } from "../page/addPages";

async function acceptDateOf(words, content = {}, locale = "en-GB") {
  const app = await launchTestApp({ locale });
  const taskId = await app.write((tx) => createTask(tx, { title: "Post", ...content }));
  await addPages(app, { taskId }, [{ uri: await app.ports.photos.shoot(words) }]);
  await app.runner.settle();
  await app.write((tx) => acceptDateOffer(tx, taskId, locale));
  expect(await app.read(findDateOffer)).toBeNull();
  return app.read((db) => readTaskDetail(db, taskId));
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

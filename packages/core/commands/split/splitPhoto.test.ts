import { readFile } from "node:fs/promises";

import { allDay } from "@packages/domain/due/due";
import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { suggestPayment } from "@packages/domain/paymentCode/suggestPayment";
import { partsOf } from "@packages/domain/split/splitBlocks";
import { suggestTask } from "@packages/domain/suggestion/suggestTask";
import { expect, it } from "vitest";

import { TAX_BILL, painterBill } from "../../../../test/letters";
import { startBlocks } from "../../../../test/startBlocks";
import { launchTestApp, sweepTwice } from "../../../../test/testApp";
import { unlockPro } from "../../../../test/unlockPro";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { tasks } from "../../rows/task/taskTables";
import { readPhoto } from "../../services/media/readPhoto";
import { storePhoto } from "../../services/media/storePhoto";
import { currentMoment } from "../../store/store";
import { followUp } from "../followUp/followUp";
import { eraseDeletedTasks } from "../review/eraseDeleted";
import { deleteTasks } from "../task/deleteTasks";
import { splitPhoto } from "./splitPhoto";

async function photographList() {
  const app = await launchTestApp({ now: "2027-05-15T10:00" });
  await unlockPro(app);
  const photo = await storePhoto(app, await app.ports.photos.shoot("- Buy paint\n- Buy brushes"));
  const context = { now: currentMoment(app.ports.clock), locale: "en-GB" };
  return { app, photo, parts: partsOf(startBlocks(await readPhoto(app, photo), context)) };
}

async function eraseAndSweep(app, taskId) {
  await app.write(async (tx) => deleteTasks(tx, [await readTaskDetail(tx.db, taskId)]));
  await app.write(eraseDeletedTasks);
  return sweepTwice(app);
}

it("shares one file, which stays until the last of its tasks is erased", async () => {
  const { app, photo, parts } = await photographList();
  const { files } = app.ports;
  const bytesOf = async (path) => readFile(new URL(await files.uriOf(path)));
  const before = await bytesOf(photo.filePath);
  const [paint, brushes] = await app.write((tx) => splitPhoto(tx, [photo], parts));
  expect((await files.list("media")).sort()).toEqual([photo.filePath, photo.thumbnailPath].sort());

  const next = await eraseAndSweep(app, paint);
  expect(await next.read((db) => readTaskDetail(db, paint))).toBeNull();
  const kept = await next.read((db) => readTaskDetail(db, brushes));
  expect(kept.title).toBe("Buy brushes");
  expect(await bytesOf(kept.photo.filePath)).toEqual(before);

  await eraseAndSweep(next, brushes);
  expect(await files.list("media")).toEqual([]);
});

it("saves every task or none", async () => {
  const { app, photo, parts } = await photographList();
  const withUntitled = [...parts, { ...parts[0], title: "" }];
  await expect(app.write((tx) => splitPhoto(tx, [photo], withUntitled))).rejects.toThrow(
    "task.titleEmpty",
  );
  expect(await app.read((db) => db.$count(tasks))).toBe(0);
});

it("gives a letter's tasks earlier reminders, and the one on its date the payment and steps", async () => {
  const { app, photo, parts } = await photographList();
  const due = allDay("2027-06-01");
  const dated = [
    { ...parts[0], due: { date: "2027-06-10", time: "18:00" } },
    { ...parts[1], due },
  ];
  const own = { payment: { ...EMPTY_PAYMENT, amount: "12.00" }, steps: [{ title: "Signed slip" }] };
  const base = { ...own, due, dueKind: "deadline" };
  const ids = await app.write((tx) => splitPhoto(tx, [photo], dated, base));
  expect(
    await app.read((db) => Promise.all(ids.map((id) => readTaskDetail(db, id)))),
  ).toMatchObject([
    { payment: null, steps: [], reminders: { offsets: [0, 60, 1440] } },
    { ...own, reminders: { offsets: [0, 4320] } },
  ]);
});

async function splitLetter(text, locale, edit = (blocks) => blocks) {
  const app = await launchTestApp({ locale });
  await unlockPro(app);
  const photo = await storePhoto(app, await app.ports.photos.shoot(text));
  const context = { now: currentMoment(app.ports.clock), locale };
  const { due, document } = suggestTask({ text }, context);
  const base = { due: due.due, payment: suggestPayment(document, []) };
  const parts = partsOf(edit(startBlocks(await readPhoto(app, photo), context)));
  const ids = await app.write((tx) => splitPhoto(tx, [photo], parts, base));
  return {
    app,
    tasks: await app.read((db) => Promise.all(ids.map((id) => readTaskDetail(db, id)))),
  };
}

it("gives each instalment its own sum", async () => {
  expect((await splitLetter(TAX_BILL, "en-GB")).tasks).toMatchObject(
    ["101.00", "99.00", "98.00"].map((amount) => ({ payment: { amount, instalments: [] } })),
  );
});

it("leaves the payment with its task when that is given an earlier day", async () => {
  const due = allDay("2027-01-20");
  const earlier = (blocks) => blocks.map((block) => ({ ...block, edits: { due } }));
  expect((await splitLetter(painterBill(), "de-DE", earlier)).tasks).toMatchObject([
    { due, payment: { amount: "1124.60" } },
  ]);
});

it("is followed up with its own part of the text", async () => {
  const {
    app,
    tasks: [first],
  } = await splitLetter(TAX_BILL, "en-GB");
  const id = await app.write((tx) => followUp(tx, first.id, "2027-01-22", "Follow up:"));
  await app.runner.settle();
  const { filePath, partText, ocrText } = first.photo;
  expect(await app.read((db) => readTaskDetail(db, id))).toMatchObject({
    pages: [{ filePath, partText, ocrText }],
    payment: null,
  });
});

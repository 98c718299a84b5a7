import { readFileSync } from "node:fs";

import { partsOf } from "@packages/domain/split/splitBlocks";
import { expect, it } from "vitest";

import { onDisk } from "../../../../test/backup/backupDriver";
import { startBlocks } from "../../../../test/startBlocks";
import { launchTestApp } from "../../../../test/testApp";
import { unlockPro } from "../../../../test/unlockPro";
import { searchTasks } from "../../queries/search/searchQuery";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { requireTask } from "../../rows/task/taskRows";
import { eraseDeletedTasks } from "../review/eraseDeleted";
import { splitPhoto } from "../split/splitPhoto";
import { completeTask } from "../task/completeTask";
import { createTask, createTasks } from "../task/createTasks";
import { deleteTasks } from "../task/deleteTasks";
import { addAttachment, editAttachment, removeAttachment } from "./attachmentCommands";

const box = { x: 0, y: 0, width: 1, height: 0.1 };
const PHOTO = {
  kind: "photo",
  filePath: "media/a.jpg",
  ocrText: "Ramipril",
  ocrLines: [{ text: "Rarnipril", box }],
};

const copiesOnDisk = async (app, word) =>
  readFileSync(await onDisk(app, "../shuttertick.db"), "latin1").split(word).length - 1;
const search = async (app, query, limit = 1000) =>
  (await app.read((db) => searchTasks(db, query, ["open", "done"], limit))).tasks;
const photoOf = async (app, id) => (await app.read((db) => readTaskDetail(db, id))).photo;

async function launchWithSeries(length) {
  const app = await launchTestApp();
  const repeatRule = { mode: "fixed", interval: 1, unit: "day" };
  const ids = await app.write(async (tx) => {
    const made = [await createTask(tx, { title: "Tablets", repeatRule, attachments: [PHOTO] })];
    while (made.length < length) {
      await completeTask(tx, made.at(-1));
      made.push((await requireTask(tx.db, made.at(-1))).successorId);
    }
    return made;
  });
  return { app, ids };
}

it("stores a repeat's photo text once, and finds every instance by it", async () => {
  const { app } = await launchWithSeries(20);
  for (const word of ["Ramipril", "ramipril", "Rarnipril"])
    expect(await copiesOnDisk(app, word)).toBe(1);
  expect(await search(app, "tablets ramipril")).toHaveLength(20);
});

it("pages through the many tasks that share a text", async () => {
  const app = await launchTestApp();
  const drafts = Array.from({ length: 1200 }, (_, index) => ({
    title: `Dose ${index}`,
    attachments: index % 2 ? [PHOTO] : [],
  }));
  await app.write((tx) => createTasks(tx, drafts));
  expect((await search(app, "dose ramipril", 2)).map((task) => task.title)).toEqual([
    "Dose 1",
    "Dose 3",
  ]);
});

it("leaves the other instances alone when one's text is edited", async () => {
  const { app, ids } = await launchWithSeries(2);
  const { id } = await photoOf(app, ids[1]);
  for (const ocrText of ["Aspirim", "Aspirin"])
    await app.write((tx) => editAttachment(tx, id, { ocrText }));

  expect(await photoOf(app, ids[0])).toMatchObject(PHOTO);
  expect(await photoOf(app, ids[1])).toMatchObject({ ...PHOTO, ocrText: "Aspirin" });
  expect(await search(app, "ramipril")).toMatchObject([{ id: ids[0] }]);
  expect(await search(app, "aspirin")).toMatchObject([{ id: ids[1] }]);
  expect(await copiesOnDisk(app, "spirim")).toBe(0);
});

it("erases a text with its last task, and no sooner", async () => {
  const { app, ids } = await launchWithSeries(2);
  const erase = (id) =>
    app.write(async (tx) => {
      await deleteTasks(tx, [await requireTask(tx.db, id)]);
      await eraseDeletedTasks(tx);
    });
  await erase(ids[0]);
  expect(await photoOf(app, ids[1])).toMatchObject(PHOTO);
  await erase(ids[1]);
  expect(await copiesOnDisk(app, "ipril")).toBe(0);
});

it("erases a removed photo's text, which Undo brings back", async () => {
  const { app, ids } = await launchWithSeries(1);
  const photo = await photoOf(app, ids[0]);
  await app.write((tx) => removeAttachment(tx, photo.id));
  expect(await copiesOnDisk(app, "ipril")).toBe(0);
  await app.write((tx) => addAttachment(tx, ids[0], photo));
  expect(await photoOf(app, ids[0])).toMatchObject(PHOTO);
  expect(await search(app, "ramipril")).toHaveLength(1);
});

it("stores a split's heading once, and finds each part by it and by its own lines only", async () => {
  const app = await launchTestApp();
  await unlockPro(app);
  const lines = ["House jobs", "- Order firewood by 18 Jan", "- Clean the oven"].map((text) => ({
    text,
  }));
  await app.write((tx) =>
    splitPhoto(tx, [PHOTO], partsOf(startBlocks(lines, { now: tx.now, locale: "en-GB" }))),
  );
  expect(await copiesOnDisk(app, "House jobs")).toBe(1);
  expect(await search(app, "house")).toHaveLength(2);
  const [{ match }, ...others] = await search(app, "18");
  expect(others).toEqual([]);
  expect(match.excerpts[0].pieces.map(({ text }) => text).join("")).toContain("firewood by 18 Jan");
});

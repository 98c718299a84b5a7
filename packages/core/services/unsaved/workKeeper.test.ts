import { INBOX_ID } from "@packages/domain/list/builtIns";
import { expect, it, vi } from "vitest";

import { exportBytes, importBytes } from "../../../../test/backup/backupDriver";
import { launchTestApp, relaunch } from "../../../../test/testApp";
import { addAttachment, removeAttachment } from "../../commands/attachment/attachmentCommands";
import { createTask } from "../../commands/task/createTasks";
import { keepWork } from "../../rows/unsaved/unsavedRows";
import { unsavedWork } from "../../rows/unsaved/unsavedTables";
import { storePhoto } from "../media/storePhoto";
import { createWorkKeeper } from "./workKeeper";

const FIELD = { kind: "todayField", subject: INBOX_ID };

const allKept = (app) => app.read((db) => db.select().from(unsavedWork).orderBy(unsavedWork.kind));
const contents = async (app) => (await allKept(app)).map(({ content }) => JSON.parse(content));

async function openField(app, slot = FIELD) {
  const [resume, onFailure] = [vi.fn(), vi.fn()];
  const keeper = createWorkKeeper(app, slot, onFailure);
  const close = keeper.open(resume);
  await app.write(async () => {});
  return { ...keeper, close, resume, onFailure };
}

it.each([
  ["typing pauses", (app) => app.ports.clock.advance(500)],
  ["the app leaves the foreground", (app) => app.ports.lifecycle.setForeground(false)],
  ["the screen closes", (_, field) => field.close()],
])("writes nothing during typing, and all of it when %s", async (_, interrupt) => {
  const first = await launchTestApp();
  await first.runner.settle();
  const field = await openField(first);
  for (const text of ["B", "Bu", "Buy"]) {
    field.note(text);
    first.ports.clock.advance(300);
  }
  expect(await contents(first)).toEqual([]);
  interrupt(first, field);

  const app = await relaunch(first);
  expect((await openField(app)).resume).toHaveBeenCalledExactlyOnceWith("Buy");
  expect((await openField(app, { ...FIELD, kind: "listField" })).resume).not.toHaveBeenCalled();
});

it("holds resumed work until it is discarded", async () => {
  const app = await launchTestApp();
  await app.write((tx) => keepWork(tx, FIELD, "Buy"));
  (await openField(app)).close();
  expect(await contents(app)).toEqual(["Buy"]);
  (await openField(app)).discard();
  expect(await contents(app)).toEqual([]);
});

it("reports a failed write, and tries again at the next chance", async () => {
  const app = await launchTestApp();
  const field = await openField(app);
  field.note("Buy");
  vi.spyOn(app.store, "write").mockRejectedValueOnce(new Error("database or disk is full"));
  field.close();
  expect(await contents(app)).toEqual([]);
  expect(field.onFailure).toHaveBeenCalledOnce();
  field.close();
  expect(await contents(app)).toEqual(["Buy"]);
});

it("a restore leaves the phone's unsaved work, and brings none of the backup's", async () => {
  const [old, app] = [await launchTestApp(), await launchTestApp()];
  await old.write((tx) => keepWork(tx, { ...FIELD, kind: "listField" }, "Long since added"));
  await app.write((tx) => keepWork(tx, FIELD, "Buy"));
  await importBytes(app, await exportBytes(old));
  expect(await contents(app)).toEqual(["Buy"]);
});

it("the sweep erases work once its list or photo is gone", async () => {
  const first = await launchTestApp();
  const photo = await storePhoto(first, await first.ports.photos.shoot("Pay rent"));
  const photoId = await first.write(async (tx) => {
    const taskId = await createTask(tx, { title: "Pay rent" });
    const id = await addAttachment(tx, taskId, { kind: "photo", ...photo });
    await keepWork(tx, { kind: "markup", subject: id }, []);
    await keepWork(
      tx,
      { kind: "split", subject: photo.filePath },
      { blocks: [], listId: INBOX_ID },
    );
    await keepWork(tx, { kind: "listField", subject: "a deleted list" }, "Milk");
    await keepWork(tx, FIELD, "Buy");
    return id;
  });
  const app = await relaunch(first);
  async function kindsAfterSweep() {
    await app.runner.reconcile(["sweep"]);
    return (await allKept(app)).map(({ kind }) => kind);
  }

  expect(await kindsAfterSweep()).toEqual(["markup", "split", "todayField"]);
  await app.write((tx) => removeAttachment(tx, photoId));
  expect(await kindsAfterSweep()).toEqual(["todayField"]);
});

import { dueFromText } from "@packages/domain/due/due";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { describe, expect, it } from "vitest";

import { exportBytes, importBytes } from "../../../../test/backup/backupDriver";
import { launchTestApp, relaunch, sweepTwice } from "../../../../test/testApp";
import { saveDraft } from "../../commands/draft/saveDraft";
import { createList } from "../../commands/list/createList";
import { changePages, restorePages } from "../../commands/page/changePages";
import { completeWithProof } from "../../commands/proof/proofCommands";
import { completeTask } from "../../commands/task/completeTask";
import { createTask } from "../../commands/task/createTasks";
import { editTask } from "../../commands/task/editTask";
import { readDraftPages, readPages } from "../../queries/page/pageQueries";
import { findDateOffer, findListOfSender } from "../../queries/reading/readingQueries";
import { searchTasks } from "../../queries/search/searchQuery";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { shares } from "../../rows/share/shareTables";
import { startDrafts } from "../draft/startDrafts";
import { storeWaitingImage } from "../draft/storeWaitingImage";
import { storePhoto } from "../media/storePhoto";
import { addPages, replacePage } from "./addPages";

const shoot = (app, ...texts) =>
  Promise.all(texts.map(async (words) => ({ uri: await app.ports.photos.shoot(words) })));
const search = async (app, query) =>
  (await app.read((db) => searchTasks(db, query, ["open", "done"], 20))).tasks;

async function textsOf(app, owner) {
  await app.runner.settle();
  return (await app.read((db) => readPages(db, owner))).map((page) => page.ocrText);
}

async function taskWith(app, texts, more = {}) {
  const owner = { taskId: await app.write((tx) => createTask(tx, { title: "Letter", ...more })) };
  await addPages(app, owner, await shoot(app, ...texts));
  await app.runner.settle();
  return owner;
}

/** Its pages are stored, and not yet read. */
async function draftWith(app, images) {
  const [{ id }] = await startDrafts(app, [{ images }]);
  for (const { filePath } of await app.read((db) => readDraftPages(db, id)))
    await storeWaitingImage(app, filePath);
  return id;
}

describe("a task's pages", () => {
  it("keep their order through a move, a replacement and its Undo, and in a repeat", async () => {
    const app = await launchTestApp();
    const repeatRule = { mode: "fixed", interval: 1, unit: "month" };
    const owner = await taskWith(app, ["alpha", "beta", "gamma"], { repeatRule });
    await app.write((tx) => changePages(tx, owner, (pages) => pages.reverse()));
    const [first, second] = await app.read((db) => readPages(db, owner));
    expect(await search(app, "alpha gamma")).toMatchObject([
      { thumbnailPath: first.thumbnailPath },
    ]);

    const before = await replacePage(app, owner, second.id, ...(await shoot(app, "delta")));
    expect(await textsOf(app, owner)).toEqual(["gamma", "delta", "alpha"]);
    expect(await search(app, "beta")).toEqual([]);
    await app.write((tx) => restorePages(tx, owner, before));

    await app.write((tx) => completeTask(tx, owner.taskId));
    const { successorId } = await app.read((db) => readTaskDetail(db, owner.taskId));
    expect(await textsOf(app, { taskId: successorId })).toEqual(["gamma", "beta", "alpha"]);
  });

  it("come back from a backup in their order, while the phone keeps its draft's", async () => {
    const first = await launchTestApp();
    const owner = await taskWith(first, ["alpha", "beta"]);
    await first.write((tx) => changePages(tx, owner, (pages) => pages.reverse()));

    const app = await launchTestApp();
    const draftId = await draftWith(app, await shoot(app, "gamma", "delta"));
    await importBytes(app, await exportBytes(first));
    expect(await textsOf(app, owner)).toEqual(["beta", "alpha"]);
    const drafted = await app.read((db) => readDraftPages(db, draftId));
    expect(drafted.map((page) => page.ocrLines[0].text)).toEqual(["gamma", "delta"]);
  });

  it("are at most 30", async () => {
    const app = await launchTestApp();
    const owner = await taskWith(app, ["one"]);
    await expect(addPages(app, owner, Array(30).fill({ uri: "" }))).rejects.toThrow("page.tooMany");
    expect(await textsOf(app, owner)).toEqual(["one"]);
  });

  it("are not read when they bring their lines, and keep their original from the sweep", async () => {
    const first = await launchTestApp();
    const [image, original] = await shoot(first, "the print", "a file");
    const originalPath = first.media.newPath("pdf");
    await first.ports.files.adopt(original.uri, originalPath);
    const ocrLines = [{ text: "the text layer", box: { x: 0, y: 0, width: 1, height: 1 } }];
    const id = await draftWith(first, [{ ...image, ocrLines, originalPath }]);
    await first.write((tx) => saveDraft(tx, { id, title: "Letter" }));
    expect(await textsOf(first, { taskId: id })).toEqual(["the text layer"]);
    await sweepTwice(first);
    expect(await first.ports.files.list("media")).toContain(originalPath);
  });
});

describe("a reading that Save did not wait for", () => {
  it("ends after the app was ended, and its date is offered but not set", async () => {
    const first = await launchTestApp();
    const id = await draftWith(first, await shoot(first, "Water bill", "Pay by 1 February"));
    await first.write((tx) => saveDraft(tx, { id, title: "Post" }, { isReading: true }));

    const app = await relaunch(first);
    expect(await app.read(findDateOffer)).toBeNull();
    await app.runner.settle();
    expect(await search(app, "water february")).toMatchObject([{ id, due: null }]);
    expect(await app.read(findDateOffer)).toEqual({
      taskId: id,
      title: "Post",
      due: dueFromText("2027-02-01"),
    });
  });

  it("leaves what was typed for the page", async () => {
    const app = await launchTestApp();
    const id = await draftWith(app, await shoot(app, "Watr bil"));
    const [page] = await app.read((db) => readDraftPages(db, id));
    const editedPages = { [page.id]: "Water bill" };
    await app.write((tx) => saveDraft(tx, { id, title: "Post" }, { editedPages }));
    expect(await textsOf(app, { taskId: id })).toEqual(["Water bill"]);
  });

  it("is given up once it has ended the app three times", async () => {
    let app = await launchTestApp();
    const id = await draftWith(app, await shoot(app, "Fatal"));
    for (let crash = 0; crash < 3; crash++) {
      await new Promise((started) => {
        app.ports.recognizer.recognize = () => new Promise(() => started(null));
        app.runner.reconcile(["readings"]);
      });
      app = await relaunch(app);
    }
    await app.runner.settle();
    expect(await app.read((db) => readDraftPages(db, id))).toMatchObject([
      { isBeingRead: false, ocrLines: null },
    ]);
  });
});

it("offers the date on a page that is added to a task, and not one that it had before", async () => {
  const app = await launchTestApp();
  const taskId = await draftWith(app, await shoot(app, "Pay by 1 February"));
  await app.runner.settle();
  await app.write((tx) => saveDraft(tx, { id: taskId, title: "Left undated" }));
  app.ports.clock.set(app.ports.clock.now() + 1000);
  await addPages(app, { taskId }, await shoot(app, "Terms"));
  await app.runner.settle();
  expect(await app.read(findDateOffer)).toBeNull();

  const owner = await taskWith(app, ["Water bill", "Pay by 1 February"]);
  expect(await app.read(findDateOffer)).toMatchObject(owner);
});

it("finds a receipt by its proof photo", async () => {
  const app = await launchTestApp();
  const id = await app.write((tx) => createTask(tx, { title: "Post the parcel" }));
  const photo = await storePhoto(app, await app.ports.photos.shoot("Tracking JD0142"));
  await app.write((tx) => completeWithProof(tx, id, photo));
  await app.runner.settle();
  expect(await search(app, "jd0142")).toMatchObject([{ id }]);
});

it("knows the list that a sender's last letter is in, unless that is shared", async () => {
  const app = await launchTestApp();
  const listId = await app.write((tx) =>
    createList(tx, { name: "Bills", colorHex: PRESET_COLORS.blue }),
  );
  const id = await app.write((tx) =>
    saveDraft(tx, { id: crypto.randomUUID(), title: "Gas" }, { sender: "Stadtwerke Süd" }),
  );
  await app.write((tx) => editTask(tx, id, { listId }));
  const listOf = (sender) => app.read((db) => findListOfSender(db, sender));
  expect([await listOf("STADTWERKE SUD"), await listOf("Finanzamt")]).toEqual([listId, null]);

  await app.write(({ db }) =>
    db.insert(shares).values({ id: "a", listId, secret: "s", state: "paused" }),
  );
  expect(await listOf("Stadtwerke Süd")).toBeNull();
});

import { readFile } from "node:fs/promises";

import { marksFromJson } from "@packages/domain/markup/markupSchema";
import { expect, it } from "vitest";

import { launchTestApp, sweepTwice } from "../../../../test/testApp";
import { createTasks } from "../../commands/task/createTasks";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { storePhoto } from "../media/storePhoto";
import { saveMarkup } from "./saveMarkup";

const ARROW = { kind: "arrow", color: "red", width: 12, from: [10, 20], to: [300, 400] };

async function twoTasksWithOnePhoto() {
  const app = await launchTestApp();
  const { photos, files } = app.ports;
  const attachments = [{ kind: "photo", ...(await storePhoto(app, await photos.shoot("plain"))) }];
  const ids = await app.write((tx) =>
    createTasks(
      tx,
      ["Paint", "Sand"].map((title) => ({ title, attachments })),
    ),
  );
  const readPhotos = () =>
    Promise.all(ids.map(async (id) => (await app.read((db) => readTaskDetail(db, id))).photo));
  const before = await readPhotos();
  return {
    app,
    files,
    before,
    readPhotos,
    markFirst: (marks) => saveMarkup(app, before[0].id, marks, () => photos.shoot("marked")),
    contentOf: async (path) => readFile(new URL(await files.uriOf(path)), "utf8"),
  };
}

it("keeps the marks and a flat copy for one task, and leaves the shared original alone", async () => {
  const { app, before, markFirst, readPhotos, contentOf } = await twoTasksWithOnePhoto();
  await markFirst([ARROW]);
  const [first, second] = await readPhotos();
  await sweepTwice(app);

  expect(marksFromJson(first.markupJson)).toEqual([ARROW]);
  expect(await contentOf(first.markedPath)).toContain("marked");
  expect(await contentOf(first.markedThumbnailPath)).toContain("marked");
  expect(await contentOf(first.filePath)).toContain("plain");
  expect(second).toEqual(before[1]);
});

it("shows the original again when every mark is erased", async () => {
  const { before, markFirst, readPhotos } = await twoTasksWithOnePhoto();
  await markFirst([ARROW]);
  await markFirst([]);
  expect(await readPhotos()).toEqual(before);
});

it("changes nothing when there is no room for the copy", async () => {
  const { before, files, markFirst, readPhotos } = await twoTasksWithOnePhoto();
  files.setFreeBytes(0);
  await expect(markFirst([ARROW])).rejects.toThrow("capture.storageLow");
  expect(await readPhotos()).toEqual(before);
});

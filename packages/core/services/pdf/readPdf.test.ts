import { readdirSync, writeFileSync } from "node:fs";

import { expect, it, vi } from "vitest";

import { BROKEN_PAGE, LOCKED_PDF, pdfOf, scanOf } from "../../../../test/fakePdfs";
import { launchTestApp, sweepTwice } from "../../../../test/testApp";
import { TWO_PAGE_BILL } from "../../../../test/twoPageBill";
import { createTask } from "../../commands/task/createTasks";
import { readPages } from "../../queries/page/pageQueries";
import { addPages } from "../page/addPages";
import { readPdf } from "./readPdf";

const [FRONT, BACK] = TWO_PAGE_BILL;

async function receive(app, content, more = {}) {
  const uri = await app.ports.photos.shoot("");
  writeFileSync(new URL(uri), content);
  return { uri, name: "Bill.pdf", mimeType: "", size: content.length, ...more };
}

const temporaryFiles = ({ uri }) =>
  readdirSync(new URL(".", uri)).filter((name) => name.endsWith(".jpg"));

it("takes a page's text layer, has a scanned page read, and keeps the original", async () => {
  const app = await launchTestApp();
  const recognize = vi.spyOn(app.ports.recognizer, "recognize");
  const content = pdfOf(FRONT, scanOf(BACK));
  const { images } = await readPdf(app, await receive(app, content, { name: "../Bill 1/27" }));
  const owner = { taskId: await app.write((tx) => createTask(tx, { title: "Letter" })) };
  await addPages(app, owner, images);
  await app.runner.settle();

  const pages = await app.read((db) => readPages(db, owner));
  const original = { originalPath: pages[0].originalPath, originalName: "Bill 1 27.pdf" };
  expect(pages).toMatchObject([FRONT, BACK].map((ocrText) => ({ ocrText, ...original })));
  expect(recognize).toHaveBeenCalledOnce();
  await sweepTwice(app);
  expect(await app.ports.files.sizeOf(original.originalPath)).toBe(Buffer.byteLength(content));
});

it("stops at 30 pages, or where the room ends", async () => {
  const app = await launchTestApp();
  const long = () => receive(app, pdfOf(...Array(42).fill(FRONT)));
  expect(await readPdf(app, await long())).toMatchObject({ images: { length: 30 }, pageCount: 42 });
  expect((await readPdf(app, await long(), { limit: 2 })).images).toHaveLength(2);
});

it.each([
  ["pdf.locked", LOCKED_PDF, {}],
  ["pdf.damaged", "<html>", {}],
  ["pdf.damaged", pdfOf(FRONT, BROKEN_PAGE), {}],
  ["pdf.tooLarge", pdfOf(FRONT), { size: 50 * 1024 * 1024 + 1 }],
])("refuses with %s, and leaves no file behind", async (key, content, more) => {
  const app = await launchTestApp();
  const file = await receive(app, content, more);
  await expect(readPdf(app, file)).rejects.toThrow(key);
  expect([temporaryFiles(file), await app.ports.files.list("media")]).toEqual([[], []]);
});

it("draws no further page once it is cancelled, and leaves no file behind", async () => {
  const app = await launchTestApp();
  const file = await receive(app, pdfOf(FRONT, BACK, FRONT));
  const job = new AbortController();
  const onProgress = vi.fn(({ done }) => done === 1 && job.abort());
  expect((await readPdf(app, file, { signal: job.signal, onProgress })).images).toEqual([]);
  expect(onProgress).toHaveBeenLastCalledWith({ done: 1, total: 3 });
  expect([temporaryFiles(file), await app.ports.files.list("media")]).toEqual([[], []]);
});

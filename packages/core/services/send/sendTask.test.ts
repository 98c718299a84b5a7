import { readFile } from "node:fs/promises";

import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { expect, it } from "vitest";

import { onDisk } from "../../../../test/backup/backupDriver";
import { addMedia } from "../../../../test/backup/household";
import { launchTestApp } from "../../../../test/testApp";
import { createTask } from "../../commands/task/createTasks";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { sendAsText, sendOriginal, sendPagesAsPdf, sendPhoto } from "./sendTask";

async function letter(more = {}) {
  const app = await launchTestApp();
  const page = async () => ({
    kind: "photo",
    filePath: await addMedia(app),
    width: 30,
    height: 40,
  });
  const attachments = [{ ...(await page()), markedPath: await addMedia(app) }, await page()];
  const id = await app.write((tx) =>
    createTask(tx, { title: "../Müller: Bill 50% #1", attachments, ...more }),
  );
  const task = await app.read((db) => readTaskDetail(db, id));
  async function lastSent() {
    const { name, path } = app.ports.sharing.shared.at(-1);
    return { name, content: await readFile(await onDisk(app, path), "latin1") };
  }
  return { app, task, lastSent };
}

it("a page goes with or without its marks, as a copy under the task's name", async () => {
  const { app, task, lastSent } = await letter();
  const { filePath, markedPath } = task.photo;
  for (const [withMarks, path] of [
    [true, markedPath],
    [false, filePath],
    [false, filePath],
  ]) {
    await sendPhoto(app, task, task.photo, withMarks);
    expect(await lastSent()).toEqual({
      name: "Müller Bill 50 1 1.jpg",
      content: expect.stringContaining(path),
    });
  }
  await sendOriginal(app, await addMedia(app, "pdf"), "Rechnung_12.PDF");
  expect((await lastSent()).name).toBe("Rechnung_12.pdf");
});

it("a PDF has the pages in order, and a table that points at each of its objects", async () => {
  const { app, task, lastSent } = await letter();
  await sendPagesAsPdf(app, task, true);
  const { content } = await lastSent();
  expect([...new Set(content.match(/media\/.{36}\.jpg/g))]).toEqual([
    task.pages[0].markedPath,
    task.pages[1].filePath,
  ]);

  const table = content.slice(Number(/startxref\n(\d+)/.exec(content)[1]));
  const objects = [...table.matchAll(/(\d{10}) 00000 n/g)].map(([, at]) =>
    content.substr(Number(at), 7),
  );
  expect(table).toMatch(/^xref\n0 9\n/);
  expect(objects).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((number) => `${number} 0 obj`));
});

it("a missing page sends nothing, and leaves nothing behind", async () => {
  const { app, task } = await letter();
  await app.ports.files.remove(task.pages[1].filePath);
  await expect(sendPagesAsPdf(app, task, true)).rejects.toThrow("send.missing");
  expect([app.ports.sharing.shared, await app.ports.files.folderBytes("backup")]).toEqual([[], 0]);
});

it("as text, a task has all that someone else needs to do it", async () => {
  const { app, task } = await letter({
    title: "Pay the bill",
    due: { date: "2027-02-05", time: "09:00" },
    notes: "Ask for a receipt",
    steps: [{ title: "Read the meter", isDone: true }, { title: "Pay" }],
    payment: {
      ...EMPTY_PAYMENT,
      amount: "468.11",
      currency: "GBP",
      sortCode: "005923",
      accountNumber: "87339222",
    },
  });
  await sendAsText(app, task);
  expect(app.ports.sharing.sharedTexts[0].split("\n\n")).toEqual([
    "Pay the bill\nDue: 5 Feb 2027, 09:00",
    "Amount: £468.11\nSort code: 00-59-23\nAccount: 87339222",
    "☑ Read the meter\n☐ Pay",
    "Ask for a receipt",
  ]);
});

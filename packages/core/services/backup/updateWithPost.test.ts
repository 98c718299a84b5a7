import { readFileSync } from "node:fs";

import { dueToText } from "@packages/domain/due/due";
import { nextOccurrences } from "@packages/domain/repeat/occurrences";
import { describe, expect, it } from "vitest";

import { importBytes } from "../../../../test/backup/backupDriver";
import { CHORES_CSV } from "../../../../test/backup/phoneWithPost";
import { releasedPhones } from "../../../../test/backup/releasedPhone";
import { driveSync } from "../../../../test/sync/syncingApp";
import { launchOn } from "../../../../test/testApp";
import { completeTask } from "../../commands/task/completeTask";
import { readDraftPages } from "../../queries/page/pageQueries";
import { findDateOffer, findListOfSender } from "../../queries/reading/readingQueries";
import { readFoundMedia } from "../../queries/rescue/foundMedia";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { findNewestDraft } from "../../rows/draft/keptDrafts";
import { readDefaultReminders } from "../../rows/reminder/reminderSettings";
import { templates } from "../../rows/template/templateTables";
import { findWork } from "../../rows/unsaved/unsavedRows";
import { previewImport } from "../import/previewImport";
import { readFile } from "../send/sendFile";

async function openTask(app, title) {
  const { id } = (await app.openTasks()).find((task) => task.title === title);
  return app.read((db) => readTaskDetail(db, id));
}

async function expectRepeats(app) {
  async function dues(title) {
    const task = await openTask(app, title);
    return [task.due, ...nextOccurrences(task, 3)].map(dueToText).join(" ");
  }
  expect(await dues("Antibiotic")).toBe("2027-01-08T08:00 2027-01-08T20:00 2027-01-09T08:00");
  expect(await dues("Book club")).toBe("2027-01-21T19:30 2027-02-18T19:30 2027-03-18T19:30");
  expect(await dues("Rent")).toBe("2027-01-31 2027-02-28 2027-03-31 2027-04-30");
  expect(await dues("Property tax")).toBe("2027-02-15 2027-05-17");
}

// `test/backup/phoneWithPost.ts` tells what is on this phone.
describe.each(releasedPhones("post"))("post from version $version", (phone) => {
  const reinstall = async () => driveSync(await launchOn((await phone.phoneAsLeft()).ports));
  async function restore() {
    const app = await reinstall();
    await importBytes(app, readFileSync(`${phone.folder}/backup.zip`));
    await app.runner.settle();
    return app;
  }

  describe.each([
    ["after an update", () => phone.update()],
    ["from its backup", restore],
  ])("%s", (_, open) => {
    it("a bill has its pages, its PDF, its sum, its sender and its offer of a date", async () => {
      const app = await open();
      const { id, listId, pages, payment } = await openTask(app, "Plumber");
      expect(pages).toMatchObject([
        { ocrText: expect.stringContaining("Page 1 of 2"), originalName: "Bill.pdf" },
        { ocrText: expect.stringContaining("Page 2 of 2"), originalName: "Bill.pdf" },
      ]);
      expect(`${Buffer.from(await readFile(app, pages[0].originalPath))}`).toContain("How to pay");
      expect(payment).toMatchObject({ amount: "184.20", currency: "GBP" });
      expect(pages.map(({ filePath }) => filePath)).toContain(payment.sources.amount.filePath);
      expect((await app.read((db) => findDateOffer(db, id))).due.date).toBe("2027-02-05");
      expect(await app.read((db) => findListOfSender(db, "Birch Plumbing"))).toBe(listId);
      expect((await openTask(app, "Parcel")).photo.ocrText).toBe("Depot in Mill Lane");
    });

    it("repeats keep their dates and ends, and the next instalment has its own sum", async () => {
      const app = await open();
      await expectRepeats(app);
      const first = await openTask(app, "Property tax");
      expect(first.steps.map(({ isDone }) => isDone)).toEqual([true, false]);
      await app.write((tx) => completeTask(tx, first.id));
      expect(await openTask(app, "Property tax")).toMatchObject({
        payment: { amount: "118.50", reference: "K-2", iban: "DE89370400440532013000" },
        steps: ["Check the sum", "Pay"].map((title) => ({ title, isDone: false })),
        reminders: { offsets: [0, 10_080] },
      });
    });

    it("a template, a setting, an import and a photo without a task are remembered", async () => {
      const app = await open();
      expect(await app.read((db) => db.select().from(templates))).toMatchObject([
        { name: "Taxes", items: [{ payment: { payee: "Stadtkasse" }, steps: { length: 2 } }] },
      ]);
      const { offsets } = await app.read((db) => readDefaultReminders(db, "deadline"));
      expect(offsets).toEqual([0, 10_080]);
      await app.editTask("Descale the kettle", { title: "Kettle" });
      const { tasks } = await previewImport(app, "chores.csv", CHORES_CSV);
      expect(tasks).toMatchObject([{ isKnown: true }]);
      expect((await app.read(readFoundMedia)).count).toBe(1);
    });
  });

  it("a draft and a half-typed step are still there after an update", async () => {
    const app = await phone.update();
    const { id, content } = await app.read(findNewestDraft);
    expect(content).toMatchObject({
      day: "2027-01-22",
      chosen: { payment: { amount: "120.00" }, steps: [{ title: "Sign" }] },
    });
    expect(await app.read((db) => readDraftPages(db, id))).toHaveLength(2);
    const subject = (await openTask(app, "Property tax")).id;
    const typed = await app.read((db) => findWork(db, { kind: "stepField", subject }));
    expect(typed).toBe("File the rec");
  });

  it("its sync marks need no rewriting, and give a new install the same repeats", async () => {
    expect((await phone.update()).system.writes.log).toEqual([]);
    const app = await reinstall();
    await app.start("calendar");
    await expectRepeats(app);
  });
});

import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { describe, expect, it } from "vitest";

import { BIN_CALENDAR, largeFiles } from "../../../../test/import/importFiles";
import { importFile } from "../../../../test/import/importSteps";
import { PAINTER_IBAN } from "../../../../test/letters";
import { launchTestApp } from "../../../../test/testApp";
import { takeBackImport } from "../../commands/import/addImported";
import { createList } from "../../commands/list/createList";
import { shareList } from "../../commands/share/shareCommands";
import { completeTask } from "../../commands/task/completeTask";
import { createTask } from "../../commands/task/createTasks";
import { editTask } from "../../commands/task/editTask";
import { routeArrival } from "../../queries/incoming/routeArrival";
import { withParts } from "../../rows/content/taskParts";
import { readLists } from "../../rows/list/listRows";
import { tasks } from "../../rows/task/taskTables";
import { exportCsv } from "./exportCsv";
import { previewImport, takeImportFile } from "./previewImport";

const listNames = async (app) => (await app.read(readLists)).map(({ name }) => name);
const openTasks = (app) =>
  app.read(async (db) => {
    const all = await db.select().from(tasks).orderBy(tasks.sortIndex);
    return withParts(
      db,
      all.filter(({ status }) => status === "open"),
    );
  });
const addList = (app, name) => app.write((tx) => createList(tx, { name, colorHex: "#16a34a" }));

describe("an import", () => {
  it("gives a bin calendar a list and a warning the day before, and one Undo takes all back", async () => {
    const app = await launchTestApp();
    const added = await importFile(app, "bins-2027.ics", BIN_CALENDAR);
    expect(await listNames(app)).toEqual(["Inbox", "Bins"]);
    expect((await openTasks(app))[0]).toMatchObject({
      title: "Recycling",
      reminders: { offsets: [1440] },
    });

    await app.write((tx) => takeBackImport(tx, added));
    expect([await openTasks(app), await listNames(app)]).toEqual([[], ["Inbox"]]);
    expect((await importFile(app, "bins-2027.ics", BIN_CALENDAR)).taskIds).toHaveLength(4);
  });

  it("offers a bin whose day was moved in a corrected calendar", async () => {
    const app = await launchTestApp();
    await importFile(app, "bins.ics", BIN_CALENDAR);
    const corrected = BIN_CALENDAR.replace(/20270406(?=\s+SUMMARY:Recycling)/, "20270407");
    const preview = await previewImport(app, "bins.ics", Buffer.from(corrected));
    expect(preview.tasks.filter(({ isKnown }) => !isKnown)).toMatchObject([{ title: "Recycling" }]);
  });

  it("keeps the list of a task that was ticked before Undo, and moves nothing to the Inbox", async () => {
    const app = await launchTestApp();
    const added = await importFile(app, "bins-2027.ics", BIN_CALENDAR);
    await app.write((tx) => completeTask(tx, added.taskIds[0]));
    await app.write((tx) => takeBackImport(tx, added));
    expect(await openTasks(app)).toMatchObject([{ listId: added.newListIds[0] }]);
  });

  it.each(Object.entries({ ...largeFiles(12), "bins.ics": BIN_CALENDAR }))(
    "adds nothing from %s a second time: renamed, weeks later, after a tick and an edit",
    async (name, content) => {
      const app = await launchTestApp();
      const { taskIds } = await importFile(app, name, content);
      await app.write((tx) => completeTask(tx, taskIds[0]));
      await app.write((tx) => editTask(tx, taskIds[1], { title: "Changed" }));
      app.ports.clock.advance(20 * 86_400_000);
      expect(await importFile(app, `Copy of ${name}`, content)).toMatchObject({
        taskIds: [],
        newListIds: [],
      });
    },
  );

  it("adds what is new in a file, and what only shares its title with another project", async () => {
    const app = await launchTestApp();
    await importFile(app, "Rome.csv", "Task\nPassport");
    await importFile(app, "Oslo.csv", "Task\nPassport\nSocks");
    await importFile(app, "Oslo.csv", "Task\nPassport\nSocks\nSocks\nHat");
    const titles = (await openTasks(app)).map(({ title }) => title);
    expect(titles.sort()).toEqual(["Hat", "Passport", "Passport", "Socks", "Socks"]);
  });

  it("uses a list that has the name, unless that is shared", async () => {
    const app = await launchTestApp();
    await addList(app, "Home");
    const sharedId = await addList(app, "Shopping");
    await app.write((tx) => shareList(tx, sharedId));
    await importFile(app, "all.csv", "Task,List\nA,HOME\nB,Shopping\nC,Work\nD,work\nE,");
    expect(await listNames(app)).toEqual(["Inbox", "Home", "Shopping", "Shopping 2", "Work"]);
  });

  it("keeps the file's order, and leaves nothing when it is stopped half way", async () => {
    const app = await launchTestApp();
    const titles = Array.from({ length: 600 }, (_, index) => `Task ${index}`);
    const file = ["Title", ...titles].join("\n");
    const stop = () => Promise.reject(new Error("Stopped"));
    await expect(importFile(app, "Many.csv", file, stop)).rejects.toThrow("Stopped");
    expect([await openTasks(app), await listNames(app)]).toEqual([[], ["Inbox"]]);

    await importFile(app, "Many.csv", file);
    expect((await openTasks(app)).map(({ title }) => title)).toEqual(titles);
  });

  it("cuts notes that are too long, even in the middle of an emoji", async () => {
    const app = await launchTestApp();
    await importFile(app, "Long.csv", `Title,Notes\nA,x${"🙂".repeat(50_000)}`);
    expect((await openTasks(app))[0].notes.slice(-3)).toBe("🙂\ufffd");
  });

  it("takes shared files by their type or their name", async () => {
    const app = await launchTestApp();
    const files = [
      { name: "invite", mimeType: "text/calendar" },
      { name: "Home.CSV", mimeType: "" },
    ];
    const items = files.map((file) => ({ kind: "file", file }));
    const route = await app.read((db) => routeArrival(db, { kind: "share", items }));
    expect(route).toEqual({ to: "drafts", drafts: [], imports: files, skippedCount: 0 });
  });
});

describe("an export", () => {
  async function exported(app, listId?) {
    const { sharing } = app.ports;
    await exportCsv(app, listId);
    sharing.choose(sharing.shared.at(-1));
    return Buffer.from(await takeImportFile(app, await sharing.pickFile([]))).toString();
  }

  it.each([
    ["en-GB", '\ufeff"Title","Date"'],
    ["de-DE", '\ufeff"Titel";"Datum"'],
  ])("in %s comes back whole on another phone, and adds nothing on its own", async (tag, start) => {
    const app = await launchTestApp();
    app.ports.region = () => ({ tag, uses24Hours: true, firstWeekday: 1 });
    const listId = await addList(app, "+Home");
    const draft = {
      title: '=SUM(A1;"Müll")',
      notes: "- one\n'=two",
      repeatRule: { mode: "fixed", interval: 1, unit: "month", count: 6 },
    };
    const due = { date: "2027-01-31", time: "00:00" };
    const id = await app.write((tx) => createTask(tx, { ...draft, due, listId }));
    await app.write((tx) => completeTask(tx, id));
    const steps = [
      { title: "Keys", isDone: true },
      { title: "[x] marks the spot", isDone: false },
    ];
    await app.write((tx) => createTask(tx, { title: "'=Pack", steps }));

    const csv = await exported(app);
    expect(csv.startsWith(start)).toBe(true);
    expect(csv).toContain(`"'=SUM(`);
    expect(await exported(app, listId)).not.toContain("Pack");
    expect((await importFile(app, "all.csv", csv)).taskIds).toEqual([]);

    const other = await launchTestApp();
    await importFile(other, "all.csv", csv);
    expect(await listNames(other)).toEqual(["Inbox", "+Home"]);
    expect(await openTasks(other)).toMatchObject([
      { title: "'=Pack", steps },
      { ...draft, due: { ...due, date: "2027-02-28" }, repeatSlot: { anchorDay: 31, passed: 1 } },
    ]);
  });

  it("brings payments back as payments, and another sheet's column of that name as notes", async () => {
    const [app, other] = [await launchTestApp(), await launchTestApp()];
    const payments = [
      {
        amount: "1124.60",
        currency: "EUR",
        payee: "Grünwald",
        iban: PAINTER_IBAN,
        reference: "0388 | 2",
      },
      { sortCode: "00-59-23", accountNumber: "07339222" },
      { routingNumber: "021000021", accountNumber: "123456789" },
      { amount: "5.00" },
    ].map((values) => ({ ...EMPTY_PAYMENT, ...values }));
    for (const [index, payment] of payments.entries())
      await app.write((tx) => createTask(tx, { title: `Bill ${index}`, payment }));

    await importFile(other, "all.csv", `${await exported(app)}Window cleaner,,,,,,,cash,`);
    expect(await openTasks(other)).toMatchObject([
      ...payments.reverse().map((payment) => ({ payment, notes: "" })),
      { payment: null, notes: "Payment: cash" },
    ]);
  });
});

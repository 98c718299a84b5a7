import { writeFileSync } from "node:fs";

import { addImported } from "@packages/core/commands/import/addImported";
import { createList } from "@packages/core/commands/list/createList";
import { setDefaultReminders } from "@packages/core/commands/reminder/setReminderSettings";
import { skipOccurrence } from "@packages/core/commands/task/moveInSeries";
import { saveListAsTemplate } from "@packages/core/commands/template/templateCommands";
import { keepDraft } from "@packages/core/rows/draft/keptDrafts";
import { insertFoundFiles } from "@packages/core/rows/sweep/sweepRows";
import { keepWork } from "@packages/core/rows/unsaved/unsavedRows";
import { startDrafts } from "@packages/core/services/draft/startDrafts";
import { previewImport } from "@packages/core/services/import/previewImport";
import { addPages } from "@packages/core/services/page/addPages";
import { readPdf } from "@packages/core/services/pdf/readPdf";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { LAST_DAY, onDates } from "@packages/domain/repeat/repeatRule";

import { pdfOf, scanOf } from "../fakePdfs";
import { TWO_PAGE_BILL } from "../twoPageBill";
import { type App, DAILY, add, present, switchSyncOn, tick } from "./fixtureSteps";
import { addMedia } from "./household";

export const CHORES_CSV = new TextEncoder().encode("Task,Due\nDescale the kettle,2027-02-14\n");

const MONTHLY = { ...DAILY, unit: "month" } as const;
const TAX = {
  ...EMPTY_PAYMENT,
  amount: "120.00",
  currency: "EUR",
  payee: "Stadtkasse",
  iban: "DE89370400440532013000",
  reference: "K-1",
  instalments: [
    { date: "2027-02-15", amount: "120.00", reference: "K-1", sources: {} },
    { date: "2027-05-17", amount: "118.50", reference: "K-2", sources: {} },
  ],
  instalmentDate: "2027-02-15",
};

/** Its pages are read after Save, so it has a sender, a payment and a date that waits for a yes. */
async function addPdfBill(app: App): Promise<void> {
  const content = pdfOf(TWO_PAGE_BILL[0], scanOf(TWO_PAGE_BILL[1]));
  const uri = await app.ports.photos.shoot("");
  writeFileSync(new URL(uri), content);
  const file = { uri, name: "Bill.pdf", mimeType: "application/pdf", size: content.length };
  const taskId = await add(app, "Plumber", "2027-01-20", {});
  await addPages(app, { taskId }, (await readPdf(app, file)).images);
}

async function addInstalments(app: App): Promise<void> {
  const list = { name: "Bills", colorHex: PRESET_COLORS.blue };
  const listId = await app.store.write((tx) => createList(tx, list));
  const id = await add(app, "Property tax", "2027-02-15", {
    listId,
    dueKind: "deadline",
    repeatRule: onDates(TAX.instalments.map(({ date }) => date)),
    payment: TAX,
    steps: [{ title: "Check the sum", isDone: true }, { title: "Pay" }],
  });
  await app.store.write(async (tx) => {
    await keepWork(tx, { kind: "stepField", subject: id }, "File the rec");
    await saveListAsTemplate(tx, listId, "Taxes");
  });
}

/** Of five doses, the first was taken and the second skipped. */
async function addRepeats(app: App): Promise<void> {
  const doses = { ...DAILY, times: ["08:00", "20:00"], count: 5 };
  const first = await add(app, "Antibiotic", "2027-01-07T08:00", { repeatRule: doses });
  const second = await tick(app, first);
  await app.store.write((tx) => skipOccurrence(tx, second));
  await add(app, "Rent", "2027-01-31", { repeatRule: { ...MONTHLY, monthDays: [LAST_DAY] } });
  await add(app, "Book club", "2027-01-21T19:30", {
    repeatRule: { ...MONTHLY, weekdays: [4], nth: [3], until: "2027-03-31" },
  });
}

async function addDraft(app: App): Promise<void> {
  const uris = await Promise.all(["Front", "Back"].map(app.ports.photos.shoot));
  const start = { day: "2027-01-22", images: uris.map((uri) => ({ uri })) };
  const [draft] = await startDrafts(app, [start]);
  const chosen = { payment: TAX, steps: [{ title: "Sign" }] };
  await app.store.write((tx) => keepDraft(tx, "Form", { ...present(draft), chosen }));
}

/** Letters, payments, routines and an import, at 09:30 on 7 January 2027. */
export async function addPost(app: App): Promise<void> {
  app.ports.permissions.set("notifications", "granted");
  app.ports.billing.grant();
  await app.runner.reconcile(["purchase"]);
  const weekBefore = { offsets: [0, 7 * 24 * 60], nagEveryMinutes: null };
  await app.store.write((tx) => setDefaultReminders(tx, weekBefore, "deadline"));
  await addPdfBill(app);
  await addInstalments(app);
  await addRepeats(app);
  await addDraft(app);
  const { tasks } = await previewImport(app, "chores.csv", CHORES_CSV);
  await app.store.write((tx) => addImported(tx, tasks, {}));
  const [found] = [await addMedia(app), await addMedia(app)];
  await app.store.write((tx) => insertFoundFiles(tx, [found]));
  await switchSyncOn(app);
  await app.runner.reconcile();

  // Photos are read only in the foreground, so this one's reading is left to the next version.
  app.ports.lifecycle.setForeground(false);
  const taskId = await add(app, "Parcel", "2027-01-09", {});
  await addPages(app, { taskId }, [{ uri: await app.ports.photos.shoot("Depot in Mill Lane") }]);
  await app.runner.settle();
}

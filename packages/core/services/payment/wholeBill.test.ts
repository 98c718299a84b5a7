import { writeFileSync } from "node:fs";

import { allDay } from "@packages/domain/due/due";
import { expect, it } from "vitest";

import { exportBytes, importBytes } from "../../../../test/backup/backupDriver";
import { pdfOf, scanOf } from "../../../../test/fakePdfs";
import { TAX_BILL } from "../../../../test/letters";
import { openTask, remindOfAllInstalments } from "../../../../test/oneTaskSteps";
import { driveSync } from "../../../../test/sync/syncingApp";
import { launchTestApp, sweepTwice } from "../../../../test/testApp";
import { followUp } from "../../commands/followUp/followUp";
import { dateSelected } from "../../commands/selection/changeSelected";
import { deleteTasks, restoreTask } from "../../commands/task/deleteTasks";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { saveMarkup } from "../markup/saveMarkup";
import { addPages } from "../page/addPages";
import { readPdf } from "../pdf/readPdf";
import { acceptDateOffer } from "../reading/acceptDateOffer";
import { sendOriginal, sendPagesAsPdf } from "../send/sendTask";

/** A PDF of two pages that repeats on its three instalments. */
async function launchWithBill() {
  const app = driveSync(await launchTestApp());
  const taskId = await app.addTask("Tax", null, { steps: [{ title: "File it", isDone: true }] });
  const uri = await app.ports.photos.shoot("");
  writeFileSync(new URL(uri), pdfOf(TAX_BILL, scanOf("How to pay")));
  const { images } = await readPdf(app, { uri, name: "Tax.pdf", mimeType: "", size: 1 });
  await addPages(app, { taskId }, images);
  await app.runner.settle();
  await acceptDateOffer(app, taskId);
  await remindOfAllInstalments(app);
  return app;
}

it.each(["calendar", "reminders"])(
  "an instalment keeps its sum when it is moved in the %s, and the next has its own",
  async (kind) => {
    const app = await launchWithBill();
    await app.start(kind);
    app.system.edit(app.item("Tax").id, { due: allDay("2027-01-12") });
    await app.sync();
    expect(await openTask(app)).toMatchObject({
      due: allDay("2027-01-12"),
      payment: { amount: "101.00" },
    });
    await app.tick();
    expect(await openTask(app)).toMatchObject({
      due: allDay("2027-02-15"),
      payment: { amount: "99.00" },
    });
  },
);

it("a marked bill stays whole through a repeat, a deletion, a backup and a follow up", async () => {
  const app = await launchWithBill();
  const first = await openTask(app);
  const marks = [{ kind: "arrow", color: "red", width: 4, from: [0, 0], to: [90, 90] }];
  await saveMarkup(app, first.pages[1].id, marks, () => app.ports.photos.shoot("marked"));
  await app.write((tx) => dateSelected(tx, [first.id], "2027-01-08"));
  await app.tick();
  const second = await openTask(app);
  await app.write((tx) => deleteTasks(tx, [first, second]));

  const other = await launchTestApp();
  await importBytes(other, await exportBytes(app));
  const later = driveSync(await sweepTwice(other));
  await later.write((tx) => restoreTask(tx, second.id));
  expect(await openTask(later)).toMatchObject({
    pages: second.pages,
    payment: { ...second.payment, amount: "99.00" },
    steps: [{ title: "File it", isDone: false }],
  });

  const id = await later.write((tx) => followUp(tx, second.id, "2027-03-01", "Follow up:"));
  const next = await later.read((db) => readTaskDetail(db, id));
  expect(next.pages.map(({ markedPath }) => markedPath)).toEqual([null, expect.any(String)]);
  await sendPagesAsPdf(later, next, true);
  await sendOriginal(later, next.photo.originalPath, next.photo.originalName);
  expect(later.ports.sharing.shared.map(({ name }) => name).slice(-2)).toEqual([
    "Follow up Tax.pdf",
    "Tax.pdf",
  ]);
});

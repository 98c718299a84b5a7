import { writeFileSync } from "node:fs";

import { attachRecording } from "@packages/core/commands/memo/recordingCommands";
import { changePages } from "@packages/core/commands/page/changePages";
import { completeWithProof, undoTick } from "@packages/core/commands/proof/proofCommands";
import { eraseDeletedTasks } from "@packages/core/commands/review/eraseDeleted";
import { completeSelected, deleteSelected } from "@packages/core/commands/selection/changeSelected";
import { createTask } from "@packages/core/commands/task/createTasks";
import { readMediaPaths } from "@packages/core/queries/media/mediaPaths";
import { readTaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { storePhoto } from "@packages/core/services/media/storePhoto";
import { requestTranscript } from "@packages/core/services/memo/requestTranscript";
import { addPages } from "@packages/core/services/page/addPages";
import { readPdf } from "@packages/core/services/pdf/readPdf";
import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { onDates } from "@packages/domain/repeat/repeatRule";
import { expect, test } from "vitest";

import { everything, exportBytes, importBytes } from "./backup/backupDriver";
import { pdfOf } from "./fakePdfs";
import { TAX_BILL, painterBill } from "./letters";
import { openMicrophone } from "./memoSteps";
import { launchTestApp, sweepTwice } from "./testApp";

const detailOf = (app, id) => app.read((db) => readTaskDetail(db, id));

async function speak(app, taskId, text) {
  app.ports.transcriber.answerWith(() => ({ text }));
  const recording = await openMicrophone(app, { taskId });
  app.ports.recorder.hum(2);
  recording.stop();
  const { memo } = await recording.outcome;
  await app.write((tx) => attachRecording(tx, taskId, memo));
  await requestTranscript(app, memo.filePath);
}

async function prove(app, taskId, words, occurrence?) {
  const photo = await storePhoto(app, await app.ports.photos.shoot(words));
  return app.write((tx) => completeWithProof(tx, taskId, photo, { occurrence }));
}

test("an instalment keeps its proof to itself, and hands on its PDF, memo and steps", async () => {
  const app = await launchTestApp();
  const instalments = [
    { date: "2027-01-15", amount: "101.00", reference: null, sources: {} },
    { date: "2027-02-15", amount: "99.00", reference: null, sources: {} },
  ];
  const taskId = await app.write((tx) =>
    createTask(tx, {
      title: "Council tax",
      due: { date: "2027-01-15", time: null },
      repeatRule: onDates(instalments.map(({ date }) => date)),
      requireProof: true,
      payment: { ...EMPTY_PAYMENT, amount: "101.00", currency: "GBP", instalments },
      steps: [{ title: "Pay", isDone: true }],
    }),
  );
  const uri = await app.ports.photos.shoot("");
  writeFileSync(new URL(uri), pdfOf(TAX_BILL, "How we spend your tax"));
  const file = { uri, name: "Tax.pdf", mimeType: "application/pdf", size: 1000 };
  await addPages(app, { taskId }, (await readPdf(app, file)).images);
  await speak(app, taskId, "Use the joint account");
  // Neither the pages nor the memo have been read yet, and the proof shows another bill.
  await prove(app, taskId, painterBill());
  await app.runner.settle();

  const first = await detailOf(app, taskId);
  const handedOn = {
    pages: [{ originalName: "Tax.pdf" }, { ocrText: "How we spend your tax" }],
    memos: [{ transcript: "Use the joint account" }],
    requireProof: true,
  };
  expect(first).toMatchObject({ ...handedOn, payment: { amount: "101.00", iban: null } });
  expect(first.proofPhoto.ocrText).toContain("Malerbetrieb");
  expect(await detailOf(app, first.successorId)).toMatchObject({
    ...handedOn,
    payment: { amount: "99.00", iban: null },
    steps: [{ title: "Pay", isDone: false }],
    proofPhoto: undefined,
  });

  await app.write((tx) => changePages(tx, { taskId }, () => []));
  const { memos, proofPhoto } = first;
  expect(await detailOf(app, taskId)).toMatchObject({ pages: [], memos, proofPhoto });

  const other = await launchTestApp();
  await importBytes(other, await exportBytes(app));
  expect((await everything(other)).media).toEqual((await everything(app)).media);

  await other.write((tx) => deleteSelected(tx, [taskId]));
  await other.write(eraseDeletedTasks);
  const swept = await sweepTwice(other);
  const left = await swept.ports.files.list("media");
  expect(new Set(left)).toEqual(await swept.read(readMediaPaths));
  expect(left).toEqual(expect.arrayContaining([memos[0].filePath, first.photo.originalPath]));
  expect(left).not.toContain(proofPhoto.filePath);
});

test("each dose has its own proof, and Undo spares a dose that got a memo", async () => {
  const app = await launchTestApp();
  const morningId = await app.write((tx) =>
    createTask(tx, {
      title: "Eye drops",
      due: { date: "2027-01-07", time: "08:00" },
      repeatRule: { mode: "fixed", interval: 1, unit: "day", times: ["08:00", "20:00"], count: 3 },
      requireProof: true,
    }),
  );
  await prove(app, morningId, "Morning", "2027-01-07T08:00");
  // The evening's notification was made from the morning's task.
  const tick = await prove(app, morningId, "Evening", "2027-01-07T20:00");
  await app.runner.settle();
  expect((await detailOf(app, morningId)).proofPhoto.ocrText).toBe("Morning");
  expect((await detailOf(app, tick.taskId)).proofPhoto.ocrText).toBe("Evening");

  await app.write((tx) => undoTick(tx, tick));
  const reopened = { status: "open", successorId: null, proofPhoto: undefined };
  expect(await detailOf(app, tick.taskId)).toMatchObject(reopened);

  const { undo } = await app.write((tx) => completeSelected(tx, [tick.taskId]));
  const { successorId } = await detailOf(app, tick.taskId);
  await speak(app, successorId, "Left eye only");
  await app.write(undo);
  await app.runner.settle();
  expect((await detailOf(app, successorId)).memos).toMatchObject([{ transcript: "Left eye only" }]);
});

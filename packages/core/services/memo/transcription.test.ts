import { expect, it, vi } from "vitest";

import { launchWithTask, openMicrophone, readMemos } from "../../../../test/memoSteps";
import { relaunch } from "../../../../test/testApp";
import { editAttachment } from "../../commands/attachment/attachmentCommands";
import { attachRecording, forgetRecording } from "../../commands/memo/recordingCommands";
import { dropTranscription } from "../../commands/memo/transcriptionCommands";
import { createTask } from "../../commands/task/createTasks";
import { findTranscription } from "../../queries/memo/memoQueries";
import { requestTranscript } from "./requestTranscript";

const WORDS = { text: "Two brackets" };

async function recorded({ isDraft = false } = {}) {
  const { app, taskId } = await launchWithTask();
  app.ports.transcriber.answerWith(() => WORDS);
  const recording = await openMicrophone(app, isDraft ? {} : { taskId });
  app.ports.recorder.hum(1);
  recording.stop();
  const { memo } = await recording.outcome;
  if (!isDraft) await app.write((tx) => attachRecording(tx, taskId, memo));
  return { app, memo };
}

async function settled(app, { filePath }) {
  await app.runner.settle();
  return {
    status: (await app.read((db) => findTranscription(db, filePath)))?.status,
    transcripts: (await readMemos(app)).map((memo) => memo.transcript),
  };
}

async function transcribed(app, memo) {
  await requestTranscript(app, memo.filePath);
  return settled(app, memo);
}

async function crashWhileTranscribing(app) {
  const hang = vi.fn(() => new Promise(() => {}));
  app.ports.transcriber.answerWith(hang);
  void app.runner.reconcile(["memos"]);
  await vi.waitFor(() => expect(hang).toHaveBeenCalled(), { interval: 1, timeout: 30_000 });
  app.ports.transcriber.answerWith(() => WORDS);
  return relaunch(app);
}

it("gives the transcript to every task that has the memo", async () => {
  const { app, memo } = await recorded();
  await app.write((tx) => createTask(tx, { title: "Fix it again", attachments: [memo] }));
  expect(await transcribed(app, memo)).toEqual({ transcripts: [WORDS.text, WORDS.text] });
});

it.each([
  ["unavailable", "unavailable"],
  ["languageMissing", "languageMissing"],
  ["failed", "failed"],
  ["silent", { text: "" }],
])("keeps the memo when the result is %s, and can try again later", async (status, answer) => {
  const { app, memo } = await recorded();
  app.ports.transcriber.answerWith(() => answer);
  expect(await transcribed(app, memo)).toEqual({ status, transcripts: [null] });

  const next = await relaunch(app);
  next.ports.transcriber.answerWith(() => WORDS);
  expect(await settled(next, memo)).toEqual({ transcripts: [null] });
  expect(await transcribed(next, memo)).toEqual({ transcripts: [WORDS.text] });
});

it("keeps the memo when speech is denied, and transcribes it on return from the settings", async () => {
  const { app, memo } = await recorded();
  app.ports.permissions.set("speech", "denied");
  expect(await transcribed(app, memo)).toEqual({ status: "denied", transcripts: [null] });

  app.ports.permissions.set("speech", "granted");
  app.ports.lifecycle.setForeground(true);
  expect(await settled(app, memo)).toEqual({ transcripts: [WORDS.text] });
});

it("asks only once when the recogniser refuses despite the permission", async () => {
  const { app, memo } = await recorded();
  const refuse = vi.fn(() => "denied");
  app.ports.transcriber.answerWith(refuse);
  expect((await transcribed(app, memo)).status).toBe("denied");
  expect(refuse).toHaveBeenCalledOnce();
});

it.each([
  ["typed", "My own words", (tx, { id }) => editAttachment(tx, id, { transcript: "My own words" })],
  ["cancelled", null, (tx, { filePath }) => dropTranscription(tx, filePath)],
])("drops its result when the person has %s in the meantime", async (_, transcript, command) => {
  const { app, memo } = await recorded();
  const [saved] = await readMemos(app);
  app.ports.transcriber.answerWith(() => app.write((tx) => command(tx, saved)).then(() => WORDS));
  expect(await transcribed(app, memo)).toEqual({ transcripts: [transcript] });
});

it("holds a dictation's transcript until its task is saved", async () => {
  const { app, memo } = await recorded({ isDraft: true });
  expect(await transcribed(app, memo)).toEqual({ status: "done", transcripts: [] });

  await app.write((tx) => createTask(tx, { title: "Shelf", attachments: [memo] }));
  await app.write((tx) => forgetRecording(tx, memo.filePath));
  expect(await settled(app, memo)).toEqual({ transcripts: [WORDS.text] });
});

it("finishes a transcript that a crash interrupted", async () => {
  const { app, memo } = await recorded();
  await requestTranscript(app, memo.filePath);
  expect(await settled(await crashWhileTranscribing(app), memo)).toEqual({
    transcripts: [WORDS.text],
  });
});

it("gives up on a file that crashes the app twice", async () => {
  const { app, memo } = await recorded();
  await requestTranscript(app, memo.filePath);
  const third = await crashWhileTranscribing(await crashWhileTranscribing(app));
  expect(await settled(third, memo)).toEqual({ transcripts: [null] });
});

import { editAttachment } from "@packages/core/commands/attachment/attachmentCommands";
import { createList } from "@packages/core/commands/list/createList";
import { changePages } from "@packages/core/commands/page/changePages";
import { setPlace } from "@packages/core/commands/place/placeCommands";
import { shareList } from "@packages/core/commands/share/shareCommands";
import { splitPhoto } from "@packages/core/commands/split/splitPhoto";
import { completeTask, reopenTask } from "@packages/core/commands/task/completeTask";
import { createTask } from "@packages/core/commands/task/createTasks";
import { deleteTasks } from "@packages/core/commands/task/deleteTasks";
import { postponeTask } from "@packages/core/commands/task/postponeTasks";
import { createTemplate } from "@packages/core/commands/template/templateCommands";
import { readTaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { keepDraft } from "@packages/core/rows/draft/keptDrafts";
import { keepWork } from "@packages/core/rows/unsaved/unsavedRows";
import { startDrafts } from "@packages/core/services/draft/startDrafts";
import { saveMarkup } from "@packages/core/services/markup/saveMarkup";
import { readPhoto } from "@packages/core/services/media/readPhoto";
import { storePhoto } from "@packages/core/services/media/storePhoto";
import { answerNotification } from "@packages/core/services/reminder/answerNotification";
import { currentMoment } from "@packages/core/store/store";
import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import { dueFromText } from "@packages/domain/due/due";
import { INBOX_ID, PRESET_COLORS } from "@packages/domain/list/builtIns";
import { addBlock, partsOf } from "@packages/domain/split/splitBlocks";
import { MINUTE_MS } from "@packages/domain/time/wallTime";

import { startBlocks } from "../startBlocks";
import type { TestPorts } from "../testPorts";
import { type App, DAILY, add, present, switchSyncOn, tick } from "./fixtureSteps";
import { FENCE_MARKS, addMedia } from "./household";

async function photograph(app: App, words: string) {
  const file = await storePhoto(app, await app.ports.photos.shoot(words));
  const ocrLines = await readPhoto(app, file);
  const blocks = startBlocks(ocrLines, { now: currentMoment(app.ports.clock), locale: "en-GB" });
  const photo = { kind: "photo" as const, ...file, ocrLines, ocrText: textOfLines(ocrLines) };
  return { file, photo, blocks };
}

const record = async (app: App, transcript: string) => ({
  kind: "voiceMemo" as const,
  filePath: await addMedia(app, "wav"),
  durationSec: 3,
  transcript,
});

/** Its second instance was deleted and made anew, and its third has a corrected transcript. */
async function addRunningSeries(app: App): Promise<void> {
  const { store } = app;
  const detailOf = async (id: string) => present(await store.read((db) => readTaskDetail(db, id)));
  const { photo } = await photograph(app, "Löwen-Apotheke\nRamipril 5 mg\nOne each morning");
  const first = await add(app, "Tablets", "2027-01-05T10:00", {
    notes: "With water",
    repeatRule: DAILY,
    reminders: { offsets: [0, 15], nagEveryMinutes: null },
    attachments: [photo, await record(app, "The white bucks")],
  });
  const flatten = () => app.ports.photos.shoot("Marked");
  await saveMarkup(app, present((await detailOf(first)).photo).id, FENCE_MARKS, flatten);
  const home = { label: "Home", lat: 52.52, lon: 13.405, radiusM: 200, on: "arrive" } as const;
  await store.write((tx) => setPlace(tx, first, home));

  const deleted = await detailOf(await tick(app, first));
  await store.write((tx) => deleteTasks(tx, [deleted]));
  await store.write((tx) => reopenTask(tx, first));
  const third = await detailOf(await tick(app, await tick(app, first)));
  await store.write(async (tx) => {
    await editAttachment(tx, present(third.memos[0]).id, { transcript: "The white box" });
    await keepWork(tx, { kind: "markup", subject: present(third.photo).id }, [
      ...FENCE_MARKS,
      { kind: "stroke", color: "blue", width: 4, points: [[1.5, 2]] },
    ]);
  });
}

async function addSplitPhotos(app: App): Promise<void> {
  const jobs = await photograph(app, "House jobs\n- Order firewood by 18 Jan\n- Clean the oven");
  await app.store.write((tx) => splitPhoto(tx, [jobs.photo], partsOf(jobs.blocks)));

  const { photo, blocks } = await photograph(app, "- Tent\n- Stove by 20 Jan");
  await add(app, "Pack", "2027-01-20", { attachments: [photo] });
  const edited = addBlock(blocks).map((block) =>
    block.lines.length > 0 ? block : { ...block, edits: { title: "Torch" } },
  );
  await app.store.write((tx) =>
    keepWork(tx, { kind: "split", subject: photo.filePath }, { blocks: edited, listId: INBOX_ID }),
  );
}

async function addUnsavedEntries(app: App): Promise<void> {
  await startDrafts(app, [
    { images: [{ uri: await app.ports.photos.shoot("Parcel") }], text: "From Ben" },
  ]);
  const { file } = await photograph(app, "Water bil\nPay by 1 February");
  const memo = await record(app, "Ask about the meter");
  await app.store.write(async (tx) => {
    const id = crypto.randomUUID();
    await keepDraft(tx, "", {
      id,
      now: tx.now,
      memo,
      text: memo.transcript,
      listId: INBOX_ID,
      editedPages: { [id]: "Water bill\nPay by 1 February" },
      // A draft may hold what no task could, such as a title that has been cleared.
      chosen: {
        title: "",
        due: dueFromText("2027-01-29T17:00"),
        reminders: { offsets: [0, 60], nagEveryMinutes: 30 },
      },
    });
    await changePages(tx, { draftId: id }, () => [{ id, ...file }]);
    for (const kind of ["todayField", "calendarField", "listField"] as const)
      await keepWork(tx, { kind, subject: INBOX_ID }, `Half typed in ${kind}`);
  });
}

/** A template, and a shared list whose changes have not reached the server. */
const addTemplateAndLink = (app: App) =>
  app.store.write(async (tx) => {
    await createTemplate(tx, "Trip", [{ title: "Check in", offsetDays: 2, time: "07:15" }]);
    const listId = await createList(tx, { name: "Shop", colorHex: PRESET_COLORS.green });
    await shareList(tx, listId);
    await completeTask(tx, await createTask(tx, { title: "Milk", listId }));
  });

async function addSyncedRepeat(app: App): Promise<void> {
  const repeatRule = { ...DAILY, unit: "week" as const, weekdays: [1, 5] };
  const first = await add(app, "Bins", "2027-01-08T07:00", { repeatRule });
  await switchSyncOn(app);
  const second = await tick(app, first);
  await app.store.write((tx) => postponeTask(tx, second, dueFromText("2027-01-12T07:00")));
  await app.runner.settle();
}

/** All that an update can find half done, at 09:30 on 7 January 2027. */
export async function addWorkInProgress(app: App): Promise<void> {
  app.ports.permissions.set("notifications", "granted");
  app.ports.billing.grant();
  await app.runner.reconcile(["purchase"]);
  await addRunningSeries(app);
  await add(app, "Feed the cat", "2027-01-06T09:40", { repeatRule: DAILY });
  await add(app, "Walk", "2027-01-07T18:00", { repeatRule: DAILY });
  await addSplitPhotos(app);
  await addUnsavedEntries(app);
  await addTemplateAndLink(app);
  await addSyncedRepeat(app);
}

/** What happens after the backup: a tick that sync passes on, two reminders and a snooze. */
export async function carryOn(app: App): Promise<void> {
  const { clock, notifier, systemCalendar } = app.ports;
  const bins = systemCalendar
    .items()
    .find(({ values }) => values.title === "Bins" && !values.isDone);
  await tick(app, present(bins?.mark).taskId);
  await app.runner.settle();
  clock.advance(31 * MINUTE_MS);
  const cat = (await notifier.delivered()).find(({ body }) => body.title === "Feed the cat");
  await answerNotification(app, notifier.respond(present(cat), "snooze"));
  await app.runner.settle();
}

/** With the app closed, so that the action waits for the next version. */
export const tickOnWidget = ({ widgets }: TestPorts) =>
  widgets.tick(present(widgets.face()?.rows.find(({ title }) => title === "Walk")));

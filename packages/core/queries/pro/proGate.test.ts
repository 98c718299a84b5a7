import { randomUUID } from "node:crypto";

import { INBOX_ID } from "@packages/domain/list/builtIns";
import { expect, it } from "vitest";

import { HOME } from "../../../../test/fakeGeofences";
import { launchTestApp } from "../../../../test/testApp";
import { refundPro, unlockPro } from "../../../../test/unlockPro";
import { createList } from "../../commands/list/createList";
import { setPlace } from "../../commands/place/placeCommands";
import { splitPhoto } from "../../commands/split/splitPhoto";
import { createTask } from "../../commands/task/createTasks";
import { editTask } from "../../commands/task/editTask";
import {
  applyTemplate,
  createTemplate,
  removeTemplateItem,
  renameTemplate,
  saveListAsTemplate,
  saveTemplateItems,
} from "../../commands/template/templateCommands";
import { readFocusRound } from "../focus/focusQueries";

const PLACE = { ...HOME, radiusM: 200, on: "arrive", label: "Home" };
const ITEM = { id: randomUUID(), title: "Pack" };
const remind = (offset, nagEveryMinutes) => ({ reminders: { offsets: [offset], nagEveryMinutes } });

const COMMANDS = {
  splitting: (tx) => splitPhoto(tx, [{ filePath: "media/a.jpg" }], [{ title: "Buy paint" }]),
  focusing: (tx) => readFocusRound(tx.db, tx.now.date),
  "a list of any colour": (tx) => createList(tx, { name: "Garden", colorHex: "#0ea5e9" }),
  "any reminder offset": (tx, { taskId }) => editTask(tx, taskId, remind(7, null)),
  "any nag rhythm": (tx, { taskId }) => editTask(tx, taskId, remind(0, 7)),
  "setting a place": (tx, { taskId }) => setPlace(tx, taskId, PLACE),
  "creating a template": (tx) => createTemplate(tx, "Trip"),
  "saving a list as a template": (tx) => saveListAsTemplate(tx, INBOX_ID, "Trip"),
  "renaming a template": (tx, { templateId }) => renameTemplate(tx, templateId, "Tour"),
  "saving a template's item": (tx, { templateId }) => saveTemplateItems(tx, templateId, [ITEM]),
  "removing a template's item": (tx, { templateId }) => removeTemplateItem(tx, templateId, ITEM.id),
  "using a template": (tx, { templateId }) => applyTemplate(tx, templateId),
};

it.each(Object.keys(COMMANDS))("refuses %s before a purchase and after a refund", async (name) => {
  const app = await launchTestApp();
  const ids = {
    taskId: await app.write((tx) => createTask(tx, { title: "Errand" })),
    templateId: randomUUID(),
  };
  const run = () => app.write((tx) => COMMANDS[name](tx, ids));
  await expect(run()).rejects.toThrow("pro.needed");

  await unlockPro(app);
  ids.templateId = await app.write((tx) => createTemplate(tx, "Trip"));
  await run();

  await refundPro(app);
  ids.taskId = await app.write((tx) => createTask(tx, { title: "Another" }));
  await expect(run()).rejects.toThrow("pro.needed");
});

import { answerDeletion } from "@packages/core/commands/sync/answerDeletion";
import { chooseSync } from "@packages/core/commands/sync/chooseSync";
import { completeTask } from "@packages/core/commands/task/completeTask";
import { createTask } from "@packages/core/commands/task/createTasks";
import { deleteTasks } from "@packages/core/commands/task/deleteTasks";
import { editTask } from "@packages/core/commands/task/editTask";
import { readDeletionQuestion } from "@packages/core/queries/sync/deletionQuestions";
import { tasks } from "@packages/core/rows/task/taskTables";
import { dueFromText, dueToText } from "@packages/domain/due/due";
import { readValues } from "@packages/domain/sync/syncValues";
import { MINUTE_MS } from "@packages/domain/time/wallTime";

import { kill, launchOn, launchTestApp, newPhone } from "../testApp";
import { unlockPro } from "../unlockPro";

export const CHOICES = {
  calendar: { isOn: true, readIds: ["Personal", "Work", "Holidays"], writeId: "Personal" },
  reminders: { isOn: true, readIds: ["To do"], writeId: "To do" },
};

const line = ({ title, due }) => (due ? `${title} ${dueToText(due)}` : title);

/** The app, with the steps that the sync tests share. */
export function driveSync(app) {
  const { systemCalendar, permissions, clock } = app.ports;
  const sync = () => app.runner.reconcile(["sync"]);
  const allTasks = () => app.read((db) => db.select().from(tasks));
  const task = async (title) => (await allTasks()).find((each) => each.title === title);
  const openTasks = async () => (await allTasks()).filter(({ status }) => status === "open");
  const question = () => app.read(readDeletionQuestion);

  async function switchOn(kind, choice = CHOICES[kind]) {
    await unlockPro(app);
    permissions.set(kind, "granted");
    await app.write((tx) => chooseSync(tx, kind, choice));
  }

  return {
    ...app,
    system: systemCalendar,
    sync,
    allTasks,
    openTasks,
    switchOn,
    task,
    question,
    item: (title) => systemCalendar.items().find((item) => item.values.title === title),
    inApp: async () =>
      (await allTasks())
        .filter(({ status }) => status !== "deleted")
        .map(line)
        .sort(),
    inSystem: () =>
      systemCalendar
        .items()
        .map((item) => line(readValues(item.values, clock.timeZone())))
        .sort(),
    addTask: (title, due?, more?) =>
      app.write((tx) => createTask(tx, { title, due: due ? dueFromText(due) : null, ...more })),
    addEvent: (title, due, { into = "Personal", ...more } = {}) =>
      systemCalendar.add(into, { title, due: dueFromText(due), ...more }),
    async editTask(title, edit) {
      const { id } = await task(title);
      await app.write((tx) => editTask(tx, id, edit));
    },
    async deleteTasks(...titles) {
      const targets = await Promise.all(titles.map(task));
      await app.write((tx) => deleteTasks(tx, targets));
    },
    async start(...kinds) {
      for (const kind of kinds) {
        await switchOn(kind);
        await app.runner.settle();
      }
    },
    async tick() {
      const [{ id }] = await openTasks();
      await app.write((tx) => completeTask(tx, id));
      await app.runner.settle();
    },
    async answer(answer) {
      const asked = await question();
      await app.write((tx) => answerDeletion(tx, asked, answer));
      await sync();
    },
  };
}

export async function launchSyncing({ kinds = ["calendar"], system = "ios", ...phone } = {}) {
  const app = driveSync(await launchTestApp(phone));
  app.system.set({ system });
  for (const kind of kinds) await app.switchOn(kind);
  return app;
}

export async function reinstall(app) {
  await kill(app);
  const { systemCalendar, permissions, clock } = app.ports;
  clock.advance(MINUTE_MS);
  return driveSync(await launchOn({ ...newPhone(), systemCalendar, permissions, clock }));
}

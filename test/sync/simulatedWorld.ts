import { completeTask, reopenTask } from "@packages/core/commands/task/completeTask";
import { deleteTasks } from "@packages/core/commands/task/deleteTasks";
import { editTask } from "@packages/core/commands/task/editTask";
import { updateSyncState } from "@packages/core/rows/sync/syncSettings";
import { taskEvents } from "@packages/core/rows/task/taskTables";
import { previewSync } from "@packages/core/services/sync/previewSync";
import { syncOnce } from "@packages/core/services/sync/syncOnce";
import { stepsBetween } from "@packages/domain/repeat/instanceIds";
import { withSyncMark } from "@packages/domain/sync/syncMark";
import { readValues } from "@packages/domain/sync/syncValues";
import { DAY_MS, addDays } from "@packages/domain/time/wallTime";
import { expect } from "vitest";

import { exportBytes, importBytes } from "../backup/backupDriver";
import { kill, relaunch } from "../testApp";
import { createThing } from "./simulatedThing";
import { kindsOn } from "./simulationSteps";
import { CHOICES, driveSync, launchSyncing, reinstall } from "./syncingApp";

const RULES = [
  null,
  null,
  { mode: "fixed", interval: 1, unit: "week" },
  { mode: "fixed", interval: 1, unit: "month" },
  { mode: "afterCompletion", interval: 3, unit: "day" },
];

const dueFor = (number) => ({
  date: addDays("2027-01-09", number % 50),
  time: number % 3 === 0 ? null : `1${number % 10}:00`,
});

/** A person with a phone, who does what the steps say. */
export async function createWorld(system) {
  const kinds = kindsOn(system);
  let app = await launchSyncing({ system, kinds });
  app.runner.stop();
  const { systemCalendar, clock } = app.ports;
  const things = [];
  const agreedTaskIds = new Set();
  let backup = null;
  let edits = 0;
  let nights = 0;

  async function copiesOf({ name }) {
    const tasks = (await app.allTasks())
      .filter(({ status }) => status !== "deleted")
      .map((task) => ({ ...task, side: "app", taskId: task.id, isDone: task.status === "done" }));
    const items = systemCalendar.items().map(({ id, mark, values, minutes }) => ({
      ...mark,
      ...readValues(values, clock.timeZone()),
      id,
      mark,
      side: minutes === null ? "reminders" : "calendar",
    }));
    return [...tasks, ...items]
      .filter(({ title }) => title.startsWith(name))
      .map(({ title, notes, due, ...copy }) => ({
        ...copy,
        values: { title, notes, due },
        repeats: Boolean(copy.repeatRule || copy.repeat),
      }));
  }

  /** Acts on the newest instance that `isMeant`, on the step's side. */
  const onCopy =
    (act, among = () => things, isMeant = (copy, thing) => !(thing.repeatRule && copy.isDone)) =>
    async (step) => {
      const thing = among()[step.number % among().length];
      const [copy] = (thing ? await copiesOf(thing) : [])
        .filter((each) => each.side === step.side && isMeant(each, thing))
        .sort((a, b) => (thing.repeatRule ? stepsBetween(a.taskId, b.taskId) : 0));
      if (copy) await act(step, copy, thing);
    };
  const repeats = () => things.filter(({ repeatRule }) => repeatRule);

  async function toggle({ side }, copy, thing) {
    if (side === "calendar") return;
    if (copy.isDone) thing.reopened(copy);
    else thing.ticked(copy, await copiesOf(thing));
    if (side === "reminders") systemCalendar.edit(copy.id, { isDone: !copy.isDone });
    else await app.write((tx) => (copy.isDone ? reopenTask : completeTask)(tx, copy.id));
  }

  const setReads = (reads) =>
    systemCalendar.set({ readsFail: reads === "failed", readsAreEmpty: reads === "empty" });

  const askedAbout = ({ entries }) =>
    things.filter(({ name }) => entries.some(({ title }) => title.startsWith(name)));

  async function countCreated() {
    const history = await app.read((db) => db.select().from(taskEvents));
    return {
      tasks: history.filter(({ change }) => change.kind === "created").length,
      items: systemCalendar.writes.log.filter((verb) => verb === "create").length,
    };
  }

  async function startOver({ number }, from) {
    if (from) await importBytes(app, from);
    for (const thing of things) thing.setBack(await copiesOf(thing));
    for (const kind of kinds) await app.switchOn(kind);
    if (number % 5 < 2) await actions.setUpAgain({ number });
  }

  const actions = {
    async create({ side, number }) {
      const name = `Thing ${things.length}:`;
      const values = { title: name, notes: "", due: dueFor(number) };
      const repeatRule = side === "app" ? RULES[number % RULES.length] : null;
      const id = side === "app" && (await app.addTask(name, null, { ...values, repeatRule }));
      if (!id) systemCalendar.add(CHOICES[side].writeId, values);
      things.push(
        createThing({ name, id, values, repeatRule, sides: ["app", ...(id ? kinds : [side])] }),
      );
    },
    edit: onCopy(async ({ side, field, number }, copy, thing) => {
      const value =
        field === "due"
          ? { ...dueFor(number), ...(number % 3 && { time: `09:${10 + (edits % 50)}` }) }
          : `${thing.name} edit ${edits}`;
      edits += 1;
      // The app doesn't follow a reminder that was done on an earlier day, until it is reopened.
      if (side === "reminders" && copy.isDone && nights > 0) await toggle({ side }, copy, thing);
      thing.edited(copy, field, value);
      if (side === "app") await app.write((tx) => editTask(tx, copy.id, { [field]: value }));
      else
        systemCalendar.edit(copy.id, {
          [field]: field === "notes" ? withSyncMark(value, copy.mark) : value,
        });
    }),
    tick: onCopy(toggle),
    advance: onCopy(toggle, repeats),
    undo: onCopy(toggle, repeats, ({ isDone }) => isDone),
    remove: onCopy(async ({ side }, copy, thing) => {
      thing.parted();
      if (side === "app") await app.write((tx) => deleteTasks(tx, [copy]));
      else systemCalendar.remove(copy.id);
    }),
    /** A reminder's edit reaches the calendar in a second run, which half the time has yet to come. */
    async sync({ reads, number }) {
      setReads(reads);
      await app.sync();
      if (reads !== "good" || number % 2) return;
      await app.sync();
      for (const thing of things) thing.synced();
    },
    /** The app dies after a write to the system, before it can record it. */
    async crash({ reads, number }) {
      setReads(reads);
      let left = number % 3;
      const died = new Promise((die) => {
        systemCalendar.writes.after = () => (left-- > 0 ? null : new Promise(die));
      });
      await Promise.race([app.sync(), died]);
      systemCalendar.writes.after = async () => {};
      app = driveSync(await relaunch(app));
      app.runner.stop();
    },
    async answer({ number }) {
      const question = await app.question();
      if (!question) return;
      const answer = number % 3 ? "delete" : "keep";
      const kept = answer === "keep" ? question.entries : [];
      for (const thing of askedAbout(question)) thing.parted(kept);
      await app.answer(answer);
    },
    async backUp() {
      backup = await exportBytes(app);
    },
    restore: (step) => backup && startOver(step, backup),
    async reinstall(step) {
      // On another Android phone, the same row numbers name other events.
      if (system === "android" && step.number % 4 === 0) {
        const ids = systemCalendar.items().map(({ id }) => id);
        for (const id of ids) systemCalendar.edit(id, { id: `old ${id}` });
        for (const [index, id] of ids.entries())
          systemCalendar.edit(`old ${id}`, { id: ids.at(index - 1) });
      }
      app = await reinstall(app);
      app.runner.stop();
      await startOver(step, step.number % 3 ? backup : null);
    },
    /** As when an account is added again. */
    changeIds() {
      for (const { id } of systemCalendar.items())
        systemCalendar.edit(id, { id: id.replace(/\d+/, (old) => Number(old) + 1000) });
    },
    /** Sets each store up as Settings does, and holds the sync to the count that was shown. */
    async setUpAgain({ number }) {
      setReads("good");
      for (const kind of number % 2 ? kinds : [...kinds].reverse()) {
        const before = await countCreated();
        const shown = await previewSync(app, kind, CHOICES[kind]);
        await app.switchOn(kind);
        await syncOnce(app, kind, CHOICES[kind], () => {});
        await app.write((tx) => updateSyncState(tx, kind, { syncedAt: clock.now() }));
        expect(await countCreated(), `The count for ${kind} was wrong`).toEqual({
          tasks: before.tasks + shown.tasks,
          items: before.items + shown.items,
        });
      }
    },
    // After two nights, the earliest events would be past.
    sleep: () => nights++ < 2 && clock.advance(DAY_MS),
  };

  return {
    async take(step) {
      clock.advance(4000);
      await actions[step.action](step);
    },
    /** The person says yes to every question that is left, and that must cost them nothing. */
    async calmDown() {
      setReads("good");
      for (let round = 0; round < 3; round++) {
        clock.advance(10_000);
        await app.sync();
        for (let asked = await app.question(); asked; asked = await app.question()) {
          await app.answer("delete");
          for (const { taskId } of asked.entries) agreedTaskIds.add(taskId);
          for (const thing of askedAbout(asked)) thing.replaced(asked);
        }
      }
    },
    async check() {
      const deleted = (await app.allTasks()).filter(
        ({ id, status }) => status === "deleted" && !agreedTaskIds.has(id),
      );
      for (const thing of things)
        thing.check(
          await copiesOf(thing),
          deleted.filter(({ title }) => title.startsWith(thing.name)),
        );
      const written = systemCalendar.writes.log;
      written.length = 0;
      app.store.onChange((tables) => written.push(...tables));
      await app.sync();
      expect(written, "The next run wrote").toEqual([]);
    },
    close: () => kill(app),
  };
}

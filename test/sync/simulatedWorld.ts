import { deleteList } from "@packages/core/commands/list/deleteList";
import { moveItems } from "@packages/core/commands/sync/syncAgain";
import { completeTask, reopenTask } from "@packages/core/commands/task/completeTask";
import { deleteTasks } from "@packages/core/commands/task/deleteTasks";
import { editTask } from "@packages/core/commands/task/editTask";
import { readAsking } from "@packages/core/queries/sync/deletionQuestions";
import { readSyncState, updateSyncState } from "@packages/core/rows/sync/syncSettings";
import { taskEvents } from "@packages/core/rows/task/taskTables";
import { previewSync } from "@packages/core/services/sync/previewSync";
import { syncOnce } from "@packages/core/services/sync/syncOnce";
import { instanceOf, stepsBetween } from "@packages/domain/repeat/instanceIds";
import { onDates } from "@packages/domain/repeat/repeatRule";
import { withSyncMark } from "@packages/domain/sync/syncMark";
import { readValues } from "@packages/domain/sync/syncValues";
import { DAY_MS, addDays } from "@packages/domain/time/wallTime";
import { expect } from "vitest";

import { exportBytes, importBytes } from "../backup/backupDriver";
import { kill, relaunch } from "../testApp";
import { createThing } from "./simulatedThing";
import { kindsOn } from "./simulationSteps";
import { driveSync, launchSyncing, reinstall } from "./syncingApp";
import { watchWrites } from "./watchWrites";

const RULES = [
  ...Array(4).fill(null),
  { mode: "fixed", interval: 1, unit: "week" },
  { mode: "fixed", interval: 1, unit: "month" },
  { mode: "afterCompletion", interval: 3, unit: "day" },
  { mode: "fixed", interval: 1, unit: "day", times: ["08:00", "20:00"] },
  { mode: "fixed", interval: 1, unit: "month", weekdays: [5], nth: [-1, 2], until: "2027-04-01" },
  { mode: "fixed", interval: 1, unit: "month", monthDays: [31], count: 3 },
  onDates(["2027-03-01", "2027-03-15", "2027-06-01"]),
];

const choice = (writeId, ...readIds) => ({ isOn: true, readIds, writeId });
const CHOICES = {
  calendar: choice("Personal", "Personal", "Work"),
  reminders: choice("To do", "To do", "Groceries"),
};
const NARROW_CHOICES = {
  calendar: [choice("Work", "Work"), choice(null, "Personal")],
  reminders: [choice("Groceries", "Groceries")],
};

const dueFor = (number) => ({
  date: addDays("2027-01-09", number % 50),
  time: number % 3 === 0 ? null : `1${number % 10}:00`,
});

/** A person with a phone, who does what the steps say. */
export async function createWorld(system, tally) {
  const kinds = kindsOn(system);
  let app = await launchSyncing({ system, kinds: [] });
  app.runner.stop();
  const { systemCalendar, clock } = app.ports;
  const things = [];
  const agreedTaskIds = new Set();
  let backup = null;
  let edits = 0;
  let nights = 0;
  const watch = watchWrites(systemCalendar, kinds, tally);
  const narrowed = new Set();
  const leftOver = new Set();

  async function choose(kind, chosen = CHOICES[kind]) {
    await app.switchOn(kind, chosen);
    watch.chose(kind, chosen);
    if (chosen === CHOICES[kind]) narrowed.delete(kind);
    else narrowed.add(kind);
  }
  for (const kind of kinds) await choose(kind);

  /** With both sides fully synced, every edit and deletion so far must have arrived. */
  async function checkArrivals() {
    const topics = kinds.flatMap((kind) =>
      ["itemDeleted", "taskDeleted"].map((state) => ({ kind, state })),
    );
    const asking = await Promise.all(
      topics.map((topic) => app.read((db) => readAsking(db, topic))),
    );
    const asked = asking
      .flat()
      .map(({ link, task }) => ({ ...(task ?? link.synced.system), ...link }));
    const all = await allCopies();
    for (const thing of things) thing.synced(await copiesOf(thing, all), asked);
  }

  /** An older duplicate in another collection than the app writes to stays, for a second phone's sake. */
  function itemsInUse() {
    const items = systemCalendar.items();
    const isNewer = (a, b) =>
      a.mark?.stamp > b.mark.stamp &&
      instanceOf(a.mark.taskId) === instanceOf(b.mark.taskId) &&
      a.collectionId === CHOICES[b.minutes === null ? "reminders" : "calendar"].writeId &&
      a.collectionId !== b.collectionId;
    const keyOf = ({ collectionId, mark }) => `${collectionId} ${mark?.taskId} ${mark?.stamp}`;
    for (const item of items)
      if (item.mark && items.some((other) => isNewer(other, item))) leftOver.add(keyOf(item));
    return items.filter((item) => !leftOver.has(keyOf(item)));
  }

  async function allCopies() {
    const tasks = (await app.allTasks())
      .filter(({ status }) => status !== "deleted")
      .map((task) => ({ ...task, side: "app", taskId: task.id, isDone: task.status === "done" }));
    const items = itemsInUse().map(({ id, mark, values, minutes }) => ({
      ...mark,
      ...readValues(values, clock.timeZone()),
      id,
      mark,
      side: minutes === null ? "reminders" : "calendar",
    }));
    return [...tasks, ...items].map(({ title, notes, due, ...copy }) => ({
      ...copy,
      values: { title, notes, due },
      repeats: Boolean(copy.repeatRule || copy.repeat),
    }));
  }

  const copiesOf = async ({ name }, all?) =>
    (all ?? (await allCopies())).filter(({ values }) => values.title.startsWith(name));

  /** Acts on the newest instance that `isMeant`, on the step's side. */
  const onCopy =
    (act, among = () => things, isMeant = (copy, thing) => !(thing.repeatRule && copy.isDone)) =>
    async (step) => {
      const thing = among()[step.number % among().length];
      const side = thing?.sides.includes(step.side) ? step.side : thing?.sides.at(-1);
      const [copy] = (thing ? await copiesOf(thing) : [])
        .filter((each) => each.side === side && isMeant(each, thing))
        .sort((a, b) => (thing.repeatRule ? stepsBetween(a.taskId, b.taskId) : 0));
      if (copy) await act({ ...step, side }, copy, thing);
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
    for (const kind of kinds) await choose(kind);
    if (number % 5 < 2) await actions.setUpAgain({ number });
  }

  const actions = {
    async create({ side, number }) {
      const name = `${side === "app" ? "Task" : "Own"} ${things.length}:`;
      const values = { title: name, notes: "", due: dueFor(number) };
      const repeatRule = side === "app" ? RULES[number % RULES.length] : null;
      const id = side === "app" && (await app.addTask(name, null, { ...values, repeatRule }));
      if (!id) systemCalendar.add(CHOICES[side].writeId, values);
      things.push(
        createThing({ name, id, repeatRule, sides: ["app", ...(id ? kinds : [side])] }, tally),
      );
    },
    edit: onCopy(async ({ side, field, number }, copy, thing) => {
      const value =
        field === "due"
          ? { ...dueFor(number), ...(number % 3 && { time: `09:${10 + (edits % 50)}` }) }
          : `${thing.name} edit ${edits}`;
      edits += 1;
      tally.edits += 1;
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
      // Tidying away what is done leaves its task in the Archive.
      thing.removed(
        copy,
        side === "app" ||
          !(await copiesOf(thing)).some(
            (each) => each.isDone && (!thing.repeatRule || each.taskId === copy.taskId),
          ),
      );
      watch.deletedAlone(thing.name);
      if (side === "app") await app.write((tx) => deleteTasks(tx, [copy]));
      else systemCalendar.remove(copy.id);
    }),
    /** A deletion on a calm day, with a yes to whatever is asked. */
    async removeEverywhere(step) {
      const fullSync = () => actions.sync({ reads: "good", number: 0 });
      await fullSync();
      await actions.remove(step);
      await fullSync();
      for (let count = 0; count < 4; count++) await actions.answer({ number: 1 });
      await fullSync();
    },
    async deleteImports({ number }) {
      const { listId } = await app.read((db) => readSyncState(db, kinds[number % kinds.length]));
      if (!listId || number % 3) return;
      for (const thing of things)
        for (const copy of await copiesOf(thing))
          if (copy.listId === listId) thing.removed(copy, true);
      await app.write((tx) => deleteList(tx, listId, "delete"));
    },
    /** Chooses other collections, and perhaps moves the app's items there, or goes back to all. */
    async chooseOthers({ side, number }) {
      const [kind = side === "app" ? "calendar" : side] = narrowed;
      if (narrowed.has(kind)) return choose(kind);
      for (const thing of things) thing.unsettle();
      await choose(kind, NARROW_CHOICES[kind][number % NARROW_CHOICES[kind].length]);
      await actions.edit({ side: "app", field: "notes", number });
      await actions.sync({ reads: "good", number: 1 });
      if (number % 3) return;
      for (const id of CHOICES[kind].readIds) watch.askedToMove(kind, id);
      await app.write((tx) => moveItems(tx, kind));
    },
    /** A reminder's edit reaches the calendar in a second run, which half the time has yet to come. */
    async sync({ reads, number }) {
      setReads(reads);
      await app.sync();
      if (reads !== "good" || number % 2) return;
      clock.advance(10_000);
      await app.sync();
      if (narrowed.size === 0) await checkArrivals();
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
      for (const thing of askedAbout(question)) thing.answered(kept);
      if (answer === "delete") watch.saidYes(question);
      await app.answer(answer);
    },
    async backUp() {
      backup = await exportBytes(app);
      for (const thing of things) thing.backedUp();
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
        await choose(kind);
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
      expect(watch.faults).toEqual([]);
    },
    /** The person says yes to every question that is left, and that must cost them nothing. */
    async calmDown() {
      setReads("good");
      for (const kind of narrowed) await choose(kind);
      let questions = 0;
      for (let round = 0; round < 3; round++) {
        clock.advance(10_000);
        await app.sync();
        for (let asked = await app.question(); asked; asked = await app.question()) {
          expect(questions++, "The questions don't end").toBeLessThan(50);
          watch.saidYes(asked);
          await app.answer("delete");
          for (const { taskId } of asked.entries) agreedTaskIds.add(taskId);
          for (const thing of askedAbout(asked)) thing.replaced(asked);
        }
      }
    },
    async check() {
      expect(watch.faults).toEqual([]);
      await checkArrivals();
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

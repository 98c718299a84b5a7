import { completeTask, reopenTask } from "@packages/core/task/completeTask";
import { deleteTasks } from "@packages/core/task/deleteTasks";
import { editTask } from "@packages/core/task/editTask";
import { withMark } from "@packages/domain/sync/mark";
import { readValues } from "@packages/domain/sync/syncValues";
import { addDays } from "@packages/domain/time/wallTime";
import fc from "fast-check";

import { exportBytes, importBytes } from "../backup/backupDriver";
import { kill, relaunch } from "../testApp";
import { CHOICES, driveSync, launchSyncing } from "./syncingApp";

const kindsOn = (system) => (system === "ios" ? ["calendar", "reminders"] : ["calendar"]);

const WEIGHTS = {
  create: 5,
  edit: 8,
  tick: 2,
  remove: 2,
  sync: 6,
  crash: 4,
  answer: 2,
  backUp: 1,
  restore: 1,
};

export const stepsFor = (system) =>
  fc.array(
    fc.noBias(
      fc.record({
        action: fc.constantFrom(
          ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
        ),
        side: fc.constantFrom("app", ...kindsOn(system)),
        field: fc.constantFrom("title", "notes", "due"),
        reads: fc.constantFrom("good", "good", "good", "failed", "empty", "empty"),
        number: fc.nat(999),
      }),
    ),
    { maxLength: 90, size: "max" },
  );

const dueFor = (number) => ({
  date: addDays("2027-01-09", number % 50),
  time: number % 3 === 0 ? null : `1${number % 10}:00`,
});

/** A person with a phone, and a record of what they did that knows nothing of the sync's links. */
export async function createWorld(system) {
  const kinds = kindsOn(system);
  let app = await launchSyncing({ system, kinds });
  app.runner.stop();
  const { organizer, clock } = app.ports;
  const things = [];
  let backup = null;
  let edits = 0;

  async function copiesOf({ name }) {
    const tasks = (await app.allTasks())
      .filter(({ status }) => status !== "deleted")
      .map((task) => ({ ...task, side: "app", isDone: task.status === "done" }));
    const items = organizer.items().map(({ id, values, minutes }) => ({
      ...readValues(values, clock.timeZone()),
      id,
      side: minutes === null ? "reminders" : "calendar",
    }));
    return [...tasks, ...items]
      .filter(({ title }) => title.startsWith(name))
      .map(({ title, notes, due, ...copy }) => ({ ...copy, values: { title, notes, due } }));
  }

  const onCopy = (act) => async (step) => {
    const thing = things[step.number % things.length];
    const copy = thing && (await copiesOf(thing)).find(({ side }) => side === step.side);
    if (copy) await act(step, copy, thing);
  };

  const setReads = (reads) =>
    organizer.set({ readsFail: reads === "failed", readsAreEmpty: reads === "empty" });

  const actions = {
    async create({ side, number }) {
      const name = `Thing ${things.length}:`;
      const values = { title: name, notes: "", due: dueFor(number) };
      const sides = side === "app" ? ["app", ...kinds] : ["app", side];
      things.push({ name, sides, expected: values, editors: {} });
      if (side === "app") await app.addTask(name, null, values);
      else organizer.add(CHOICES[side].writeId, values);
    },
    edit: onCopy(async ({ side, field, number }, copy, thing) => {
      const value =
        field === "due"
          ? { ...dueFor(number), ...(number % 3 && { time: `09:${10 + (edits % 50)}` }) }
          : `${thing.name} edit ${edits}`;
      edits += 1;
      // What one side alone has edited must end as that side left it.
      thing.editors[field] = new Set(thing.editors[field]).add(side);
      const { [field]: _, ...others } = thing.expected;
      thing.expected = thing.editors[field].size === 1 ? { ...others, [field]: value } : others;
      if (side === "app") await app.write((tx) => editTask(tx, copy.id, { [field]: value }));
      else if (field !== "notes") organizer.edit(copy.id, { [field]: value });
      else {
        const { mark } = organizer.items().find(({ id }) => id === copy.id);
        organizer.edit(copy.id, { notes: withMark(value, mark) });
      }
    }),
    tick: onCopy(async ({ side }, copy, thing) => {
      // What is done before it was ever synced is not copied.
      thing.sides = (await copiesOf(thing))
        .map((each) => each.side)
        .filter((each) => thing.sides.includes(each));
      if (side === "app")
        await app.write((tx) => (copy.isDone ? reopenTask : completeTask)(tx, copy.id));
      if (side === "reminders") organizer.edit(copy.id, { isDone: !copy.isDone });
    }),
    remove: onCopy(async ({ side }, copy, thing) => {
      thing.wasDeleted = true;
      if (side === "app") await app.write((tx) => deleteTasks(tx, [copy]));
      else organizer.remove(copy.id);
    }),
    async sync({ reads }) {
      setReads(reads);
      await app.sync();
    },
    /** The app dies after a write to the system, before it can record it. */
    async crash({ reads, number }) {
      setReads(reads);
      let left = number % 3;
      const died = new Promise((die) => {
        organizer.writes.after = () => (left-- > 0 ? null : new Promise(die));
      });
      await Promise.race([app.sync(), died]);
      organizer.writes.after = async () => {};
      app = driveSync(await relaunch(app));
      app.runner.stop();
    },
    answer: async ({ number }) =>
      (await app.question()) && app.answer(number % 3 ? "delete" : "keep"),
    async backUp() {
      backup = await exportBytes(app);
    },
    async restore() {
      if (!backup) return;
      await importBytes(app, backup);
      for (const kind of kinds) await app.switchOn(kind);
      for (const thing of things) {
        // A restore takes back what the app alone knew.
        const unknown = new Set(["app", "backup"]);
        Object.assign(thing, {
          expected: {},
          editors: { title: unknown, notes: unknown, due: unknown },
        });
        const left = await copiesOf(thing);
        if (left.length === 0 || left.some(({ isDone }) => isDone))
          thing.sides = left.map(({ side }) => side);
      }
    },
  };

  return {
    things,
    copiesOf,
    async take(step) {
      clock.advance(4000);
      await actions[step.action](step);
    },
    async calmDown() {
      setReads("good");
      for (let round = 0; round < 3; round++) {
        clock.advance(10_000);
        await app.sync();
        while (await app.question()) await app.answer("delete");
      }
    },
    async writesOfNextRun() {
      const written = organizer.writes.log;
      written.length = 0;
      app.store.onChange((tables) => written.push(...tables));
      await app.sync();
      return written;
    },
    close: () => kill(app),
  };
}

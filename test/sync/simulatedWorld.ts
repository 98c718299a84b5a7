import { completeTask, reopenTask } from "@packages/core/task/completeTask";
import { deleteTasks } from "@packages/core/task/deleteTasks";
import { editTask } from "@packages/core/task/editTask";
import { instanceOf } from "@packages/domain/repeat/instanceIds";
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
  advance: 4,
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

function forgetEdits(thing) {
  const unknown = new Set(["app", "unknown"]);
  Object.assign(thing, { expected: {}, editors: { title: unknown, notes: unknown, due: unknown } });
}

/** A person with a phone, and a record of what they did that knows nothing of the sync's links. */
export async function createWorld(system) {
  const kinds = kindsOn(system);
  let app = await launchSyncing({ system, kinds });
  app.runner.stop();
  const { organizer, clock } = app.ports;
  const things = [];
  let backup = null;
  let edits = 0;

  async function everyCopyOf({ name }) {
    const tasks = (await app.allTasks())
      .filter(({ status }) => status !== "deleted")
      .map((task) => ({ ...task, side: "app", isDone: task.status === "done" }));
    const items = organizer.items().map(({ id, mark, values, minutes }) => ({
      ...readValues(values, clock.timeZone()),
      id,
      mark,
      side: minutes === null ? "reminders" : "calendar",
    }));
    return [...tasks, ...items]
      .filter(({ title }) => title.startsWith(name))
      .map(({ title, notes, due, ...copy }) => ({ ...copy, values: { title, notes, due } }));
  }

  /** Of a repeat, only what is still to do. Its done instances keep their events. */
  async function copiesOf(thing) {
    const all = await everyCopyOf(thing);
    if (!thing.repeatRule) return all;
    const open = all.filter(({ side, isDone }) => side === "app" && !isDone);
    const isOpen = (mark) => open.some(({ id }) => instanceOf(id) === instanceOf(mark));
    return all.filter(({ side, mark, isDone }) => (side === "calendar" ? isOpen(mark) : !isDone));
  }

  const onCopy =
    (act) =>
    async (step, among = things) => {
      const thing = among[step.number % among.length];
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
      const repeatRule = side === "app" ? RULES[number % RULES.length] : null;
      things.push({ name, sides, repeatRule, expected: values, editors: {} });
      if (side === "app") await app.addTask(name, null, { ...values, repeatRule });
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
      // The next instance has its own date, and lacks an edit that hadn't reached the app.
      if (thing.repeatRule) forgetEdits(thing);
      if (side === "app")
        await app.write((tx) => (copy.isDone ? reopenTask : completeTask)(tx, copy.id));
      if (side === "reminders") organizer.edit(copy.id, { isDone: !copy.isDone });
    }),
    advance: (step) =>
      actions.tick(
        step,
        things.filter(({ repeatRule }) => repeatRule),
      ),
    remove: onCopy(async ({ side }, copy, thing) => {
      thing.wasDeleted = true;
      if (side === "app" && thing.isSetBack) thing.hasLostRule = true;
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
        forgetEdits(thing);
        const left = await everyCopyOf(thing);
        const known = left.map(({ id }) => instanceOf(id));
        thing.isSetBack =
          thing.repeatRule && left.some(({ mark }) => mark && !known.includes(instanceOf(mark)));
        // No item holds the rule, so those of a repeat that the backup lacks are plain tasks.
        if (thing.repeatRule && !left.some((copy) => copy.repeatRule)) thing.hasLostRule = true;
        if (left.length === 0 || (!thing.repeatRule && left.some(({ isDone }) => isDone)))
          thing.sides = left.map(({ side }) => side);
      }
    },
  };

  return {
    things,
    copiesOf,
    everyCopyOf,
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

import { deleteList } from "@packages/core/commands/list/deleteList";
import { completeTask, reopenTask } from "@packages/core/commands/task/completeTask";
import { deleteTasks } from "@packages/core/commands/task/deleteTasks";
import { editTask } from "@packages/core/commands/task/editTask";
import { readSyncState } from "@packages/core/rows/sync/syncSettings";
import { stepsBetween } from "@packages/domain/repeat/instanceIds";
import { onDates } from "@packages/domain/repeat/repeatRule";
import { withSyncMark } from "@packages/domain/sync/syncMark";
import { addDays } from "@packages/domain/time/wallTime";

import { createThing } from "./simulatedThing";
import { CHOICES } from "./simulationSteps";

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

const dueFor = (number) => ({
  date: addDays("2027-01-09", number % 50),
  time: number % 3 === 0 ? null : `1${number % 10}:00`,
});

/** What the person does to their to-dos, on any side. */
export function toDoActions(world) {
  const { kinds, things, tally, watch, copiesOf } = world;
  const { systemCalendar } = world.app.ports;
  let edits = 0;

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
    else await world.app.write((tx) => (copy.isDone ? reopenTask : completeTask)(tx, copy.id));
  }

  return {
    async create({ side, number }) {
      const name = `${side === "app" ? "Task" : "Own"} ${things.length}:`;
      const values = { title: name, notes: "", due: dueFor(number) };
      const repeatRule = side === "app" ? RULES[number % RULES.length] : null;
      const id = side === "app" && (await world.app.addTask(name, null, { ...values, repeatRule }));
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
      if (side === "reminders" && copy.isDone && world.nights > 0)
        await toggle({ side }, copy, thing);
      thing.edited(copy, field, value);
      if (side === "app") await world.app.write((tx) => editTask(tx, copy.id, { [field]: value }));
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
      if (side === "app") await world.app.write((tx) => deleteTasks(tx, [copy]));
      else systemCalendar.remove(copy.id);
    }),
    async deleteImports({ number }) {
      const { listId } = await world.app.read((db) =>
        readSyncState(db, kinds[number % kinds.length]),
      );
      if (!listId || number % 3) return;
      for (const thing of things)
        for (const copy of await copiesOf(thing))
          if (copy.listId === listId) thing.removed(copy, true);
      await world.app.write((tx) => deleteList(tx, listId, "delete"));
    },
  };
}

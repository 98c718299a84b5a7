import { expect } from "vitest";

import { kill } from "../testApp";
import { phoneActions } from "./phoneActions";
import { createWorld } from "./simulatedWorld";
import { toDoActions } from "./toDoActions";

/** A person with a phone, who does what the steps say. */
export async function startSimulation(system, tally) {
  const world = await createWorld(system, tally);
  const { things, watch, narrowed, choose, setReads, copiesOf, askedAbout, checkArrivals } = world;
  const { systemCalendar, clock } = world.app.ports;
  const toDos = toDoActions(world);
  const actions = { ...toDos, ...phoneActions(world, toDos) };
  const agreedTaskIds = new Set();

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
        await world.app.sync();
        for (let asked = await world.app.question(); asked; asked = await world.app.question()) {
          expect(questions++, "The questions don't end").toBeLessThan(50);
          watch.saidYes(asked);
          await world.app.answer("delete");
          for (const { taskId } of asked.entries) agreedTaskIds.add(taskId);
          for (const thing of askedAbout(asked)) thing.replaced(asked);
        }
      }
    },
    async check() {
      expect(watch.faults).toEqual([]);
      await checkArrivals();
      const deleted = (await world.app.allTasks()).filter(
        ({ id, status }) => status === "deleted" && !agreedTaskIds.has(id),
      );
      for (const thing of things)
        thing.check(
          await copiesOf(thing),
          deleted.filter(({ title }) => title.startsWith(thing.name)),
        );
      const written = systemCalendar.writes.log;
      written.length = 0;
      world.app.store.onChange((tables) => written.push(...tables));
      await world.app.sync();
      expect(written, "The next run wrote").toEqual([]);
    },
    close: () => kill(world.app),
  };
}

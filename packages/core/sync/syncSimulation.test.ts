import { instanceOf } from "@packages/domain/repeat/instanceIds";
import fc from "fast-check";
import { expect, it } from "vitest";

import { createWorld, stepsFor } from "../../../test/sync/simulatedWorld";

it.each(["ios", "android"])(
  "on %s, edits, repeats, bad reads, crashes and restores end in agreement, with nothing doubled or lost",
  (system) =>
    fc.assert(
      fc.asyncProperty(stepsFor(system), async (steps) => {
        const world = await createWorld(system);
        for (const step of steps) await world.take(step);
        await world.calmDown();

        for (const thing of world.things) {
          const instances = (await world.everyCopyOf(thing)).map(
            ({ side, mark, id }) => `${side} ${instanceOf(mark ?? id)}`,
          );
          expect(instances, `${thing.name} has an instance twice`).toEqual([...new Set(instances)]);
          if (thing.hasLostRule) continue;
          const copies = await world.copiesOf(thing);
          const sides = copies.map((copy) => copy.side);
          expect(sides, `${thing.name} is doubled`).toEqual([...new Set(sides)]);
          if (thing.wasDeleted) continue;
          expect(sides, `${thing.name} is missing`).toEqual(expect.arrayContaining(thing.sides));
          for (const { values } of copies.filter(() => sides.includes("app"))) {
            expect(values, `${thing.name} differs`).toEqual(copies[0].values);
            expect(values, `${thing.name} lost an edit`).toMatchObject(thing.expected);
          }
          const ticks = copies
            .filter(({ side }) => side !== "calendar")
            .map(({ isDone }) => isDone);
          expect(new Set(ticks).size, `${thing.name} is done on one side`).toBeLessThan(2);
        }
        expect(await world.writesOfNextRun()).toEqual([]);
        await world.close();
      }),
      { numRuns: Number(process.env.SYNC_RUNS ?? 10) },
    ),
  600_000,
);

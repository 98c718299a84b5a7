import fc from "fast-check";
import { it } from "vitest";

import { createWorld } from "../../../../test/sync/simulatedWorld";
import { stepsFor } from "../../../../test/sync/simulationSteps";

it.each(["ios", "android"])(
  "on %s, edits, repeats, bad reads, crashes, new ids, reinstalls and restores end in agreement, with nothing doubled or lost",
  (system) =>
    fc.assert(
      fc.asyncProperty(stepsFor(system), async (steps) => {
        const world = await createWorld(system);
        try {
          for (const step of steps) await world.take(step);
          await world.calmDown();
          await world.check();
        } finally {
          await world.close();
        }
      }),
      { numRuns: Number(process.env.SYNC_RUNS ?? 10) },
    ),
  3_600_000,
);

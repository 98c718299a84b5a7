import fc from "fast-check";
import { expect, it } from "vitest";

import { startSimulation } from "../../../../test/sync/simulation";
import { stepsFor } from "../../../../test/sync/simulationSteps";

it.each(["ios", "android"])(
  "on %s, through bad reads, crashes, new ids, reinstalls and restores, edits and deletions arrive, nothing doubles, and nothing is written or deleted without leave",
  async (system) => {
    const tally = {
      edits: 0,
      editsChecked: 0,
      editsGivenUp: 0,
      deletionsChecked: 0,
      ownItemsRemoved: 0,
    };
    await fc.assert(
      fc.asyncProperty(stepsFor(system), async (steps) => {
        const simulation = await startSimulation(system, tally);
        try {
          for (const step of steps) await simulation.take(step);
          await simulation.calmDown();
          await simulation.check();
        } finally {
          await simulation.close();
        }
      }),
      // Shrinking a failure takes minutes, so it is left to those who explore.
      { numRuns: Number(process.env.SYNC_RUNS ?? 10), endOnFailure: !process.env.SYNC_RUNS },
    );
    // The checks excuse some histories, such as an edit of an instance that Undo takes back, but must not excuse many.
    expect(tally.editsChecked).toBeGreaterThan(0.75 * (tally.edits - tally.editsGivenUp));
    expect(tally.deletionsChecked).toBeGreaterThan(0);
  },
  3_600_000,
);

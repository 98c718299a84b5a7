import { setTimeout as pause } from "node:timers/promises";

import { batchByKey } from "../../lib/batchByKey";
import { shareError } from "../../lib/shareError";
import type { ShareRepository, StoredList } from "./shareRepository";

export type ListState = Pick<StoredList, "secretHash" | "list">;
/** Refuses by throwing. It runs again when another copy wrote first. */
export type Change = (state: ListState | null) => ListState;
type Outcome = { state: ListState } | { error: unknown };

const ATTEMPTS = 100;

/** Changes to one list that arrive together share one write, and resolve once it is committed. */
export function createListWriter(repository: ShareRepository, now: () => number) {
  const writeTogether = batchByKey(async (shareId, changes: Change[]): Promise<Outcome[]> => {
    // A busy list is written back to back. This gap is where another copy's write gets in.
    if (changes.length > 1) await pause(Math.random() * 10);

    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const stored = await repository.find(shareId);
      let state: ListState | null = stored;
      const outcomes: Outcome[] = [];
      for (const change of changes) {
        try {
          state = change(state);
          outcomes.push({ state });
        } catch (error) {
          outcomes.push({ error });
        }
      }
      if (!state || state === stored) return outcomes;
      const next = { ...state, revision: crypto.randomUUID(), touchedAt: new Date(now()) };
      if (await repository.replace(shareId, stored?.revision ?? null, next)) return outcomes;
    }
    throw shareError("unavailable", 1);
  });

  return async (shareId: string, change: Change): Promise<ListState> => {
    const outcome = await writeTogether(shareId, change);
    if ("error" in outcome) throw outcome.error;
    return outcome.state;
  };
}

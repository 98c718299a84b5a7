import { refusal } from "../lib/refusal";
import type { Command, Query, Store } from "./store";

/**
 * Call it right after a change. The Undo that it gives declines once `watched` answers differently,
 * so that it never overwrites a newer change, the person's own or one that sync brought in.
 */
export function undoUnlessChanged(store: Store, watched: Query<unknown>, undo: Command<unknown>) {
  const asLeft = store.read(watched);
  return async () => {
    const expected = JSON.stringify(await asLeft);
    await store.write(async (tx) => {
      if (JSON.stringify(await watched(tx.db)) !== expected) throw refusal("common.changedSince");
      await undo(tx);
    });
  };
}

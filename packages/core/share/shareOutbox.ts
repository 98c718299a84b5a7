import type { Tx } from "../store/store";

/** Call after any change to these lists or their tasks, deleting a list included. Ids may repeat. */
export async function queueShareChanges(_tx: Tx, _listIds: string[]): Promise<void> {} // SLOT

import type { SqlConnection } from "@packages/platform/database";
import type { Ports } from "@packages/platform/ports";

import { ensureInbox } from "../commands/list/createList";
import { eraseUnusedTexts } from "../rows/attachment/attachmentTextRows";
import { insertFoundFiles } from "../rows/sweep/sweepRows";
import { MEDIA_FOLDER } from "../store/mediaHolds";
import { migrate } from "../store/migrate";
import { type Store, createStore } from "../store/store";
import { fillSearchIndex, updateSearchIndex } from "./search/searchIndex";
import { updateOutbox } from "./share/shareOutbox";

/** Brings a database up to date and makes it ready for use. If that fails, it is closed. */
export async function openStore(ports: Ports, connection: SqlConnection): Promise<Store> {
  const store = createStore(connection, ports.clock, [
    eraseUnusedTexts,
    updateSearchIndex,
    updateOutbox,
  ]);
  try {
    await migrate(connection, fillSearchIndex);
    // In KiB. The default of 2 MB is less than each search reads after a few years of use.
    await connection.query("pragma cache_size = -32000");
    await store.write(async (tx) => {
      const isNew = await ensureInbox(tx);
      if (isNew) await insertFoundFiles(tx, await ports.files.list(MEDIA_FOLDER));
    });
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}

import { DATABASE_PATH } from "@packages/domain/backup/manifest";
import type { Ports } from "@packages/platform/ports";
import { v4 as newId } from "uuid";

import { createMediaHolds } from "../../store/mediaHolds";
import { createWorkFolder } from "../../store/workFolder";
import { inspectDatabase } from "../backup/databaseFile";
import { shareArchive } from "../backup/shareArchive";
import type { Core } from "../core";
import { openStore } from "../openStore";

const DAMAGED_FOLDER = "damaged";

export const isSound = ({ store }: Core): Promise<boolean> =>
  store.read(inspectDatabase).then(
    () => true,
    () => false,
  );

/**
 * Hands `fill` a core on a new database. If it gives true, that takes the place of the app's own,
 * which must be closed by then. The damaged file is kept, and so are the media that only it names.
 */
export async function replaceDamagedDatabase(
  ports: Ports,
  fill: (core: Core) => Promise<boolean>,
): Promise<boolean> {
  const folder = createWorkFolder(ports.files);
  const path = folder.pathOf(DATABASE_PATH);
  try {
    const store = await openStore(ports, await ports.database.openFile(path));
    const isFilled = await fill({ ports, store, media: createMediaHolds() }).finally(store.close);
    if (isFilled) await ports.database.swapIn(path, `${DAMAGED_FOLDER}/${newId()}.db`);
    return isFilled;
  } finally {
    await folder.remove();
  }
}

export const hasDamagedDatabases = async ({ files }: Ports): Promise<boolean> =>
  (await files.list(DAMAGED_FOLDER)).length > 0;

/** Offers a zipped copy of them in the share sheet. */
export async function shareDamagedDatabases(ports: Ports): Promise<void> {
  const parts = (await ports.files.list(DAMAGED_FOLDER)).map((path) => ({ from: path, path }));
  const contents = { createdAt: ports.clock.now(), counts: null, parts };
  await shareArchive(ports, "shuttertick-damaged", contents);
}

export const eraseDamagedDatabases = ({ files }: Ports) => files.remove(DAMAGED_FOLDER);

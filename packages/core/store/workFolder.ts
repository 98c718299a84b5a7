import { giveWay } from "@packages/domain/time/giveWay";
import type { Files } from "@packages/platform/files";
import { v4 as newId } from "uuid";

import { refusal } from "../lib/refusal";
import { MEDIA_FOLDER } from "./mediaHolds";

const ROOT = "backup";
// Room for zip headers and the database's journal, and to keep the phone from filling up.
const SPARE_BYTES = 20_000_000;

const inUse = new WeakMap<Files, Set<string>>();

/** Deleting blocks the thread, and an import that is called off leaves thousands of photos. */
async function removeInTurns(files: Files, folder: string): Promise<void> {
  for (const path of await files.list(`${folder}/${MEDIA_FOLDER}`)) {
    await files.remove(path);
    await giveWay();
  }
  await files.remove(folder);
}

/** An empty folder for one export or import. */
export function createWorkFolder(files: Files) {
  const path = `${ROOT}/${newId()}`;
  inUse.set(files, (inUse.get(files) ?? new Set<string>()).add(path));
  return {
    pathOf: (name: string) => `${path}/${name}`,
    /** Never rejects: the work has had its outcome, and `removeLeftovers` will try again. */
    async remove(): Promise<void> {
      await removeInTurns(files, path).catch(() => {});
      inUse.get(files)?.delete(path);
    },
  };
}

export type WorkFolder = ReturnType<typeof createWorkFolder>;

/** Frees what an export or import left behind when the app was killed. */
export async function removeLeftovers(files: Files): Promise<void> {
  if (!inUse.get(files)?.size) await files.remove(ROOT);
}

export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const lacking = bytes + SPARE_BYTES - (await files.freeBytes());
  if (lacking > 0) throw refusal("backup.noSpace", { megabytes: Math.ceil(lacking / 1e6) });
}

import { type Counts, DATABASE_PATH, type ManifestEntry } from "@packages/domain/backup/manifest";
import { giveWay } from "@packages/domain/time/giveWay";
import type { Instant } from "@packages/domain/time/wallTime";
import type { FileReader } from "@packages/platform/files";

import { isDiskFull, isRefusal, refusal } from "../../lib/refusal";
import { hasCode, readShape } from "../../queries/backup/databaseFaults";
import { migrate } from "../../store/migrate";
import { type WorkFolder, createWorkFolder, requireSpace } from "../../store/workFolder";
import type { Core } from "../core";
import { fillSearchIndex } from "../search/searchIndex";
import { inspectDatabase, withDatabaseFile } from "./databaseFile";
import { type OnProgress, totalSize, trackProgress } from "./progress";
import { readArchive } from "./readArchive";
import type { ZipEntry } from "./walkZip";
import { checksumText } from "./zipFile";

/** A backup that is unpacked and verified. Hand it to `restoreBackup`, or remove its folder. */
export type StagedBackup = {
  folder: WorkFolder;
  createdAt: Instant;
  counts: Counts;
  shareIds: string[];
  /** Media files that its tasks refer to, but that were already gone when it was made. */
  missingFiles: number;
  /** The media that wait in the folder: those that the phone doesn't have. */
  newMedia: string[];
};

/** Brings the backup's database up to date, and says what it holds. */
async function checkDatabase({ ports, store }: Core, path: string) {
  const shape = await store.read(readShape);
  try {
    return await withDatabaseFile(ports, path, async (staged, connection) => {
      if (await staged.read(hasCode)) throw refusal("backup.damaged");
      await migrate(connection, fillSearchIndex);
      if ((await staged.read(readShape)) !== shape) throw refusal("backup.damaged");
      return staged.read(inspectDatabase);
    });
  } catch (error) {
    if (isDiskFull(error)) throw error;
    throw refusal(isRefusal(error, "launch.newerDatabase") ? "backup.newer" : "backup.damaged");
  }
}

async function unpack(
  core: Core,
  file: FileReader,
  folder: WorkFolder,
  onProgress?: OnProgress,
): Promise<StagedBackup> {
  const { files } = core.ports;
  const { createdAt, database, media, walkMedia } = await readArchive(file, onProgress);
  const inBackup = new Set(media.map((entry) => entry.path));
  core.media.hold(inBackup);

  const ofSameSize: ManifestEntry[] = [];
  for (const entry of media) {
    if ((await files.sizeOf(entry.path)) === entry.size) ofSameSize.push(entry);
    await giveWay();
    await onProgress?.(0);
  }
  const advance = trackProgress(totalSize([...ofSameSize, ...media, database]), onProgress);
  const isIntact = async (path: string, { crc32 }: ManifestEntry) =>
    checksumText(await files.checksumOf(path)) === crc32;

  // A file that the phone still has, undamaged, needs no room for a second copy.
  const onPhone = new Set<string>();
  for (const entry of ofSameSize) {
    if (await isIntact(entry.path, entry)) onPhone.add(entry.path);
    await advance(entry.size);
  }
  const fresh = media.filter(({ path }) => !onPhone.has(path));
  await requireSpace(files, totalSize(fresh) + 2 * database.size);

  async function extract(entry: ZipEntry): Promise<void> {
    const path = folder.pathOf(entry.path);
    const writer = await files.openWriter(path);
    const save = (bytes: Uint8Array) => writer.write(bytes).then(() => advance(bytes.length));
    await entry.read(save, { checkCrc32: false }).finally(writer.close);
    if (!(await isIntact(path, entry))) throw refusal("backup.damaged");
  }

  /** The zip's copy isn't needed, but whoever tries a backup must learn that it is damaged. */
  async function compare(entry: ZipEntry): Promise<void> {
    let offset = 0;
    const check = async (bytes: Uint8Array) => {
      if (!(await files.hasBytes(entry.path, offset, bytes))) throw refusal("backup.damaged");
      offset += bytes.length;
      await advance(bytes.length);
    };
    await entry.read(check, { checkCrc32: false });
  }

  await extract(database);
  const { counts, mediaPaths, shareIds } = await checkDatabase(core, folder.pathOf(DATABASE_PATH));
  await walkMedia((entry) => (onPhone.has(entry.path) ? compare(entry) : extract(entry)));

  const missingFiles = mediaPaths.filter((path) => !inBackup.has(path)).length;
  return {
    folder,
    createdAt,
    counts,
    shareIds,
    missingFiles,
    newMedia: fresh.map((entry) => entry.path),
  };
}

/** Unpacks and verifies a picked file, and closes it. The phone's own data is not touched. */
export async function stageBackup(
  core: Core,
  file: FileReader,
  onProgress?: OnProgress,
): Promise<StagedBackup> {
  const folder = createWorkFolder(core.ports.files);
  try {
    return await unpack(core, file, folder, onProgress).finally(file.close);
  } catch (error) {
    await folder.remove();
    throw error;
  }
}

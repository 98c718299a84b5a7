import { type Counts, DATABASE_PATH } from "@packages/domain/backup/manifest";
import type { Instant } from "@packages/domain/time/wallTime";
import type { FileReader } from "@packages/platform/files";

import type { Core } from "../core";
import { isDiskFull, isRefusal, refusal } from "../refusal";
import { migrate } from "../store/migrate";
import { inspectDatabase, readShape, withDatabaseFile } from "./databaseFile";
import { type OnProgress, totalSize, trackProgress } from "./progress";
import { readArchive } from "./readArchive";
import { type WorkFolder, createWorkFolder, requireSpace } from "./workFolder";
import type { ZipEntry } from "./zipFile";

/** A backup that is unpacked and verified. Hand it to `restoreBackup`, or remove its folder. */
export type StagedBackup = {
  folder: WorkFolder;
  createdAt: Instant;
  counts: Counts;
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
      await migrate(connection);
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

  // A media file never changes, so one that the phone still has needs no second copy.
  const onPhone = new Set<string>();
  for (const { path, size } of media) {
    if ((await files.sizeOf(path)) === size) onPhone.add(path);
    await onProgress?.(0);
  }
  const fresh = media.filter(({ path }) => !onPhone.has(path));
  await requireSpace(files, totalSize(fresh) + 2 * database.size);

  const advance = trackProgress(totalSize(media) + database.size, onProgress);
  async function extract(entry: ZipEntry): Promise<void> {
    const writer = await files.openWriter(folder.pathOf(entry.path));
    await entry
      .read((bytes) => writer.write(bytes).then(() => advance(bytes.length)))
      .finally(writer.close);
  }

  await extract(database);
  const { counts, mediaPaths } = await checkDatabase(core, folder.pathOf(DATABASE_PATH));
  const onlyVerify = (entry: ZipEntry) => entry.read((bytes) => advance(bytes.length));
  await walkMedia((entry) => (onPhone.has(entry.path) ? onlyVerify(entry) : extract(entry)));

  const missingFiles = mediaPaths.filter((path) => !inBackup.has(path)).length;
  return { folder, createdAt, counts, missingFiles, newMedia: fresh.map((entry) => entry.path) };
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

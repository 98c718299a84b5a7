import {
  BACKUP_FORMAT,
  DATABASE_PATH,
  MANIFEST_PATH,
  manifestHeadSchema,
  manifestSchema,
} from "@packages/domain/backup/manifest";
import type { FileReader } from "@packages/platform/files";

import { refusal } from "../refusal";
import { type ZipEntry, openZip } from "./zipFile";

// Room for a quarter of a million files.
const MAX_MANIFEST_BYTES = 32_000_000;

const named = (entries: ZipEntry[], name: string) =>
  entries.filter(({ path }) => `/${path}`.endsWith(`/${name}`));

/** Undefined for anything but JSON. */
async function readJson(entry: ZipEntry): Promise<unknown> {
  if (entry.size > MAX_MANIFEST_BYTES) return undefined;
  const decoder = new TextDecoder();
  let text = "";
  await entry.read((bytes) => {
    text += decoder.decode(bytes, { stream: true });
  });
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A backup that was unzipped and zipped again may sit in a folder, which is its `root`. */
async function findManifest(entries: ZipEntry[]) {
  const databases = named(entries, DATABASE_PATH);
  if (databases.length > 1) throw refusal("backup.several");

  for (const entry of named(entries, MANIFEST_PATH)) {
    const json = await readJson(entry);
    const head = manifestHeadSchema.safeParse(json).data;
    if (!head) continue;
    if (head.format !== BACKUP_FORMAT) throw refusal("backup.newer");
    const manifest = manifestSchema.safeParse(json).data;
    if (!manifest) throw refusal("backup.damaged");
    return { manifest, root: entry.path.slice(0, -MANIFEST_PATH.length) };
  }
  throw refusal(databases.length > 0 ? "backup.damaged" : "backup.notABackup");
}

/** The files that a backup's manifest lists, each matched with the zip's. Others are ignored. */
export async function readArchive(file: FileReader) {
  const zipEntries = await openZip(file);
  const { manifest, root } = await findManifest(zipEntries);
  const byPath = new Map(zipEntries.map((entry) => [entry.path, entry]));

  const entries = manifest.entries.map(({ path, size, crc32 }) => {
    const entry = byPath.get(root + path);
    if (entry?.size !== size || entry.crc32 !== crc32) throw refusal("backup.damaged");
    // A path that is listed twice finds nothing the second time.
    byPath.delete(root + path);
    return { ...entry, path };
  });
  const database = entries.find(({ path }) => path === DATABASE_PATH);
  if (!database) throw refusal("backup.damaged");
  return {
    createdAt: Date.parse(manifest.createdAt),
    database,
    media: entries.filter((entry) => entry !== database),
  };
}

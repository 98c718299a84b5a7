import {
  BACKUP_FORMAT,
  DATABASE_PATH,
  MANIFEST_PATH,
  type ManifestEntry,
  manifestHeadSchema,
  parseManifest,
} from "@packages/domain/backup/manifest";
import { parseJson } from "@packages/domain/text/parseJson";
import { giveWay, mapInTurns } from "@packages/domain/time/giveWay";
import type { FileReader } from "@packages/platform/files";

import { refusal } from "../../lib/refusal";
import type { OnProgress } from "./progress";
import { type ZipEntry, walkZip } from "./walkZip";

// Room for a quarter of a million files.
const MAX_MANIFEST_BYTES = 32_000_000;
// Those files, and the twin that macOS adds to each.
const MAX_ENTRIES = 500_000;
// A backup has one. Each is held in memory, at some kilobytes, until the right one is known.
const MAX_MANIFESTS = 100;

const isNamed = ({ path }: ZipEntry, name: string) => `/${path}`.endsWith(`/${name}`);

/** Equal only for the same name and the same bytes. */
const fingerprint = ({ path, size, crc32 }: ManifestEntry) => `${path} ${size} ${crc32}`;

/** Undefined for anything but JSON. */
async function readJson(entry: ZipEntry): Promise<unknown> {
  if (entry.size > MAX_MANIFEST_BYTES) return undefined;
  const decoder = new TextDecoder();
  let text = "";
  await entry.read((bytes) => {
    text += decoder.decode(bytes, { stream: true });
  });
  await giveWay();
  return parseJson(text);
}

/** Null when it is another app's. */
async function readManifest(entry: ZipEntry) {
  const json = await readJson(entry);
  const head = manifestHeadSchema.safeParse(json).data;
  if (!head) return null;
  if (head.format !== BACKUP_FORMAT) throw refusal("backup.newer");
  const manifest = await parseManifest(json);
  if (!manifest) throw refusal("backup.damaged");
  return manifest;
}

/** Rejects unless the zip holds every file that its manifest lists. Other files are ignored. */
export async function readArchive(file: FileReader, onProgress?: OnProgress) {
  const inZip = new Set<string>();
  const manifests: ZipEntry[] = [];
  const databases: ZipEntry[] = [];
  await walkZip(file, async (entry) => {
    inZip.add(fingerprint(entry));
    if (isNamed(entry, MANIFEST_PATH)) manifests.push(entry);
    if (isNamed(entry, DATABASE_PATH)) databases.push(entry);
    if (databases.length > 1) throw refusal("backup.several");
    if (manifests.length > MAX_MANIFESTS || inZip.size > MAX_ENTRIES)
      throw refusal("backup.notABackup");
    await onProgress?.(0);
  });

  const [database] = databases;
  // A backup that was unzipped and zipped again may sit in a folder.
  const root = database?.path.slice(0, -DATABASE_PATH.length) ?? "";
  const nearest = manifests.find(({ path }) => path === root + MANIFEST_PATH) ?? manifests[0];
  const manifest = nearest && (await readManifest(nearest));
  if (!manifest) throw refusal(database ? "backup.damaged" : "backup.notABackup");

  const listed = new Map<string, string>();
  await mapInTurns(manifest.entries, (entry) => {
    const wanted = root + fingerprint(entry);
    if (!inZip.has(wanted)) throw refusal("backup.damaged");
    listed.set(wanted, entry.path);
  });
  if (!database || listed.get(fingerprint(database)) !== DATABASE_PATH)
    throw refusal("backup.damaged");

  return {
    createdAt: Date.parse(manifest.createdAt),
    database: { ...database, path: DATABASE_PATH },
    media: manifest.entries.filter(({ path }) => path !== DATABASE_PATH),
    walkMedia: (visit: (entry: ZipEntry) => Promise<void>) =>
      walkZip(file, async (entry) => {
        const path = listed.get(fingerprint(entry));
        // Struck off the list, so that an entry which the zip repeats is visited once.
        listed.delete(fingerprint(entry));
        if (path && path !== DATABASE_PATH) await visit({ ...entry, path });
      }),
  };
}

import {
  BACKUP_FORMAT,
  type Counts,
  MANIFEST_PATH,
  type Manifest,
} from "@packages/domain/backup/manifest";
import { giveWay } from "@packages/domain/time/giveWay";
import type { Instant } from "@packages/domain/time/wallTime";
import type { FileWriter, Files } from "@packages/platform/files";
import type { Ports } from "@packages/platform/ports";

import { requireSpace } from "../../store/workFolder";
import { sendNewFile } from "../send/sendFile";
import { createZip } from "./createZip";
import { type OnProgress, trackProgress } from "./progress";
import { sourceOf } from "./zipFile";

/** `from` is a path in the app's folder, and `path` its name in the zip. */
type Contents = {
  createdAt: Instant;
  counts: Counts | null;
  parts: { from: string; path: string }[];
};

/** Writes the zip, one piece of one file at a time. A part whose file is gone is left out and counted. */
async function writeArchive(
  files: Files,
  writer: FileWriter,
  { createdAt, counts, parts }: Contents,
  onProgress?: OnProgress,
): Promise<{ size: number; missingFiles: number }> {
  let expectedSize = 0;
  for (const { from } of parts) {
    expectedSize += (await files.sizeOf(from)) ?? 0;
    await giveWay();
    await onProgress?.(0);
  }
  await requireSpace(files, expectedSize);

  const manifest: Manifest = {
    app: "Shuttertick",
    format: BACKUP_FORMAT,
    createdAt: new Date(createdAt).toISOString(),
    counts,
    entries: [],
  };
  const advance = trackProgress(expectedSize, onProgress);
  let size = 0;
  const zip = createZip(async (bytes) => {
    await writer.write(bytes);
    size += bytes.length;
    await advance(bytes.length);
  }, new Date(createdAt));

  for (const { from, path } of parts) {
    const reader = await files.openReader(from);
    if (!reader) continue;
    try {
      manifest.entries.push(await zip.add(path, reader, await files.checksumOf(from)));
    } finally {
      await reader.close();
    }
    // Its checksum would be wrong, and the whole backup refused when it is needed.
    if ((await files.sizeOf(from)) !== reader.size)
      throw new Error(`${from} is still being written`);
  }
  await giveWay();
  const text = JSON.stringify(manifest, null, 2);
  await giveWay();
  await zip.add(MANIFEST_PATH, sourceOf(new TextEncoder().encode(text)));
  await zip.finish();
  return { size, missingFiles: parts.length - manifest.entries.length };
}

/** Writes a zip and offers it in the share sheet. `name` is without its extension. */
export const shareArchive = (
  ports: Ports,
  name: string,
  contents: Contents,
  onProgress?: OnProgress,
) =>
  sendNewFile(ports, name, "zip", (writer) =>
    writeArchive(ports.files, writer, contents, onProgress),
  );

import type { ManifestEntry } from "@packages/domain/backup/manifest";
import type { FileReader } from "@packages/platform/files";
// This build inflates in plain JavaScript: Hermes has neither WebAssembly nor DecompressionStream.
import {
  ERR_ENCRYPTED,
  type EntryMetaData,
  Reader,
  ZipReader,
  ZipWriter,
  configure,
} from "@zip.js/zip.js/lib/zip-core-native.js";

import { refusal } from "../../lib/refusal";

type Source = Pick<FileReader, "size" | "read">;
type Sink = (bytes: Uint8Array) => void | Promise<void>;

/** `read` rejects unless the bytes have the stated size and checksum. */
export type ZipEntry = ManifestEntry & { read(sink: Sink): Promise<void> };

configure({
  // Tests and the browser then run the same code as a phone.
  useWebWorkers: false,
  useCompressionStream: false,
  // A stored photo fits in one piece, which saves copying it again.
  chunkSize: 2 * 1024 * 1024,
});

// bzip2, LZMA, Zstandard, XZ and PPMd, which zip tools use only when told to.
const UNREAD_COMPRESSIONS = [12, 14, 93, 95, 98];

export const sourceOf = (bytes: Uint8Array): Source => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});

const zipReaderOf = ({ size, read }: Source) =>
  Object.assign(new Reader(null), {
    size,
    // A damaged header can ask for gigabytes.
    readUint8Array: (offset: number, length: number) =>
      read(offset, Math.max(0, Math.min(length, size - offset))),
  });

const describe = (entry: EntryMetaData): ManifestEntry => ({
  // Windows PowerShell zips with backslashes.
  path: entry.filename.replaceAll("\\", "/"),
  size: entry.uncompressedSize,
  crc32: (entry.crc32 ?? 0).toString(16).padStart(8, "0"),
});

/** Streams a zip to `sink`. Entries are stored as they are, since photos don't get any smaller. */
export function createZip(sink: Sink, lastModDate: Date) {
  const options = { level: 0, lastModDate };
  const zip = new ZipWriter(new WritableStream({ write: (bytes) => sink(bytes) }), options);
  return {
    add: async (path: string, source: Source) => describe(await zip.add(path, zipReaderOf(source))),
    finish: async () => void (await zip.close()),
  };
}

export const checksumOf = async (source: Source, sink: Sink): Promise<string> =>
  (await createZip(sink, new Date(0)).add("file", source)).crc32;

/**
 * Visits a zip's files in turn: a list of them would take kilobytes for each. What is wrong with
 * the zip is a refusal, and any other failure stays as it is.
 */
export async function walkZip(
  source: Source,
  visit: (entry: ZipEntry) => Promise<void>,
): Promise<void> {
  const startsLikeZip = "PK".startsWith(String.fromCharCode(...(await source.read(0, 2))));
  let outsideFailure: unknown;

  async function outside<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      outsideFailure = error;
      throw error;
    }
  }
  function explain(error: unknown): never {
    if (outsideFailure) throw outsideFailure;
    if (error instanceof Error && error.message === ERR_ENCRYPTED)
      throw refusal("backup.encrypted");
    throw refusal(startsLikeZip ? "backup.damaged" : "backup.notABackup");
  }

  const reader = zipReaderOf({
    size: source.size,
    read: (offset, length) => outside(() => source.read(offset, length)),
  });
  // zip.js itself rejects a zip with an absolute path or `..` in any name. Its check for
  // overlaps would keep every entry in memory; what may be unpacked is bounded by the manifest.
  const zip = new ZipReader(reader, { checkCrc32: true, checkOverlappingEntry: false });
  try {
    for await (const entry of zip.getEntriesGenerator()) {
      if (entry.directory) continue;
      const read = async (sink: Sink) => {
        if (UNREAD_COMPRESSIONS.includes(entry.compressionMethod))
          throw refusal("backup.compression");
        const stream = new WritableStream({ write: (bytes) => outside(() => sink(bytes)) });
        await entry.getData(stream).catch(explain);
      };
      await outside(() => visit({ ...describe(entry), read }));
    }
  } catch (error) {
    explain(error);
  }
}

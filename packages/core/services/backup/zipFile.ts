import type { ManifestEntry } from "@packages/domain/backup/manifest";
import { giveWay } from "@packages/domain/time/giveWay";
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

export type ZipEntry = ManifestEntry & {
  /** Rejects unless the bytes have the stated size and, unless that is left to the caller, checksum. */
  read(sink: Sink, options?: { checkCrc32: false }): Promise<void>;
};

configure({
  // Tests and the browser then run the same code as a phone.
  useWebWorkers: false,
  useCompressionStream: false,
});

/** Large pieces are copied fastest. But while JavaScript inflates or sums one, a tap has to wait. */
const choosePieces = (isOnlyCopied: boolean) =>
  configure({ chunkSize: (isOnlyCopied ? 2048 : 8) * 1024 });

// bzip2, LZMA, Zstandard, XZ and PPMd, which zip tools use only when told to.
const UNREAD_COMPRESSIONS = [12, 14, 93, 95, 98];

export const sourceOf = (bytes: Uint8Array): Source => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});

const zipReaderOf = ({ size, read }: Source) =>
  Object.assign(new Reader(null), {
    size,
    async readUint8Array(offset: number, length: number) {
      await giveWay();
      // A damaged header can ask for gigabytes.
      return read(offset, Math.max(0, Math.min(length, size - offset)));
    },
  });

/** As the manifest has it. */
export const checksumText = (crc32: number): string => crc32.toString(16).padStart(8, "0");

const describe = (entry: EntryMetaData): ManifestEntry => ({
  // Windows PowerShell zips with backslashes.
  path: entry.filename.replaceAll("\\", "/"),
  size: entry.uncompressedSize,
  crc32: checksumText(entry.crc32 ?? 0),
});

/** Streams a zip to `sink`. Entries are stored as they are, since photos don't get any smaller. */
export function createZip(sink: Sink, lastModDate: Date) {
  const options = { level: 0, lastModDate };
  const zip = new ZipWriter(new WritableStream({ write: (bytes) => sink(bytes) }), options);
  return {
    /** Without `crc32`, it is worked out in JavaScript, which is slow on a phone. */
    async add(path: string, source: Source, crc32?: number) {
      choosePieces(crc32 !== undefined);
      const known = {
        passThrough: true,
        compressionMethod: 0,
        uncompressedSize: source.size,
        crc32,
      };
      return describe(await zip.add(path, zipReaderOf(source), crc32 === undefined ? {} : known));
    },
    finish: async () => void (await zip.close(undefined, { onprogress: giveWay })),
  };
}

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
      await giveWay();
      if (entry.directory) continue;
      const read: ZipEntry["read"] = async (sink, options) => {
        if (UNREAD_COMPRESSIONS.includes(entry.compressionMethod))
          throw refusal("backup.compression");
        choosePieces(entry.compressionMethod === 0 && options?.checkCrc32 === false);
        const stream = new WritableStream({ write: (bytes) => outside(() => sink(bytes)) });
        await entry.getData(stream, options).catch(explain);
      };
      await outside(() => visit({ ...describe(entry), read }));
    }
  } catch (error) {
    explain(error);
  }
}

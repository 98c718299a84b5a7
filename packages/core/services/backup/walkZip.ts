import type { ManifestEntry } from "@packages/domain/backup/manifest";
import { giveWay } from "@packages/domain/time/giveWay";
import { ERR_ENCRYPTED, ZipReader } from "@zip.js/zip.js/lib/zip-core-native.js";

import { refusal } from "../../lib/refusal";
import { type Sink, type Source, describeEntry, inSmallPieces, zipReaderOf } from "./zipFile";

export type ZipEntry = ManifestEntry & {
  /** Rejects unless the bytes have the stated size and, unless that is left to the caller, checksum. */
  read(sink: Sink, options?: { checkCrc32: false }): Promise<void>;
};

// bzip2, LZMA, Zstandard, XZ and PPMd, which zip tools use only when told to.
const UNREAD_COMPRESSIONS = [12, 14, 93, 95, 98];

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
        const stream = new WritableStream({ write: (bytes) => outside(() => sink(bytes)) });
        const unpack = () => entry.getData(stream, options).catch(explain);
        const isOnlyCopied = entry.compressionMethod === 0 && options?.checkCrc32 === false;
        await (isOnlyCopied ? unpack() : inSmallPieces(unpack));
      };
      await outside(() => visit({ ...describeEntry(entry), read }));
    }
  } catch (error) {
    explain(error);
  }
}

import type { ManifestEntry } from "@packages/domain/backup/manifest";
import { giveWay } from "@packages/domain/time/giveWay";
import type { FileReader } from "@packages/platform/files";
// This build inflates in plain JavaScript: Hermes has neither WebAssembly nor DecompressionStream.
import { type EntryMetaData, Reader, configure } from "@zip.js/zip.js/lib/zip-core-native.js";

export type Source = Pick<FileReader, "size" | "read">;
export type Sink = (bytes: Uint8Array) => void | Promise<void>;

// Large pieces are copied fastest.
const COPIED_BYTES = 2048 * 1024;
const COMPUTED_BYTES = 8 * 1024;

configure({
  // Tests and the browser then run the same code as a phone.
  useWebWorkers: false,
  useCompressionStream: false,
  chunkSize: COPIED_BYTES,
});

/**
 * For an entry that JavaScript inflates or sums, since a tap has to wait for each piece.
 * zip.js has only one size for all its readers and writers.
 */
export function inSmallPieces<Result>(work: () => Promise<Result>): Promise<Result> {
  configure({ chunkSize: COMPUTED_BYTES });
  return work().finally(() => configure({ chunkSize: COPIED_BYTES }));
}

export const sourceOf = (bytes: Uint8Array): Source => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});

export const zipReaderOf = ({ size, read }: Source) =>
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

export const describeEntry = (entry: EntryMetaData): ManifestEntry => ({
  // Windows PowerShell zips with backslashes.
  path: entry.filename.replaceAll("\\", "/"),
  size: entry.uncompressedSize,
  crc32: checksumText(entry.crc32 ?? 0),
});

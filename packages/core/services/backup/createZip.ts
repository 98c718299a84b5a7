import { joinBytes } from "@packages/domain/bytes/joinBytes";
import { giveWay } from "@packages/domain/time/giveWay";
import { ZipWriter } from "@zip.js/zip.js/lib/zip-core-native.js";

import { ZIP64_END_BYTES, zipEnd } from "./zipEnd";
import { type Sink, type Source, describeEntry, inSmallPieces, zipReaderOf } from "./zipFile";

// Closing a writer goes through all its entries in one step, and it keeps kilobytes for each.
const ENTRIES_IN_A_PART = 500;

/** A writer for the entries from `offset` on. */
function startPart(sink: Sink, offset: number, lastModDate: Date) {
  let target = sink;
  const stream = new WritableStream({ write: (bytes) => target(bytes) });
  const writer = new ZipWriter(stream, { level: 0, lastModDate, offset });

  /** Gives their part of the central directory, instead of writing it. */
  async function close(): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    target = (bytes) => void pieces.push(bytes);
    await writer.close(undefined, { zip64: true, onprogress: giveWay });
    return joinBytes(pieces).subarray(0, -ZIP64_END_BYTES);
  }
  return { writer, close };
}

/** Streams a zip to `sink`. Entries are stored as they are, since photos don't get any smaller. */
export function createZip(sink: Sink, lastModDate: Date) {
  let [written, count] = [0, 0];
  const directories: Uint8Array[] = [];
  function write(bytes: Uint8Array) {
    written += bytes.length;
    return sink(bytes);
  }
  let part = startPart(write, 0, lastModDate);

  return {
    /** Without `crc32`, it is worked out in JavaScript, which is slow on a phone. */
    async add(path: string, source: Source, crc32?: number) {
      if (count > 0 && count % ENTRIES_IN_A_PART === 0) {
        directories.push(await part.close());
        part = startPart(write, written, lastModDate);
      }
      count += 1;
      const reader = zipReaderOf(source);
      if (crc32 === undefined)
        return describeEntry(await inSmallPieces(() => part.writer.add(path, reader)));
      const known = {
        passThrough: true,
        compressionMethod: 0,
        uncompressedSize: source.size,
        crc32,
      };
      return describeEntry(await part.writer.add(path, reader, known));
    },
    async finish(): Promise<void> {
      directories.push(await part.close());
      const offset = written;
      for (const directory of directories) await write(directory);
      await write(zipEnd({ count, offset, size: written - offset }));
    },
  };
}

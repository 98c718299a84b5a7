import { crc32 } from "node:zlib";

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js";
import { expect, it } from "vitest";

import { createZip } from "./createZip";
import { ZIP64_END_BYTES, zipEnd } from "./zipEnd";
import { sourceOf } from "./zipFile";

const lastModDate = new Date("2027-01-07T08:30Z");

it("a zip that is written in parts is the one that a single writer makes", async () => {
  const pieces = [];
  const inParts = createZip((bytes) => void pieces.push(bytes), lastModDate);
  const whole = new ZipWriter(new Uint8ArrayWriter(), { level: 0, lastModDate });
  for (let index = 0; index < 1001; index++) {
    const [path, bytes] = [`media/${index}.jpg`, new TextEncoder().encode(`Photo ${index}`)];
    await inParts.add(path, sourceOf(bytes), crc32(bytes));
    await whole.add(path, new Uint8ArrayReader(bytes), {
      passThrough: true,
      compressionMethod: 0,
      uncompressedSize: bytes.length,
      crc32: crc32(bytes),
    });
  }
  await inParts.finish();
  expect(Buffer.concat(pieces).equals(await whole.close())).toBe(true);
});

it("past 4 GiB, a zip ends as zip.js ends it", async () => {
  const start = 5 * 2 ** 30;
  const writer = new ZipWriter(new Uint8ArrayWriter(), { offset: start });
  await writer.add("empty");
  const bytes = Buffer.from(await writer.close());
  const [directoryAt, endAt] = [bytes.indexOf("PK\x01\x02"), bytes.length - ZIP64_END_BYTES];
  const end = zipEnd({ count: 1, offset: start + directoryAt, size: endAt - directoryAt });
  expect(Buffer.from(end)).toEqual(bytes.subarray(endAt));
});

it("from 65,535 files on, a zip ends as Zip64", () => {
  const endOf = (count) => Buffer.from(zipEnd({ count, offset: 9e6, size: 6e6 }));
  expect(endOf(65_534).readUInt16LE(10)).toBe(65_534);
  expect(endOf(65_535).readBigUInt64LE(32)).toBe(65_535n);
});

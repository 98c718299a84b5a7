import fs from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { crc32 } from "node:zlib";

import type { Files } from "@packages/platform/files";

type NodeFiles = Files & { freeBytesNow(): number; setFreeBytes(bytes: number): void };

const piece = Buffer.alloc(256 * 1024);

/** Piece by piece, as on a phone, so that a backup's memory can be measured. */
function checksumOf(path: string): number {
  const file = fs.openSync(path, "r");
  let sum = 0;
  for (let size = fs.readSync(file, piece); size > 0; size = fs.readSync(file, piece))
    sum = crc32(piece.subarray(0, size), sum);
  fs.closeSync(file);
  return sum;
}

export function hasBytes(path: string, offset: number, bytes: Uint8Array): boolean {
  const file = fs.openSync(path, "r");
  const own = Buffer.alloc(bytes.length);
  const size = fs.readSync(file, own, 0, own.length, offset);
  fs.closeSync(file);
  return own.subarray(0, size).equals(bytes);
}

/** Real files under `root`, with a free space that tests set. Like a phone's, its calls block. */
export function createNodeFiles(root: string): NodeFiles {
  let free = 64 * 1024 ** 3;
  const at = (path: string) => join(root, path);
  const prepared = (path: string) => {
    fs.mkdirSync(dirname(at(path)), { recursive: true });
    return at(path);
  };
  const sizeOf = (path: string) => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null;

  return {
    adopt: async (uri, path) => fs.renameSync(fileURLToPath(uri), prepared(path)),
    uriOf: async (path) => (fs.existsSync(at(path)) ? pathToFileURL(at(path)).href : null),
    sizeOf: async (path) => sizeOf(path),
    checksumOf: async (path) => checksumOf(at(path)),
    hasBytes: async (path, offset, bytes) => hasBytes(at(path), offset, bytes),
    async openReader(path) {
      const size = sizeOf(path);
      if (size === null) return null;
      const file = fs.openSync(at(path), "r");
      return {
        size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(file, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(file),
      };
    },
    async openWriter(path) {
      const file = fs.openSync(prepared(path), "w");
      return {
        write: async (bytes, offset) => void fs.writeSync(file, bytes, 0, bytes.length, offset),
        close: async () => fs.closeSync(file),
      };
    },
    move: async (from, to) => fs.renameSync(at(from), prepared(to)),
    async list(folder) {
      const entries = fs.existsSync(at(folder))
        ? fs.readdirSync(at(folder), { withFileTypes: true })
        : [];
      return entries.filter((entry) => entry.isFile()).map((entry) => `${folder}/${entry.name}`);
    },
    remove: async (path) => fs.rmSync(at(path), { recursive: true, force: true }),
    async discard(uri) {
      const file = fileURLToPath(uri);
      if (!file.startsWith(root)) fs.rmSync(file, { force: true });
    },
    folderBytes: async (folder) =>
      (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []).reduce(
        (bytes, name) => bytes + (sizeOf(`${folder}/${name}`) ?? 0),
        0,
      ),
    freeBytes: async () => free,
    freeBytesNow: () => free,
    setFreeBytes(bytes) {
      free = bytes;
    },
  };
}

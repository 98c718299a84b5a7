import { existsSync, statSync } from "node:fs";
import { mkdir, open, readdir, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { Files } from "@packages/platform/files";

/** Real files under `root`, with a free space that tests set. */
export function createNodeFiles(root: string): Files & { setFreeBytes(bytes: number): void } {
  let free = 64 * 1024 ** 3;
  const at = (path: string) => join(root, path);
  const prepared = async (path: string) => {
    await mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  };
  const sizeOf = (path: string) => statSync(at(path), { throwIfNoEntry: false })?.size ?? null;

  return {
    adopt: async (uri, path) => rename(fileURLToPath(uri), await prepared(path)),
    uriOf: async (path) => (existsSync(at(path)) ? pathToFileURL(at(path)).href : null),
    sizeOf: async (path) => sizeOf(path),
    async openReader(path) {
      const size = sizeOf(path);
      if (size === null) return null;
      const handle = await open(at(path));
      return {
        size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(
            new Uint8Array(length),
            0,
            length,
            offset,
          );
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(path) {
      const handle = await open(await prepared(path), "w");
      return {
        write: async (bytes, offset) => void (await handle.write(bytes, 0, bytes.length, offset)),
        close: () => handle.close(),
      };
    },
    move: async (from, to) => rename(at(from), await prepared(to)),
    async list(folder) {
      const entries = existsSync(at(folder))
        ? await readdir(at(folder), { withFileTypes: true })
        : [];
      return entries.filter((entry) => entry.isFile()).map((entry) => `${folder}/${entry.name}`);
    },
    remove: (path) => rm(at(path), { recursive: true, force: true }),
    discard: (uri) => rm(fileURLToPath(uri), { force: true }),
    freeBytes: async () => free,
    setFreeBytes(bytes) {
      free = bytes;
    },
  };
}

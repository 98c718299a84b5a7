import type { FileReader, Files } from "@packages/platform/files";
import crc32 from "crc-32";

const LOW_BYTES = 1024 * 1024;
// Chromium's own copy of a file that is open for writing.
const BEING_WRITTEN = ".crswap";

// Every current browser has `move`; TypeScript's types lack it.
type MovableHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotFoundError") return null;
  throw error;
}

async function folderAt(names: string[], create: boolean) {
  let folder = await navigator.storage.getDirectory();
  for (const name of ["documents", ...names])
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false) {
  const names = path.split("/");
  const name = names.pop() ?? "";
  return { folder: await folderAt(names, create), name };
}

async function handleAt(path: string, create = false) {
  const { folder, name } = await locate(path, create);
  return folder.getFileHandle(name, { create });
}

const fileAt = (path: string) =>
  handleAt(path)
    .then((handle) => handle.getFile())
    .catch(nullIfMissing);

async function store(path: string, content: Blob): Promise<void> {
  await content.stream().pipeTo(await (await handleAt(path, true)).createWritable());
}

export const readerOf = (file: Blob): FileReader => ({
  size: file.size,
  read: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  close: async () => {},
});

/** The app's folder, in the browser's private file system. */
export function createBrowserFiles(isStorageLow: () => boolean): Files {
  const addresses = new Map<string, string>();

  async function remove(path: string): Promise<void> {
    for (const known of addresses.keys())
      if (`${known}/`.startsWith(`${path}/`)) addresses.delete(known);
    await locate(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(nullIfMissing);
  }

  return {
    remove,
    async adopt(uri, path) {
      await store(path, await (await fetch(uri)).blob());
      addresses.delete(path);
    },
    discard: async () => {},
    async uriOf(path) {
      const file = addresses.has(path) ? null : await fileAt(path);
      if (file) addresses.set(path, URL.createObjectURL(file));
      return addresses.get(path) ?? null;
    },
    sizeOf: async (path) => (await fileAt(path))?.size ?? null,
    async checksumOf(path) {
      const file = await (await handleAt(path)).getFile();
      return crc32.buf(new Uint8Array(await file.arrayBuffer())) >>> 0;
    },
    async hasBytes(path, offset, bytes) {
      const file = await (await handleAt(path)).getFile();
      const own = new Uint8Array(await file.slice(offset, offset + bytes.length).arrayBuffer());
      return bytes.every((byte, index) => byte === own[index]);
    },
    async openReader(path) {
      const file = await fileAt(path);
      return file && readerOf(file);
    },
    async openWriter(path) {
      const stream = await (await handleAt(path, true)).createWritable();
      let end = 0;
      return {
        write(bytes, position = end) {
          end = Math.max(end, position + bytes.length);
          return stream.write({ type: "write", position, data: bytes as Uint8Array<ArrayBuffer> });
        },
        async close() {
          await stream.close();
          addresses.delete(path);
        },
      };
    },
    async move(from, to) {
      const { folder, name } = await locate(to, true);
      await ((await handleAt(from)) as MovableHandle).move(folder, name);
      addresses.delete(from);
      addresses.delete(to);
    },
    async list(path) {
      const paths: string[] = [];
      const folder = await folderAt(path.split("/"), false).catch(nullIfMissing);
      for await (const entry of folder?.values() ?? [])
        if (entry.kind === "file" && !entry.name.endsWith(BEING_WRITTEN))
          paths.push(`${path}/${entry.name}`);
      return paths;
    },
    async folderBytes(path) {
      let bytes = 0;
      const folder = await folderAt(path.split("/"), false).catch(nullIfMissing);
      for await (const name of folder?.keys() ?? [])
        bytes += (await fileAt(`${path}/${name}`))?.size ?? 0;
      return bytes;
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return isStorageLow() ? LOW_BYTES : quota - usage;
    },
  };
}

import type { FileReader, Files } from "@packages/platform/files";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import { fileFacts } from "../../modules/file-facts";

const fileAt = (path: string) => new File(Paths.document, path);

function prepared(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const existing = (path: string) => {
  const file = fileAt(path);
  return file.exists ? file : null;
};

async function sizesIn(folder: string): Promise<Record<string, number>> {
  const directory = new Directory(Paths.document, folder);
  return directory.exists ? fileFacts().sizesIn(directory.uri) : {};
}

const NEARLY_FULL_BYTES = 20_000_000;

/** iOS reports a full disk only in words, and in the app's language. */
function namingFullDisk(write: () => void): void {
  try {
    write();
  } catch (cause) {
    throw Paths.availableDiskSpace < NEARLY_FULL_BYTES ? new Error("ENOSPC", { cause }) : cause;
  }
}

export function readerOf(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

export const createFiles = (): Files => ({
  adopt: async (uri, path) => new File(uri).move(prepared(path)),
  async discard(uri) {
    const file = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
    if (file?.exists) file.delete();
  },
  uriOf: async (path) => existing(path)?.uri ?? null,
  sizeOf: async (path) => existing(path)?.size ?? null,
  checksumOf: (path) => fileFacts().crc32Of(fileAt(path).uri),
  hasBytes: (path, offset, bytes) => fileFacts().hasBytes(fileAt(path).uri, offset, bytes),
  async openReader(path) {
    const file = existing(path);
    return file && readerOf(file);
  },
  async openWriter(path) {
    const file = prepared(path);
    namingFullDisk(() => file.create({ overwrite: true }));
    const handle = file.open(FileMode.ReadWrite);
    let end = 0;
    return {
      async write(bytes, offset = end) {
        handle.offset = offset;
        namingFullDisk(() => handle.writeBytes(bytes));
        end = Math.max(end, offset + bytes.length);
      },
      close: async () => handle.close(),
    };
  },
  move: async (from, to) => fileAt(from).move(prepared(to), { overwrite: true }),
  list: async (folder) => Object.keys(await sizesIn(folder)).map((name) => `${folder}/${name}`),
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? new Directory(Paths.document, path) : fileAt(path)).delete();
  },
  folderBytes: async (folder) =>
    Object.values(await sizesIn(folder)).reduce((sum, size) => sum + size, 0),
  freeBytes: async () => Paths.availableDiskSpace,
});

import assert from "node:assert/strict";
import fs from "node:fs";
import { dirname, join } from "node:path";

import { NativeError } from "../host/bridge";
import { expoModule } from "../host/define";
import { SharedObject } from "../host/expoClasses";
import { pathOf, uriOf } from "./fileUris";

type Options = { overwrite?: boolean; intermediates?: boolean; idempotent?: boolean };

const statOf = (uri: string) =>
  fs.statSync(pathOf(uri.replace(/\/$/, "")), { throwIfNoEntry: false });

export function onDisk<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw new NativeError("ERR_UNEXPECTED", String(error));
  }
}

export default expoModule("FileSystem", (phone) => {
  class FileSystemFileHandle extends SharedObject {
    offset = 0;
    #descriptor: number;

    constructor(uri: string, mode: string) {
      super();
      assert(uri.startsWith("file:"), "A lent file may be a pipe, so it has to be copied first");
      this.#descriptor = onDisk(() => fs.openSync(pathOf(uri), mode === "r" ? "r" : "r+"));
    }
    readBytes(length: number) {
      const bytes = new Uint8Array(length);
      const count = onDisk(() => fs.readSync(this.#descriptor, bytes, 0, length, this.offset));
      this.offset += count;
      return bytes.subarray(0, count);
    }
    writeBytes(bytes: Uint8Array) {
      if (phone.files.freeBytesNow() < bytes.length)
        throw new NativeError("ERR_UNEXPECTED", "The volume is out of space");
      this.offset += onDisk(() => fs.writeSync(this.#descriptor, bytes, 0, null, this.offset));
    }
    close() {
      onDisk(() => fs.closeSync(this.#descriptor));
      this.#descriptor = -1;
    }
  }

  class FileSystemPath extends SharedObject {
    constructor(public uri: string) {
      super();
    }
    validatePath() {}
    delete() {
      if (!statOf(this.uri)) throw new NativeError("ERR_UNABLE_TO_DELETE", "path does not exist");
      fs.rmSync(pathOf(this.uri), { recursive: true });
    }
  }

  /** Where a new file may go. No missing folder is made for it. */
  function vacantPath({ uri }: FileSystemPath, { overwrite }: Options = {}): string {
    if (statOf(uri) && !overwrite) throw new NativeError("ERR_FILE_ALREADY_EXISTS", uri);
    return pathOf(uri);
  }

  class FileSystemFile extends FileSystemPath {
    get exists() {
      return statOf(this.uri)?.isFile() ?? false;
    }
    get size() {
      return statOf(this.uri)?.size ?? null;
    }
    get type() {
      return this.uri.endsWith(".pdf") ? "application/pdf" : null;
    }
    get lastModified() {
      const writtenAt = statOf(this.uri)?.mtimeMs;
      return writtenAt ? phone.clock.now() - (Date.now() - writtenAt) : null;
    }
    create(options?: Options) {
      const path = vacantPath(this, options);
      if (options?.intermediates) fs.mkdirSync(dirname(path), { recursive: true });
      onDisk(() => fs.writeFileSync(path, ""));
    }
    open(mode = "rw") {
      return new FileSystemFileHandle(this.uri, mode);
    }
    async copy(to: FileSystemFile, options?: Options) {
      const path = vacantPath(to, options);
      onDisk(() => fs.copyFileSync(pathOf(this.uri), path));
    }
    async move(to: FileSystemFile, options?: Options) {
      const path = vacantPath(to, options);
      onDisk(() => fs.renameSync(pathOf(this.uri), path));
      this.uri = to.uri;
    }
  }

  class FileSystemDirectory extends FileSystemPath {
    constructor(uri: string) {
      super(uri.replace(/\/?$/, "/"));
    }
    get exists() {
      return statOf(this.uri)?.isDirectory() ?? false;
    }
    get size() {
      const names = fs.readdirSync(pathOf(this.uri), { recursive: true, encoding: "utf8" });
      return names.reduce((sum, name) => sum + fs.statSync(join(pathOf(this.uri), name)).size, 0);
    }
    create(options?: Options) {
      if (this.exists && options?.idempotent) return;
      const path = vacantPath(this, options);
      onDisk(() => fs.mkdirSync(path, { recursive: options?.intermediates }));
    }
    listAsRecords() {
      const entries = onDisk(() => fs.readdirSync(pathOf(this.uri), { withFileTypes: true }));
      return entries.map((entry) => ({
        isDirectory: entry.isDirectory(),
        uri: uriOf(join(pathOf(this.uri), entry.name)),
      }));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemFileHandle,
    documentDirectory: uriOf(`${phone.folders.documents}/`),
    cacheDirectory: uriOf(`${phone.folders.cache}/`),
    get availableDiskSpace() {
      return phone.files.freeBytesNow();
    },
    info: (uri: string) => ({
      exists: statOf(uri) !== undefined,
      isDirectory: statOf(uri)?.isDirectory() ?? null,
    }),
  };
});

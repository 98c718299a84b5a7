import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { isAbsolute, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { Device } from "../host/device";

const PROVIDER = "content://other.app";

export const uriOf = (path: string): string => pathToFileURL(path).href;

/** Expo takes a bare path for an address too. */
export const pathOf = (uri: string): string =>
  isAbsolute(uri) ? uri : fileURLToPath(uri.replace(PROVIDER, "file://"));

/** How Android names a file that another app only lends. */
export const lent = (uri: string): string => uri.replace("file://", PROVIDER);

/** Writes a file under a new name, and gives its address. */
export function writeInto(folder: string, extension: string, content: string | Uint8Array): string {
  mkdirSync(folder, { recursive: true });
  const path = join(folder, `${randomUUID()}.${extension}`);
  writeFileSync(path, content);
  return uriOf(path);
}

export const cacheFolder = (phone: Device, name: string): string => join(phone.folders.cache, name);

import { readFileSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { crc32 } from "node:zlib";

import { hasBytes } from "../../nodeFiles";
import { expoModule } from "../host/define";
import { onDisk } from "./fileSystem";
import { pathOf } from "./fileUris";

export default expoModule("FileFacts", () => ({
  crc32Of: async (uri: string) => onDisk(() => crc32(readFileSync(pathOf(uri)))),
  hasBytes: async (uri: string, offset: number, bytes: Uint8Array) =>
    onDisk(() => hasBytes(pathOf(uri), offset, bytes)),
  sizesIn: async (uri: string) =>
    Object.fromEntries(
      readdirSync(pathOf(uri), { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => [name, statSync(join(pathOf(uri), name)).size]),
    ),
}));

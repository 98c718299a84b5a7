import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";

import {
  TextReader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from "@zip.js/zip.js";
import { buildSync } from "esbuild";

// Inflates a zip and stores its files in a new one, with the polyfills of Expo and React Native.
const ON_THE_PHONE = `
  import { AbortController } from "abort-controller/dist/abort-controller";
  import { TextDecoder } from "expo/src/winter/TextDecoder";
  import { createZip } from "./packages/core/services/backup/createZip";
  import { walkZip } from "./packages/core/services/backup/walkZip";
  import { sourceOf } from "./packages/core/services/backup/zipFile";

  Object.assign(globalThis, { AbortController, TextDecoder });
  const into = (all) => (bytes) => bytes.forEach((byte) => all.push(byte));

  globalThis.repack = async (bytes) => {
    const repacked = [];
    const zip = createZip(into(repacked), new Date());
    await walkZip(sourceOf(Uint8Array.from(bytes)), async (entry) => {
      const content = [];
      await entry.read(into(content));
      await zip.add(entry.path, sourceOf(Uint8Array.from(content)));
    });
    await zip.finish();
    return repacked;
  };`;

/** Runs the zip code with only a phone's globals: no Blob, Worker, WebAssembly or DecompressionStream. */
export async function checkZipOnPhone(): Promise<void> {
  const text = Array.from({ length: 100_000 }, (_, line) => `Line ${line}`).join("\n");
  const deflating = new ZipWriter(new Uint8ArrayWriter());
  await deflating.add("Größe/lines.txt", new TextReader(text));

  const stdin = { contents: ON_THE_PHONE, resolveDir: process.cwd() };
  const [bundle] = buildSync({ stdin, bundle: true, write: false, logLevel: "error" }).outputFiles;
  const streams = readFileSync("node_modules/expo/virtual/streams.js", "utf8");
  const script = [
    "delete globalThis.WebAssembly; delete globalThis.SharedArrayBuffer",
    streams,
    bundle?.text,
    "repack(deflated)",
  ].join("\n;");
  const globals = { TextEncoder, setTimeout, clearTimeout, queueMicrotask, performance };
  const repacked = await runInNewContext(script, { ...globals, deflated: await deflating.close() });

  const reader = new ZipReader(new Uint8ArrayReader(Uint8Array.from(repacked)), {
    checkCrc32: true,
  });
  const [entry] = await reader.getEntries();
  assert(entry?.filename === "Größe/lines.txt" && !entry.directory, "The zip lost its file");
  assert.equal(Buffer.from(await entry.arrayBuffer()).toString(), text);
}

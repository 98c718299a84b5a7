import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { prepareZXingModule } from "zxing-wasm/reader";

import { ZXING_FILE, decodeCodes } from "./decodeCodes";

const wasm = readFileSync(
  createRequire(import.meta.url).resolve(`zxing-wasm/reader/${ZXING_FILE}`),
);
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** The browser build's code reader, in Node. It is quick, so its results are not cached. */
export const readCodes = decodeCodes;

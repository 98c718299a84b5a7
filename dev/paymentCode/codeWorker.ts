import type { CodeReader } from "@packages/platform/codeReader";
import { expose } from "comlink";
import { prepareZXingModule } from "zxing-wasm/reader";

import { ENGINE_PATH } from "../recognition/engineFiles";
import { ZXING_FILE, decodeCodes } from "./decodeCodes";

prepareZXingModule({ overrides: { locateFile: () => `${ENGINE_PATH}/${ZXING_FILE}` } });

expose({ read: async (uri) => decodeCodes(await (await fetch(uri)).blob()) } satisfies CodeReader);

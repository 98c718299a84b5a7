import { prepareZXingModule } from "zxing-wasm/reader";

import { ENGINE_PATH } from "../recognition/engineFiles";
import { ZXING_FILE, decodeCodes } from "./decodeCodes";

prepareZXingModule({ overrides: { locateFile: () => `${ENGINE_PATH}/${ZXING_FILE}` } });

const read = async (uri: string) => decodeCodes(await (await fetch(uri)).blob());

self.onmessage = async ({ data, ports: [port] }: MessageEvent<string>) =>
  port?.postMessage(await read(data).catch((error) => new Error(String(error))));

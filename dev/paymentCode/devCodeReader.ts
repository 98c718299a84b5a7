import type { CodeReader } from "@packages/platform/codeReader";

import { workerOnDemand } from "../recognition/workerOnDemand";

const inWorker = workerOnDemand<CodeReader>("codeWorker.js");

export const devCodeReader: CodeReader = { read: (uri) => inWorker((zxing) => zxing.read(uri)) };

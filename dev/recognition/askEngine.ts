import { proxy } from "comlink";

import type { Engine, EngineRequest } from "./engineWorker";
import { workerOnDemand } from "./workerOnDemand";

const inWorker = workerOnDemand<Engine>("engineWorker.js");

export const askEngine = (request: EngineRequest, onProgress = (_share: number) => {}) =>
  inWorker((recognize) => recognize(request, proxy(onProgress)));

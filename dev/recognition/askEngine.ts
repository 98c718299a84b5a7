import type { FoundText } from "@packages/domain/attachment/readingOrder";

import { ENGINE_PATH } from "./engineFiles";
import type { EngineReply, EngineRequest } from "./engineWorker";

function startEngine() {
  const worker = new Worker(`${ENGINE_PATH}/engineWorker.js`, { type: "module" });
  const crash = new Promise<never>((_, reject) => {
    worker.onerror = ({ message = "Text recognition did not load" }) => {
      // The next photo gets a fresh start.
      worker.terminate();
      engine = undefined;
      reject(new Error(message));
    };
  });
  return { worker, crash };
}

let engine: { worker: Worker; crash: Promise<never> } | undefined;

/** The engine runs in a worker, so that the screen stays smooth. */
export async function askEngine(
  request: EngineRequest,
  onProgress?: (share: number) => void,
): Promise<FoundText[]> {
  engine ??= startEngine();
  const { port1, port2 } = new MessageChannel();
  const answer = new Promise<FoundText[]>((resolve, reject) => {
    port1.onmessage = ({ data }: MessageEvent<EngineReply>) => {
      if ("progress" in data) onProgress?.(data.progress);
      else if ("found" in data) resolve(data.found);
      else reject(new Error(data.error));
    };
  });
  engine.worker.postMessage(request, [port2]);
  return Promise.race([answer, engine.crash]).finally(() => port1.close());
}

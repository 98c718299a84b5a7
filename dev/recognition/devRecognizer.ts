import type { RecognizedLine } from "@packages/domain/attachment/recognizedLine";
import type { Recognizer } from "@packages/platform/recognizer";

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

async function ask(request: EngineRequest): Promise<RecognizedLine[]> {
  engine ??= startEngine();
  const { port1, port2 } = new MessageChannel();
  const answer = new Promise<EngineReply>((resolve) => {
    port1.onmessage = ({ data }) => resolve(data);
  });
  engine.worker.postMessage(request, [port2]);
  const reply = await Promise.race([answer, engine.crash]).finally(() => port1.close());
  if ("error" in reply) throw new Error(reply.error);
  return reply.lines;
}

/** Real text recognition, in a worker so that the screen stays smooth. */
export const devRecognizer: Recognizer = {
  async warmUp(locale) {
    await ask({ locale }).catch(() => {});
  },
  recognize: ({ uri }, locale) => ask({ uri, locale }),
};

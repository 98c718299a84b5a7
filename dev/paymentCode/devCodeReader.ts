import type { CodeReader } from "@packages/platform/codeReader";

import { ENGINE_PATH } from "../recognition/engineFiles";

let worker: Worker | undefined;

/** ZXing, in a worker so that the screen stays smooth. */
export const devCodeReader: CodeReader = {
  read: (uri) =>
    new Promise((resolve, reject) => {
      worker ??= new Worker(`${ENGINE_PATH}/codeWorker.js`, { type: "module" });
      worker.addEventListener("error", () => {
        worker = undefined;
        reject(new Error("The code reader did not load"));
      });
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => (data instanceof Error ? reject(data) : resolve(data));
      worker.postMessage(uri, [port2]);
    }),
};

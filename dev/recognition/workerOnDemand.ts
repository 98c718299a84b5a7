import { type Remote, wrap } from "comlink";

import { ENGINE_PATH } from "./engineFiles";

/** Engines run in workers, so that the screen stays smooth. One that crashed starts anew. */
export function workerOnDemand<Api>(file: string) {
  let running: { api: Remote<Api>; crash: Promise<never> } | undefined;

  function start() {
    const worker = new Worker(`${ENGINE_PATH}/${file}`, { type: "module" });
    const crash = new Promise<never>((_, reject) => {
      worker.onerror = ({ message = `${file} did not load` }) => {
        worker.terminate();
        running = undefined;
        reject(new Error(message));
      };
    });
    return { api: wrap<Api>(worker), crash };
  }

  return <Answer>(ask: (api: Remote<Api>) => Promise<Answer>): Promise<Answer> => {
    running ??= start();
    return Promise.race([ask(running.api), running.crash]);
  };
}

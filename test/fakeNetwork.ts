import { createEmitter } from "@packages/core/lib/emitter";
import { requestOver } from "@packages/core/services/share/requestOver";
import type { Network } from "@packages/platform/network";

type Internet = (request: Request) => Response | Promise<Response>;

export type FakeNetwork = Network & {
  /** Chooses what answers the phone's requests. At first nothing does. */
  routeTo(internet: Internet): void;
  fetch(url: string, init: RequestInit): Promise<Response>;
  isOnline(): boolean;
  /** Going offline also breaks the requests that are under way. */
  setOnline(isOnline: boolean): void;
};

/** What a hotel's Wi-Fi answers to everything until its guest signs in. */
export const hotelPortal: Internet = () =>
  new Response("<h1>Welcome! Enter your room number.</h1>", {
    headers: { "Content-Type": "text/html" },
  });

export function createFakeNetwork(): FakeNetwork {
  const connections = createEmitter();
  let signalLoss = new AbortController();
  let internet: Internet = () => Promise.reject(new Error("Nothing answers"));

  function fetch(url: string, init: RequestInit): Promise<Response> {
    const signal = AbortSignal.any([signalLoss.signal, init.signal as AbortSignal]);
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      signal.addEventListener("abort", reject);
      Promise.resolve(internet(new Request(url, { ...init, signal }))).then(resolve, reject);
    });
  }

  return {
    serverUrl: "https://share.example",
    request: requestOver(fetch),
    fetch,
    isOnline: () => !signalLoss.signal.aborted,
    onConnected: connections.subscribe,
    routeTo(next) {
      internet = next;
    },
    setOnline(isOnline) {
      if (!isOnline) return signalLoss.abort();
      if (!signalLoss.signal.aborted) return;
      signalLoss = new AbortController();
      connections.emit();
    },
  };
}

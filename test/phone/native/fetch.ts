import assert from "node:assert/strict";

import { NativeError } from "../host/bridge";
import { expoModule } from "../host/define";
import { SharedObject } from "../host/expoClasses";

type Init = { method: string; headers: [string, string][] };

export default expoModule("ExpoFetchModule", ({ network }, app) => {
  const replies = new WeakMap<object, Response>();

  class NativeResponse extends SharedObject {
    get status() {
      return replies.get(this)?.status ?? -1;
    }
    get _rawHeaders() {
      return [...(replies.get(this)?.headers ?? [])];
    }
    async text() {
      return replies.get(this)?.text();
    }
  }

  class NativeRequest extends SharedObject {
    readonly #cancelling = new AbortController();

    constructor(private readonly response: NativeResponse) {
      super();
      app.onStop(() => this.#cancelling.abort());
    }
    async start(url: string, { method, headers }: Init, bytes: Uint8Array | null) {
      assert.equal(new URL(url).origin, network.serverUrl, "Only the share server is ever asked");
      const body = bytes && new Uint8Array(bytes);
      try {
        const { signal } = this.#cancelling;
        replies.set(this.response, await network.fetch(url, { method, headers, body, signal }));
      } catch {
        throw new NativeError("ERR_FETCH_UNKNOWN", "The connection was lost");
      }
    }
    async cancel() {
      this.#cancelling.abort();
    }
  }

  return { NativeRequest, NativeResponse };
});

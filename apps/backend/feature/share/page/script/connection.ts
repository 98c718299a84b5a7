import { type Answer, type Fetch, createListClient } from "./listClient";
import type { LiveList } from "./liveList";

// However busy a list is, a page asks once a second, so that a class stays within one allowance.
const LOOK_EVERY_MS = 1000;
// For when the server, or a proxy before it, doesn't let a request wait.
const POLL_EVERY_MS = 3000;

function pauseAfter(answer: Answer, failures: number, elapsedMs: number): number {
  if (answer.kind === "failed") {
    const backoff = Math.min(250 * 2 ** failures, 5000) * (1 + Math.random());
    return Math.max(backoff, answer.retryAfterMs);
  }
  return (answer.kind === "view" && answer.etag ? LOOK_EVERY_MS : POLL_EVERY_MS) - elapsedMs;
}

/** Sends ticks and hears of changes, one request at a time, so that answers come in order. */
export function createConnection(list: LiveList, path: string, send: Fetch) {
  const client = createListClient(path, send);
  let etag: string | null = null;
  let failures = 0;
  let interrupt = () => {};

  /** Null if it was interrupted. */
  const look = () =>
    new Promise<Answer | null>((resolve) => {
      const request = new AbortController();
      interrupt = () => {
        resolve(null);
        request.abort();
      };
      void client.look(etag, request).then(resolve);
    });

  const pause = (milliseconds: number) =>
    new Promise<void>((resolve) => {
      interrupt = resolve;
      setTimeout(resolve, milliseconds);
    });

  return {
    status() {
      if (list.unsent().length > 0) return failures > 0 ? "waiting" : "sending";
      return failures > 0 ? "offline" : "upToDate";
    },

    /** Ends a wait or a pause, because there is a tick to send or the signal may have changed. */
    wake: () => interrupt(),

    /** Calls `onAnswer` after each request, and resolves when the link is gone. */
    async run(onAnswer: () => void): Promise<void> {
      for (;;) {
        const [tick] = list.unsent();
        const start = performance.now();
        const answer = await (tick ? client.sendTick(tick) : look());
        if (!answer) continue;
        if (answer.kind === "gone") return;
        if (answer.kind === "view" || answer.kind === "refused") list.receive(answer, tick);
        if (answer.kind === "view") etag = answer.etag;
        // After a failure, ask without waiting, so that the page knows at once when it is back.
        if (answer.kind === "failed") etag = null;
        failures = answer.kind === "failed" ? failures + 1 : 0;
        onAnswer();
        if (failures > 0 || list.unsent().length === 0)
          await pause(pauseAfter(answer, failures, performance.now() - start));
      }
    },
  };
}

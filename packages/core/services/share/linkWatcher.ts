import { CHECK_EVERY_MS } from "@packages/domain/share/lastCheck";
import type { Clock } from "@packages/platform/clock";

import type { Answer, Seen, ShareClient } from "./shareClient";

// Android sends five requests to a host at a time, and iOS as few as four. A PUT needs one of them.
const WAITING_REQUESTS_MAX = 3;
const POLL_MS = 3000;

export function createLinkWatcher(clock: Clock) {
  let waitingRequests = 0;

  async function ask(client: ShareClient, etag: string | null): Promise<Answer> {
    if (!etag || waitingRequests >= WAITING_REQUESTS_MAX) return client.look(etag);
    waitingRequests += 1;
    const answer = await client.waitForChange(etag);
    waitingRequests -= 1;
    return answer;
  }

  /** Resolves to the first answer that is not what was `seen`. */
  async function nextChange(client: ShareClient, seen: Seen): Promise<Answer> {
    for (;;) {
      const pause = new Promise<void>((resolve) => clock.after(POLL_MS, resolve));
      const answer = await ask(client, seen.etag);
      const isSame =
        answer.kind === "view" && JSON.stringify(answer.view) === JSON.stringify(seen.view);
      if (answer.kind !== "unchanged" && !isSame) return answer;
      await pause;
    }
  }

  /** Time changes what a link should show, too, so a minute without a change also counts as news. */
  return (client: ShareClient, seen: Seen) =>
    new Promise<Answer>((resolve) => {
      const cancel = clock.after(CHECK_EVERY_MS, () => resolve({ kind: "unchanged" }));
      void nextChange(client, seen).then(resolve).finally(cancel);
    });
}

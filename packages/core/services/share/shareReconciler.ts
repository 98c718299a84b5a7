import { retryDelay } from "@packages/domain/share/retryDelay";
import type { Unsubscribe } from "@packages/platform/subscription";

import { readLiveShares } from "../../queries/share/shareQueries";
import type { Share } from "../../rows/share/shareTables";
import type { Core } from "../core";
import type { Reconciler } from "../reconcile/reconcilerRunner";
import { createLinkWatcher } from "./linkWatcher";
import { type Answer, createShareClient } from "./shareClient";
import { exchange } from "./shareExchange";

/** The state of one link's requests since launch. */
type Line = {
  requests: AbortController;
  isWatching: boolean;
  failures: number;
  rest?: { until: number; isServersWish: boolean; cancel: Unsubscribe };
};

/** Sends each link's outbox and, while the app is open, waits for the recipients' ticks. */
export function createShareReconciler(core: Core): Reconciler {
  const { clock, lifecycle, network } = core.ports;
  const nextNews = createLinkWatcher(clock);
  const lines = new Map<string, Line>();
  let wake: (() => void) | undefined;

  function hangUp(line: Line): void {
    line.requests.abort();
    line.requests = new AbortController();
    line.isWatching = false;
    line.rest?.cancel();
    line.rest = undefined;
  }

  function rest(line: Line, answer: Answer): void {
    const retryAfterMs = answer.kind === "failed" ? answer.retryAfterMs : 0;
    line.failures += 1;
    const delay = Math.ceil(retryDelay(line.failures, retryAfterMs, Math.random()));
    const cancel = clock.after(delay, () => {
      line.rest = undefined;
      wake?.();
    });
    line.rest = { until: clock.now() + delay, isServersWish: retryAfterMs > 0, cancel };
  }

  async function serve(share: Share & { hasChanges: boolean }): Promise<void> {
    const line = lines.get(share.id) ?? {
      requests: new AbortController(),
      isWatching: false,
      failures: 0,
    };
    lines.set(share.id, line);
    // Timers stand still in the background, so the time decides.
    if (line.rest && clock.now() < line.rest.until) return;
    if (line.isWatching && share.state === "active" && !share.hasChanges) return;

    hangUp(line);
    const { signal } = line.requests;
    const client = createShareClient(core.ports, share, signal);
    const answer = await exchange(core, share, client);
    if (signal.aborted) return;
    if (answer.kind !== "view") return rest(line, answer);
    line.failures = 0;
    if (!wake || !lifecycle.isForeground()) return;

    // The long poll's answer is not applied. It only starts another exchange, so answers are
    // applied strictly in order.
    line.isWatching = true;
    void nextNews(client, answer).then((news) => {
      if (signal.aborted) return;
      line.isWatching = false;
      if (news.kind === "failed") rest(line, news);
      else wake?.();
    });
  }

  /**
   * The phone has joined a network, or the app was opened or left, so waiting requests and back-
   * offs are out of date.
   */
  function startOver(): void {
    for (const line of lines.values())
      if (line.isWatching || line.rest?.isServersWish === false) hangUp(line);
  }

  return {
    async run() {
      if (!network.serverUrl) return;
      const live = await core.store.read(readLiveShares);
      for (const [id, line] of lines) {
        if (live.some((share) => share.id === id)) continue;
        hangUp(line);
        lines.delete(id);
      }
      await Promise.all(live.map(serve));
    },
    listen(wakeRunner) {
      wake = wakeRunner;
      const subscriptions = [
        lifecycle.onForegroundChange(startOver),
        network.onConnected(() => {
          startOver();
          wakeRunner();
        }),
      ];
      return () => {
        wake = undefined;
        for (const unsubscribe of subscriptions) unsubscribe();
        for (const line of lines.values()) hangUp(line);
      };
    },
  };
}

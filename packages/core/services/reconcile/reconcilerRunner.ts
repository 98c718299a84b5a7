import { nextMidnight } from "@packages/domain/time/timeZone";
import type { Unsubscribe } from "@packages/platform/subscription";
import { type Table, getTableName } from "drizzle-orm";

import { createEmitter } from "../../lib/emitter";
import { type Store, currentMoment } from "../../store/store";
import type { Core } from "../core";
import { coalesce } from "./coalesce";

/**
 * Keeps something outside the database in step with it. `run` is safe at any time, and twice. It
 * is called after each commit to a table that it has read with `store.read`, its own commits too.
 */
export type Reconciler = {
  /** Tables whose changes call for no run, such as its own bookkeeping. */
  ignores?: Table[] | "all";
  run(): Promise<void>;
  /** Subscribes to outside events that call for a run. */
  listen?(wake: () => void): Unsubscribe;
};

// Screens read first after a commit, and a burst of edits needs one run.
const QUIET_MS = 150;

/** Makes a reconciler with a store that records which tables it reads. */
export function watchReads<Made extends Reconciler>(core: Core, create: (core: Core) => Made) {
  const tablesRead = new Set<string>();
  const store: Store = { ...core.store, read: (query) => core.store.read(query, tablesRead) };
  const reconciler = create({ ...core, store });
  const { ignores = [] } = reconciler;
  let hasRun = false;

  return {
    ...reconciler,
    async run() {
      await reconciler.run();
      hasRun = true;
    },
    /** Until a run has ended, as after a start in the background, any table may matter. */
    dependsOn: (table: string): boolean =>
      ignores !== "all" &&
      !ignores.some((ignored) => getTableName(ignored) === table) &&
      (!hasRun || tablesRead.has(table)),
  };
}

export function createReconcilerRunner<Name extends string>(
  { ports, store }: Core,
  reconcilers: Record<Name, ReturnType<typeof watchReads>>,
) {
  const { clock, lifecycle } = ports;
  const names = Object.keys(reconcilers) as Name[];
  const runs = new Map(names.map((name) => [name, coalesce(() => runAndReport(name))]));
  const failures = createEmitter<{ name: Name; error: unknown }>();
  const failing = new Set<Name>();
  const waiting = new Set<Name>();
  const inBackground = new Set<Promise<unknown>>();
  let subscriptions: Unsubscribe[] = [];
  let cancelQuiet: Unsubscribe | undefined;
  let cancelMidnight: Unsubscribe | undefined;

  async function runAndReport(name: Name): Promise<void> {
    try {
      await reconcilers[name].run();
      failing.delete(name);
    } catch (error) {
      if (!failing.has(name)) failures.emit({ name, error });
      failing.add(name);
      throw error;
    }
  }

  /** Runs now. One failure doesn't stop the others, and is thrown when all have ended. */
  async function reconcile(wanted: readonly Name[] = names): Promise<void> {
    for (const name of wanted) waiting.delete(name);
    const results = await Promise.allSettled(wanted.map((name) => runs.get(name)?.()));
    for (const result of results) if (result.status === "rejected") throw result.reason;
  }

  async function runWaiting(): Promise<void> {
    if (waiting.size > 0) await reconcile([...waiting]).finally(runWaiting);
  }

  // Each failure has been reported by then.
  const runUnwatched = () => runWaiting().catch(() => {});

  /**
   * Runs those that are waiting, and those that their writes wake, without the quiet time.
   * Background work ends with this, since the process may be frozen once it returns.
   */
  const settle = (): Promise<void> =>
    runWaiting().finally(() => inBackground.size > 0 && Promise.all(inBackground).then(settle));

  function wake(woken: readonly Name[]): void {
    if (woken.length === 0) return;
    for (const name of woken) waiting.add(name);
    cancelQuiet?.();
    cancelQuiet = clock.after(QUIET_MS, runUnwatched);
    if (lifecycle.isForeground()) return;
    // Timers stand still in the background.
    const run = runUnwatched().finally(() => inBackground.delete(run));
    inBackground.add(run);
  }

  function wakeAll(): void {
    failing.clear();
    wake(names);
    cancelMidnight?.();
    const now = currentMoment(clock);
    cancelMidnight = clock.after(nextMidnight(now) - now.instant, wakeAll);
  }

  const stopWatchingStore = store.onChange((changed) =>
    wake(names.filter((name) => [...changed].some(reconcilers[name].dependsOn))),
  );

  return {
    reconcile,
    settle,
    /** One that keeps failing is reported once, and again each time that the app comes back. */
    onFailure: failures.subscribe,
    /** Runs everything soon, and from then on at midnight, in the foreground and on outside events. */
    start(): void {
      if (subscriptions.length > 0) return;
      subscriptions = [
        clock.onJump(wakeAll),
        lifecycle.onForegroundChange((isForeground) => (isForeground ? wakeAll() : runUnwatched())),
        ...names.flatMap((name) => reconcilers[name].listen?.(() => wake([name])) ?? []),
      ];
      wakeAll();
    },
    stop(): void {
      for (const cancel of [...subscriptions, stopWatchingStore, cancelQuiet, cancelMidnight])
        cancel?.();
      waiting.clear();
    },
  };
}

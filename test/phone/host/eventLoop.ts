import { setImmediate as nextTurn } from "node:timers/promises";

import type { Clock } from "@packages/platform/clock";

import { reportProblem } from "./problems";

type Task = () => unknown;

export const FRAME_MS = 20;

const isUnderWay = (resource: string) => /^(Immediate|FSReq|CloseReq)/.test(resource);

let draining: Promise<void> | undefined;

async function drain(): Promise<void> {
  do await nextTurn();
  while (process.getActiveResourcesInfo().some(isUnderWay));
  draining = undefined;
}

/** Resolves once nothing more can happen until the phone's clock moves. */
export function idle(): Promise<void> {
  // Two at once would each wait for the other's turns.
  draining ??= drain();
  return draining;
}

export type EventLoop = ReturnType<typeof createEventLoop>;

/** One process's tasks. Its timers run on the phone's clock, so waiting takes no real time. */
export function createEventLoop(clock: Clock) {
  let isStopped = false;
  let held: Task[] | null = null;

  /** Runs a task in a turn of its own. */
  function post(task: Task): void {
    setImmediate(() => {
      try {
        if (!isStopped) task();
      } catch (error) {
        reportProblem(error);
      }
    });
  }

  return {
    post,
    after: (milliseconds: number, task: Task) =>
      clock.after(milliseconds, () => (held ? held.push(task) : post(task))),
    holdTimers(isHeld: boolean) {
      if (!isHeld) held?.forEach(post);
      held = isHeld ? (held ?? []) : null;
    },
    stop() {
      isStopped = true;
    },
  };
}

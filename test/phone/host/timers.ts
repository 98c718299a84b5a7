import { type EventLoop, FRAME_MS } from "./eventLoop";

type Callback = (...args: unknown[]) => unknown;
type SchedulerTask = { callback: Callback | null };

/** The globals of React Native's TimerManager.cpp and RuntimeSchedulerBinding.cpp. */
export function timerGlobals(loop: EventLoop, now: () => number) {
  const running = new Map<number, () => void>();
  let lastId = 0;

  function start(callback: Callback, delay: number, repeats: boolean, id = ++lastId): number {
    const fire = () => {
      if (!running.delete(id)) return;
      if (repeats) start(callback, delay, repeats, id);
      callback();
    };
    running.set(id, loop.after(Math.max(delay || 0, 0), fire));
    return id;
  }
  const starter =
    (repeats: boolean) =>
    (callback: Callback, delay: number, ...args: unknown[]) =>
      start(() => callback(...args), delay, repeats);
  function clear(id: number): void {
    running.get(id)?.();
    running.delete(id);
  }

  function schedule(task: SchedulerTask): SchedulerTask {
    loop.post(() => {
      const rest = task.callback?.(false);
      if (typeof rest === "function") schedule(Object.assign(task, { callback: rest }));
    });
    return task;
  }

  return {
    setTimeout: starter(false),
    setInterval: starter(true),
    requestAnimationFrame: (callback: Callback) => start(() => callback(now()), FRAME_MS, false),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
    nativePerformanceNow: now,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
      unstable_scheduleCallback: (_priority: number, callback: Callback) => schedule({ callback }),
      unstable_cancelCallback: (task: SchedulerTask) => Object.assign(task, { callback: null }),
      unstable_getCurrentPriorityLevel: () => 3,
      unstable_shouldYield: () => false,
      unstable_requestPaint() {},
      unstable_now: now,
    },
  };
}

import type { AppProcess } from "../../host/appProcess";
import type { Device } from "../../host/device";
import { FRAME_MS } from "../../host/eventLoop";
import { type Runtime, createRuntime } from "../../host/hermes";
import { type Callable, type Ref, unpack } from "./serializables";

const runtimes = new WeakMap<AppProcess, Runtime>();

/** The second runtime, in which gestures and animations run: WorkletRuntimeDecorator.cpp. */
export function uiRuntimeOf(phone: Device, app: AppProcess): Runtime {
  const known = runtimes.get(app);
  if (known) return known;
  const ui = createRuntime(phone.clock);
  runtimes.set(app, ui);
  return Object.assign(ui, {
    global: ui,
    __DEV__: false,
    _WORKLET: true,
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: "UI",
    performance: { now: app.uptime },
    __nativeRequestAnimationFrame: (callback: Callable) =>
      void app.loop.after(FRAME_MS, () => callback(app.uptime())),
  });
}

export const runWorklet = (ui: Runtime, worklet: Ref, ...args: unknown[]): unknown =>
  (unpack(worklet, ui) as Callable)(...args);

export const runMicrotasks = (ui: Runtime): unknown => (ui.__callMicrotasks as Callable)();

import type { AppProcess } from "../../host/appProcess";
import { ignored, turboModule } from "../../host/define";
import type { Device } from "../../host/device";

const backgroundWork = new WeakMap<AppProcess, Set<number>>();
let lastId = 0;

/** Away from the screen, timers run only during work that the system has started. */
function updateTimers(phone: Device, app: AppProcess): void {
  app.loop.holdTimers(!phone.lifecycle.isForeground() && !backgroundWork.get(app)?.size);
}

function finishWork(phone: Device, app: AppProcess, id: number): void {
  backgroundWork.get(app)?.delete(id);
  updateTimers(phone, app);
}

/** Wakes the app and lets it run. On Android that takes a task of `registerHeadlessTask`. */
export function startBackgroundWork(phone: Device, headlessTask: string) {
  const app = phone.wake();
  const id = ++lastId;
  const running = (backgroundWork.get(app) ?? new Set()).add(id);
  backgroundWork.set(app, running);
  updateTimers(phone, app);
  if (phone.platform === "android")
    app.callJs("AppRegistry", "startHeadlessTask", id, headlessTask, {});
  return { isRunning: () => running.has(id), finish: () => finishWork(phone, app, id) };
}

export default [
  turboModule("AppState", (phone, app) => {
    const current = () => ({ app_state: phone.lifecycle.isForeground() ? "active" : "background" });
    phone.lifecycle.onForegroundChange((isForeground) => {
      updateTimers(phone, app);
      if (phone.platform === "ios" && !isForeground)
        app.emitDeviceEvent("appStateDidChange", { app_state: "inactive" });
      app.emitDeviceEvent("appStateDidChange", current());
    });
    return {
      getConstants: () => ({ initialAppState: current().app_state }),
      getCurrentAppState(answer: (state: object) => void) {
        const state = current();
        app.loop.post(() => answer(state));
      },
      ...ignored("addListener", "removeListeners"),
    };
  }),
  turboModule("HeadlessJsTaskSupport", (phone, app) =>
    phone.platform === "android"
      ? { notifyTaskFinished: (id: number) => finishWork(phone, app, id) }
      : null,
  ),
];

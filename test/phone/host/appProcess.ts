import { createBridge } from "./bridge";
import { bundleOf } from "./bundles";
import type { Device } from "./device";
import { type EventLoop, createEventLoop } from "./eventLoop";
import type { EventEmitter } from "./expoClasses";
import { fabricGlobals } from "./fabric";
import { type Runtime, copyInto, createRuntime } from "./hermes";
import { moduleGlobals } from "./moduleGlobals";
import { reportProblem } from "./problems";
import { timerGlobals } from "./timers";
import { ViewTree } from "./views";

type JsModule = Record<string, (...args: unknown[]) => void>;

const WARNING_LEVEL = 2;

/** One run of the app, from loading its bundle until the system ends it. */
export class AppProcess {
  readonly runtime: Runtime;
  readonly loop: EventLoop;
  readonly views: ViewTree;
  readonly expose: ReturnType<typeof createBridge>;
  readonly uptime: () => number;
  readonly #expoModules: Record<string, EventEmitter | null>;
  readonly #jsModules = new Map<string, () => JsModule>();
  #hasScreen = false;
  readonly #cleanUps: (() => unknown)[] = [];

  constructor(private readonly phone: Device) {
    // Hermes keeps the time zone that it started in.
    process.env.TZ = phone.clock.timeZone();
    const startedAt = phone.clock.now();
    this.uptime = () => phone.clock.now() - startedAt;
    this.runtime = createRuntime(phone.clock);
    this.loop = createEventLoop(phone.clock);
    this.views = new ViewTree();
    this.expose = createBridge(this.runtime, this.loop);

    const modules = moduleGlobals(phone, this);
    this.#expoModules = modules.expo.modules;
    Object.assign(
      this.runtime,
      modules,
      timerGlobals(this.loop, this.uptime),
      fabricGlobals(this),
      {
        RN$Bridgeless: true,
        RN$registerCallableModule: (name: string, get: () => JsModule) =>
          void this.#jsModules.set(name, get),
        RN$handleException(error: unknown) {
          reportProblem(error);
          return true;
        },
        nativeLoggingHook: (message: string, level: number) =>
          level < WARNING_LEVEL ? console.log(message) : reportProblem(message),
      },
    );
  }

  start(): void {
    this.loop.post(() => bundleOf(this.phone.platform).script.runInContext(this.runtime));
  }

  showScreen(): void {
    if (this.#hasScreen) return;
    this.#hasScreen = true;
    const surface = { rootTag: this.views.root.tag, initialProps: {}, fabric: true };
    this.callJs("AppRegistry", "runApplication", "main", surface);
  }

  callJs(module: string, method: string, ...args: unknown[]): void {
    this.loop.post(() =>
      this.#jsModules
        .get(module)?.()
        [method]?.(...copyInto(this.runtime, args)),
    );
  }

  /** Sends an event from an Expo module, given by name, or from one of its objects. */
  emit(sender: string | EventEmitter, event: string, payload: unknown = {}): void {
    const emitter = typeof sender === "string" ? this.#expoModules[sender] : sender;
    this.loop.post(() => emitter?.emit(event, copyInto(this.runtime, payload)));
  }

  /** Sends an event as React Native's own modules do. */
  emitDeviceEvent(event: string, payload?: unknown): void {
    this.callJs("RCTDeviceEventEmitter", "emit", event, payload);
  }

  onStop(cleanUp: () => unknown): void {
    this.#cleanUps.push(cleanUp);
  }

  stop(): void {
    this.loop.stop();
    this.views.destroy();
    for (const cleanUp of this.#cleanUps) cleanUp();
  }
}

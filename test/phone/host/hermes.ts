import vm from "node:vm";

import type { Clock } from "@packages/platform/clock";

export type Runtime = typeof globalThis & Record<string, unknown>;

// `scripts/native/beyondHermes.ts` looks for the same built-ins in code that no test reaches.
const REMOVE_WHAT_HERMES_LACKS = new vm.Script(`{
  const remove = (owner, names) => names.forEach((name) => delete owner[name]);
  const keepOnly = (owner, names) =>
    remove(owner, Object.getOwnPropertyNames(owner).filter((name) => !names.includes(name)));

  keepOnly(Intl, ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"]);
  keepOnly(Object.getPrototypeOf(Object.getPrototypeOf([].keys())), []);
  remove(Array.prototype, ["toSorted"]);
  remove(Array, ["fromAsync"]);
  remove(ArrayBuffer.prototype, ["transferToFixedLength"]);
  remove(Object, ["groupBy"]);
  remove(Map, ["groupBy"]);
  remove(Promise, ["try"]);
  remove(RegExp, ["escape"]);
  remove(globalThis, ["Atomics", "Iterator", "SharedArrayBuffer", "WebAssembly", "console"]);
}`);

/** A bare JavaScript context with Hermes's built-ins, whose dates follow the phone's clock. */
export function createRuntime(clock: Clock): Runtime {
  const runtime = vm.createContext(vm.constants.DONT_CONTEXTIFY) as Runtime;
  REMOVE_WHAT_HERMES_LACKS.runInContext(runtime);
  runtime.Date.now = clock.now;
  return Object.assign(runtime, {
    atob,
    btoa,
    Date: new Proxy(runtime.Date, {
      construct: (target, args, newTarget) =>
        Reflect.construct(target, args.length > 0 ? args : [clock.now()], newTarget),
    }),
    TextEncoder: class extends TextEncoder {
      override encode(text?: string) {
        return new runtime.Uint8Array(super.encode(text));
      }
    },
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
  });
}

/** Rebuilds plain data from a runtime's own classes, as crossing over from native code does. */
export function copyInto<Value>(runtime: Runtime, value: Value): Value {
  const copy = (each: unknown): unknown => {
    if (typeof each !== "object" || each === null) return each;
    if (Array.isArray(each)) return runtime.Array.from(each, copy);
    if (each instanceof Uint8Array) return new runtime.Uint8Array(each);
    if (each instanceof ArrayBuffer) return new runtime.Uint8Array(new Uint8Array(each)).buffer;
    if (Object.getPrototypeOf(each) !== Object.prototype) return each;
    return runtime.Object.fromEntries(Object.entries(each).map(([key, part]) => [key, copy(part)]));
  };
  return copy(value) as Value;
}

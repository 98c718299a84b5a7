import assert from "node:assert/strict";

import type { Runtime } from "../../host/hermes";

/** The handle that JavaScript holds for a value on its way to the other runtime. */
export type Ref = object;
type Refs = Record<string, Ref>;
type Unpack = (runtime: Runtime) => unknown;
export type Callable = (...args: unknown[]) => unknown;

const UI_RUNTIME_ID = 2;

const unpackers = new WeakMap<Ref, Unpack>();
const cells = new WeakMap<Ref, { value: Ref }>();

export const unpack = (ref: Ref, runtime: Runtime): unknown =>
  (unpackers.get(ref) ?? assert.fail("This is not a serializable"))(runtime);

const call = (runtime: Runtime, name: string, ...args: unknown[]) =>
  (runtime[name] as Callable)(...args) as Ref;

function refIn(runtime: Runtime, unpacker: Unpack): Ref {
  const ref = Object.assign(new runtime.Object(), { __serializableRef: true });
  unpackers.set(ref, unpacker);
  return ref;
}

function once(unpacker: Unpack): Unpack {
  const values = new Map<Runtime, unknown>();
  return (runtime) => {
    if (!values.has(runtime)) values.set(runtime, unpacker(runtime));
    return values.get(runtime);
  };
}

const arrayOf = (refs: Ref[]) => (runtime: Runtime) =>
  runtime.Array.from(refs, (ref) => ref && unpack(ref, runtime));
const objectOf = (refs: Refs) => (runtime: Runtime) =>
  runtime.Object.fromEntries(Object.entries(refs).map(([key, ref]) => [key, unpack(ref, runtime)]));
const cellOf = (ref: Ref) => cells.get(ref) ?? assert.fail("This is not a synchronizable");

/** How values leave `home`, after react-native-worklets' Common/cpp/worklets/SharedItems. */
export function serializers(home: Runtime, ui: Runtime) {
  const ref = (unpacker: Unpack, isRetained = false) =>
    refIn(home, isRetained ? once(unpacker) : unpacker);
  const asItIs = (value?: unknown) => ref(() => value);
  const evaluated = (refs: Refs) =>
    ref((runtime) => call(runtime, "__valueUnpacker", objectOf(refs)(runtime)), true);
  const read = (synchronizable: Ref) => unpack(cellOf(synchronizable).value, home);

  function synchronizableIn(runtime: Runtime, cell: { value: Ref }): Ref {
    const made = refIn(runtime, (other) =>
      call(other, "__synchronizableUnpacker", synchronizableIn(other, cell)),
    );
    cells.set(made, cell);
    return made;
  }

  return {
    createSerializableString: asItIs,
    createSerializableNumber: asItIs,
    createSerializableBoolean: asItIs,
    createSerializableUndefined: asItIs,
    createSerializableHostObject: asItIs,
    createSerializableNull: () => asItIs(null),
    createSerializableArray: (refs: Ref[], isRetained: boolean) => ref(arrayOf(refs), isRetained),
    createSerializableObject: (refs: Refs, isRetained: boolean) => ref(objectOf(refs), isRetained),
    createSerializableLEGACY: (refs: Refs) =>
      "__workletHash" in refs ? evaluated(refs) : ref(objectOf(refs)),
    createSerializableWorklet: evaluated,
    createSerializableInitializer: evaluated,
    createSerializableSet: (refs: Ref[]) =>
      ref((runtime) => new runtime.Set(arrayOf(refs)(runtime))),
    createSerializableMap: (keys: Ref[], refs: Ref[]) =>
      ref((runtime) => {
        const values = arrayOf(refs)(runtime);
        return new runtime.Map(keys.map((key, index) => [unpack(key, runtime), values[index]]));
      }),
    createSerializableRegExp: (pattern: string, flags: string) =>
      ref((runtime) => new runtime.RegExp(pattern, flags)),
    /** Elsewhere it is a stub that throws when called, and can only be scheduled. */
    createSerializableNonWorkletFunction: (original: Callable) =>
      ref(function remote(runtime) {
        if (runtime === home) return original;
        const stub = call(runtime, "__remoteFunctionUnpacker", original.name);
        unpackers.set(stub, remote);
        return stub;
      }),

    /** A shared value: it lives in the UI runtime, and the other has a guest that asks for it. */
    createShareable(_hostId: number, initial: Ref, _isEager: boolean, asHost: Ref, asGuest: Ref) {
      const host = once(() =>
        call(ui, "__shareableHostUnpacker", unpack(initial, ui), unpack(asHost, ui)),
      );
      return ref(function shareable(runtime): unknown {
        if (runtime === ui) return host(ui);
        const guest = [UI_RUNTIME_ID, refIn(runtime, shareable), unpack(asGuest, runtime)];
        return call(runtime, "__shareableGuestUnpacker", ...guest);
      });
    },

    createSynchronizable: (value: Ref) => synchronizableIn(home, { value }),
    createSerializableSynchronizable: (original: Ref) => synchronizableIn(home, cellOf(original)),
    synchronizableGetDirty: read,
    synchronizableGetBlocking: read,
    synchronizableSetBlocking(synchronizable: Ref, value: Ref) {
      cellOf(synchronizable).value = value;
    },
    synchronizableLock() {},
    synchronizableUnlock() {},
  };
}

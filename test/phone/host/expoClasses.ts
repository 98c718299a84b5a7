import { failOnUnknown } from "./strict";

type Listener = (...args: unknown[]) => void;

/** The classes of expo-modules-core's common/cpp. */
export class EventEmitter {
  #listeners: { event: string; listener: Listener }[] = [];

  addListener(event: string, listener: Listener) {
    this.#listeners.push({ event, listener });
    if (this.listenerCount(event) === 1) this.startObserving(event);
    return { remove: () => this.removeListener(event, listener) };
  }
  removeListener(event: string, listener: Listener) {
    this.#listeners = this.#listeners.filter(
      (each) => each.event !== event || each.listener !== listener,
    );
  }
  removeAllListeners(event: string) {
    this.#listeners = this.#listeners.filter((each) => each.event !== event);
  }
  listenerCount(event: string) {
    return this.#listeners.filter((each) => each.event === event).length;
  }
  emit(event: string, ...args: unknown[]) {
    for (const each of [...this.#listeners]) if (each.event === event) each.listener(...args);
  }
  startObserving(_event: string) {}
}
Object.setPrototypeOf(
  EventEmitter.prototype,
  failOnUnknown((owner) =>
    owner instanceof NativeModule ? owner.__expo_module_name__ : owner.constructor.name,
  ),
);

export class NativeModule extends EventEmitter {
  constructor(readonly __expo_module_name__: string) {
    super();
  }
}

export const releasedObjects = new WeakSet<object>();

export class SharedObject extends EventEmitter {
  release() {
    releasedObjects.add(this);
  }
}

export class SharedRef extends SharedObject {}

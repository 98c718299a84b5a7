import { createEmitter } from "@packages/core/lib/emitter";
import type { Lifecycle } from "@packages/platform/lifecycle";

export type FakeLifecycle = Lifecycle & { setForeground(isForeground: boolean): void };

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setForeground(next) {
      isForeground = next;
      changes.emit(next);
    },
  };
}

import type { Subscribe } from "@packages/platform/subscription";

export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  const subscribe: Subscribe<Event> = (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  const emit = (event: Event) => {
    for (const listener of [...listeners]) listener(event);
  };
  return { subscribe, emit };
}

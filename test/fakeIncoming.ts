import type { Arrival, Incoming } from "@packages/platform/incoming";

/** An arrival waits until the app listens, as it does through a cold start. */
export function createFakeIncoming() {
  const waiting: Arrival[] = [];
  let listener: ((arrival: Arrival) => void) | undefined;

  const incoming: Incoming = {
    onArrival(next) {
      listener = next;
      for (const arrival of waiting.splice(0)) next(arrival);
      return () => {
        listener = undefined;
      };
    },
  };
  return {
    ...incoming,
    send: (arrival: Arrival) => void (listener ? listener(arrival) : waiting.push(arrival)),
  };
}

import { type OpenCore, openCore } from "@packages/core/openCore";
import type { Ports } from "@packages/platform/ports";

const opened = new WeakMap<Ports, Promise<OpenCore>>();

/** Screens and background work share one core, and so one queue of transactions. */
export function coreFor(ports: Ports): Promise<OpenCore> {
  const opening = opened.get(ports) ?? openCore(ports);
  opened.set(ports, opening);
  opening.catch(() => opened.delete(ports));
  return opening;
}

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

/** Lets go of the database. The next `coreFor` opens it anew. */
export async function closeCore(ports: Ports): Promise<void> {
  const core = await opened.get(ports)?.catch(() => {});
  core?.runner.stop();
  await core?.store.close().finally(() => opened.delete(ports));
}

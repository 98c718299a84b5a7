import type { Arrival } from "@packages/platform/incoming";

import { createFakeIncoming } from "../../test/fakeIncoming";
import { rememberedState } from "../panel/rememberedState";

const LAUNCHING = "dev-launching-arrival";

export const useIncomingState = rememberedState("incoming", { isColdStart: false });

export const devIncoming = createFakeIncoming();

/** For a cold start it waits out a reload in the browser's cache, which has room for photos. */
export async function send(arrival: Arrival): Promise<void> {
  if (!useIncomingState.getState().isColdStart) return devIncoming.send(arrival);
  await (await caches.open(LAUNCHING)).put(LAUNCHING, Response.json(arrival));
  location.reload();
}

export const openLink = (url: string) => send({ kind: "link", url });

void caches.match(LAUNCHING).then(async (kept) => {
  if (!kept) return;
  const arrival = await kept.json();
  await caches.delete(LAUNCHING);
  devIncoming.send(arrival);
});

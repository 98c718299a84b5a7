import type { Context } from "hono";

import type { SharedList } from "@packages/domain/share/sharedList";
import { WAIT_SECONDS } from "@packages/domain/share/shareProtocol";
import { z } from "zod";

import { ownTickSchema } from "./page/tickForm";
import { answer, answerUnchanged, languageOf, preferredType } from "./shareAnswer";
import type { Owner, ShareUsecase } from "./shareUsecase";
import { type View, listPageView, viewOf } from "./shareViews";

const fromSchema = z.coerce.number().int().nonnegative().catch(0);

function wantedView(c: Context, shareId: string, list: SharedList): View {
  if (preferredType(c) === "application/json") return viewOf(shareId, list, "public");
  const query = c.req.query();
  const ownTick = query.tickId ? ownTickSchema.safeParse(query).data : undefined;
  const from = fromSchema.parse(query.from ?? 0);
  return ownTick || from > 0
    ? listPageView(shareId, list, languageOf(c), { from, ownTick })
    : viewOf(shareId, list, languageOf(c));
}

// A proxy that compresses may weaken a tag or add a suffix to it, so only the hash is compared.
const isHeldByClient = (c: Context, etag: string) =>
  c.req.header("If-None-Match")?.includes(etag.replace(/^W\/|"/g, ""));

function waitSecondsIn(c: Context): number {
  const [, seconds = 0] = c.req.header("Prefer")?.match(/\bwait\s*=\s*"?(\d+)/i) ?? [];
  return Math.min(Number(seconds), WAIT_SECONDS);
}

/** Answers a GET. A client that has the current view gets 304, after the wait that it prefers. */
export async function answerRead(c: Context, shares: ShareUsecase, shareId: string, owner?: Owner) {
  let etag = "";
  async function newView(): Promise<View | null> {
    const list = await shares.read(shareId, owner);
    const view = owner ? viewOf(shareId, list, "owner") : wantedView(c, shareId, list);
    etag = view.etag;
    return isHeldByClient(c, etag) ? null : view;
  }

  const milliseconds = waitSecondsIn(c) * 1000;
  const view = await (milliseconds > 0
    ? shares.waitFor(shareId, { milliseconds, signal: c.req.raw.signal }, newView)
    : newView());
  return view ? answer(c, view) : answerUnchanged(etag);
}

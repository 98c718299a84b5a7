import type { Context } from "hono";

import type { SharedList } from "@packages/domain/share/sharedList";
import { WAIT_SECONDS } from "@packages/domain/share/shareProtocol";
import { z } from "zod";

import type { ClientLimits } from "../../middleware/clientLimits";
import { ownTickSchema } from "./page/tickForm";
import { answer, answerUnchanged, languageOf, preferredType } from "./shareAnswer";
import type { Owner, ShareUsecase } from "./shareUsecase";
import { type View, listPageView, viewOf } from "./shareViews";

type Read = { clients: ClientLimits; shareId: string; owner?: Owner };

// What takes more work than a stored answer of ordinary size counts as further reads.
const READS_TO_DRAW_A_PAGE = 9;
const BYTES_PER_READ = 64 * 1024;

const fromSchema = z.coerce.number().int().nonnegative().catch(0);

function wantedView(c: Context, { clients, shareId, owner }: Read, list: SharedList): View {
  if (owner) return viewOf(shareId, list, "owner");
  if (preferredType(c) === "application/json") return viewOf(shareId, list, "public");
  const query = c.req.query();
  const ownTick = query.tickId ? ownTickSchema.safeParse(query).data : undefined;
  const from = fromSchema.parse(query.from ?? 0);
  if (!ownTick && from === 0) return viewOf(shareId, list, languageOf(c));
  clients.countReads(c, READS_TO_DRAW_A_PAGE);
  return listPageView(shareId, list, languageOf(c), { from, ownTick });
}

// A proxy that compresses may weaken a tag or add a suffix to it, so only the hash is compared.
const isHeldByClient = (c: Context, etag: string) =>
  c.req.header("If-None-Match")?.includes(etag.replace(/^W\/|"/g, ""));

function waitSecondsIn(c: Context): number {
  const [, seconds = 0] = c.req.header("Prefer")?.match(/\bwait\s*=\s*"?(\d+)/i) ?? [];
  return Math.min(Number(seconds), WAIT_SECONDS);
}

/**
 * Answers a GET. A client that has the current view gets 304, after the wait that it prefers, or at
 * once if too many of its requests are waiting.
 */
export async function answerRead(c: Context, shares: ShareUsecase, read: Read) {
  const { clients, shareId, owner } = read;
  let etag = "";
  async function newView(): Promise<View | null> {
    const view = wantedView(c, read, await shares.read(shareId, owner));
    etag = view.etag;
    return isHeldByClient(c, etag) ? null : view;
  }

  const milliseconds = waitSecondsIn(c) * 1000;
  const endWait = milliseconds > 0 && clients.holdWait(c);
  const view = await (endWait
    ? shares.waitFor(shareId, { milliseconds, signal: c.req.raw.signal }, newView).finally(endWait)
    : newView());
  if (!view) return answerUnchanged(etag);
  clients.countReads(c, Math.floor(view.bytes / BYTES_PER_READ));
  return answer(c, view);
}

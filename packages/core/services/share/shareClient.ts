import { listPath } from "@packages/domain/share/shareIdentity";
import {
  type OwnerView,
  type Publication,
  WAIT_SECONDS,
  errorAnswerSchema,
  ownerViewSchema,
} from "@packages/domain/share/shareProtocol";
import { parseJson } from "@packages/domain/text/parseJson";
import type { NetworkReply, NetworkRequest } from "@packages/platform/network";
import type { Ports } from "@packages/platform/ports";

import type { Share } from "../../rows/share/shareTables";

const TIMEOUT_MS = 15_000;

export type Seen = { kind: "view"; view: OwnerView; etag: string | null };
export type Failure = { kind: "failed"; retryAfterMs: number };
export type Answer = Seen | Failure | { kind: "unchanged" | "unknown" | "revoked" };
export type ShareClient = ReturnType<typeof createShareClient>;

/** Only this list's own JSON counts: a portal's 200 or a proxy's 404 is a failure like any other. */
function readAnswer(reply: NetworkReply, shareId: string, now: number): Answer {
  if (reply.status === 304) return { kind: "unchanged" };
  const body = parseJson(reply.text);
  const view = ownerViewSchema.safeParse(body).data;
  if (reply.status === 200 && view?.shareId === shareId)
    return { kind: "view", view, etag: reply.header("ETag") };
  if (errorAnswerSchema.safeParse(body).data?.shareId === shareId) {
    if (reply.status === 404) return { kind: "unknown" };
    if (reply.status === 410) return { kind: "revoked" };
  }
  const after = reply.header("Retry-After") ?? "";
  const retryAfterMs = /^\d+$/.test(after) ? Number(after) * 1000 : Date.parse(after) - now;
  return { kind: "failed", retryAfterMs: retryAfterMs || 0 };
}

export function createShareClient({ network, clock }: Ports, share: Share, signal: AbortSignal) {
  async function send(
    { method, headers, body }: Omit<NetworkRequest, "signal">,
    timeoutMs = TIMEOUT_MS,
  ): Promise<Answer> {
    const request = new AbortController();
    const abort = () => request.abort();
    const cancelTimeout = clock.after(timeoutMs, abort);
    signal.addEventListener("abort", abort);
    if (signal.aborted) abort();
    const reply = await network.request(`${network.serverUrl}${listPath(share.id)}`, {
      method,
      headers: { Accept: "application/json", Authorization: `Bearer ${share.secret}`, ...headers },
      body,
      signal: request.signal,
    });
    cancelTimeout();
    signal.removeEventListener("abort", abort);
    return reply === "unreachable" || signal.aborted
      ? { kind: "failed", retryAfterMs: 0 }
      : readAnswer(reply, share.id, clock.now());
  }

  return {
    look: (etag?: string | null) =>
      send({ method: "GET", headers: etag ? { "If-None-Match": etag } : {} }),
    waitForChange: (etag: string) =>
      send(
        { method: "GET", headers: { "If-None-Match": etag, Prefer: `wait=${WAIT_SECONDS}` } },
        WAIT_SECONDS * 1000 + TIMEOUT_MS,
      ),
    publish: (publication: Publication) =>
      send({
        method: "PUT",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(publication),
      }),
    revoke: () => send({ method: "DELETE", headers: {} }),
  };
}

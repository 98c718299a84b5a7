import type { PublicView, ShareErrorCode, TickRequest } from "@packages/domain/share/shareProtocol";

import type { VisitorTick } from "./visitorTicks";

export type Fetch = (path: string, init: RequestInit) => Promise<Response>;

export type Answer =
  | { kind: "view"; view: PublicView; etag: string | null }
  | { kind: "refused"; error: ShareErrorCode }
  | { kind: "failed"; retryAfterMs: number }
  | { kind: "unchanged" | "gone" };

const TICK_TIMEOUT_MS = 10_000;
const WAIT_TIMEOUT_MS = 35_000;
const ACCEPT = { Accept: "application/json" };
const FAILED: Answer = { kind: "failed", retryAfterMs: 0 };

/** Anything but this server's own answer, such as a hotel's portal, counts as a failure. */
async function readAnswer(response: Response, path: string): Promise<Answer> {
  const { status, headers } = response;
  if (status === 304) return { kind: "unchanged" };
  if (status === 429 || status >= 500)
    return { kind: "failed", retryAfterMs: Number(headers.get("Retry-After")) * 1000 || 0 };
  const body: PublicView | { shareId: string; error: ShareErrorCode } = await response.json();
  if (!path.endsWith(`/${body.shareId}`)) return FAILED;
  if (!("error" in body)) return { kind: "view", view: body, etag: headers.get("ETag") };
  const { error } = body;
  return error === "revoked" || error === "unknown_list"
    ? { kind: "gone" }
    : { kind: "refused", error };
}

export function createListClient(path: string, send: Fetch) {
  async function ask(url: string, init: RequestInit, timeoutMs: number, request: AbortController) {
    const timer = setTimeout(() => request.abort(), timeoutMs);
    try {
      return await readAnswer(await send(url, { ...init, signal: request.signal }), path);
    } catch {
      return FAILED;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    sendTick({ itemId, tickId, done }: VisitorTick): Promise<Answer> {
      const body = JSON.stringify({ v: 1, itemId, tickId, done } satisfies TickRequest);
      const headers = { ...ACCEPT, "Content-Type": "application/json" };
      const init = { method: "POST", headers, body, keepalive: true };
      return ask(`${path}/ticks`, init, TICK_TIMEOUT_MS, new AbortController());
    },
    /** With the tag of the view that the page has, it waits for a change. */
    look(etag: string | null, request: AbortController): Promise<Answer> {
      const headers = etag ? { ...ACCEPT, "If-None-Match": etag, Prefer: "wait=25" } : ACCEPT;
      return ask(path, { headers }, WAIT_TIMEOUT_MS, request);
    },
  };
}

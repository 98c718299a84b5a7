import type { Context } from "hono";
import { accepts } from "hono/accepts";
import type { ContentfulStatusCode } from "hono/utils/http-status";

import { ERROR_STATUS } from "@packages/domain/share/shareProtocol";
import { LANGUAGES, type Language } from "@packages/domain/text/languages";

import type { ShareError } from "../../lib/shareError";
import { CONTENT_SECURITY_POLICY } from "./page/layout";
import { messagePage } from "./page/messagePage";
import { type View, pageView } from "./shareViews";

const HEADERS = {
  "Cache-Control": "no-store",
  Vary: "Accept, Accept-Encoding, Accept-Language, Authorization",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
  "X-Robots-Tag": "noindex",
};
const JSON_HEADERS = { ...HEADERS, "Content-Type": "application/json" };
const PAGE_HEADERS = {
  ...HEADERS,
  "Content-Type": "text/html; charset=utf-8",
  "Content-Security-Policy": CONTENT_SECURITY_POLICY,
};

export const preferredType = (c: Context) =>
  accepts(c, { header: "Accept", supports: ["application/json", "text/html"], default: "either" });

export const languageOf = (c: Context) =>
  accepts(c, {
    header: "Accept-Language",
    supports: LANGUAGES,
    default: "en",
    match: (wanted, { supports, default: fallback }) =>
      wanted
        .filter(({ q }) => q > 0)
        .map(({ type }) => type.toLowerCase().replace(/[-_].*/, ""))
        .find((language) => supports.includes(language)) ?? fallback,
  }) as Language;

export function answer(c: Context, view: View, status: ContentfulStatusCode = 200): Response {
  const { etag: ETag, body, gzipped } = view;
  // Plain headers let the Node adapter write the answer without building a web Response.
  if (!gzipped) return new Response(body, { status, headers: { ...JSON_HEADERS, ETag } });
  const headers = { ...PAGE_HEADERS, ETag };
  return accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "" })
    ? new Response(gzipped, { status, headers: { ...headers, "Content-Encoding": "gzip" } })
    : new Response(body, { status, headers });
}

export const answerUnchanged = (ETag: string) =>
  new Response(null, { status: 304, headers: { ...HEADERS, ETag } });

export function answerError(c: Context, { code, retryAfterSeconds }: ShareError): Response {
  const shareId = c.req.param("shareId") ?? null;
  const status = ERROR_STATUS[code];
  const response =
    preferredType(c) === "text/html"
      ? answer(c, pageView(messagePage(code, shareId, languageOf(c))), status)
      : c.json({ v: 1, shareId, error: code }, status, HEADERS);
  if (retryAfterSeconds) response.headers.set("Retry-After", String(retryAfterSeconds));
  return response;
}

import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";

import { type SharedList, ownerViewOf, publicViewOf } from "@packages/domain/share/sharedList";

import { listPage } from "./page/listPage";
import type { Language } from "./page/pageTexts";

/** A language stands for the page in that language. */
export type ViewKind = "public" | "owner" | Language;
export type View = { etag: string; body: string; gzipped?: Uint8Array<ArrayBuffer> };

const etagOf = (body: string) => `"${hash("sha256", body, "base64url").slice(0, 22)}"`;

export const pageView = (body: string): View => ({
  etag: `W/${etagOf(body)}`,
  body,
  gzipped: new Uint8Array(gzipSync(body)),
});

function render(shareId: string, list: SharedList, kind: ViewKind): View {
  if (kind !== "public" && kind !== "owner")
    return pageView(listPage(publicViewOf(shareId, list), kind));
  const body = JSON.stringify((kind === "owner" ? ownerViewOf : publicViewOf)(shareId, list));
  return { etag: etagOf(body), body };
}

// A list is never changed in place, so its views hold for as long as anything refers to it.
const rendered = new WeakMap<SharedList, Partial<Record<ViewKind, View>>>();

export function viewOf(shareId: string, list: SharedList, kind: ViewKind): View {
  const views = rendered.get(list) ?? {};
  views[kind] ??= render(shareId, list, kind);
  rendered.set(list, views);
  return views[kind];
}

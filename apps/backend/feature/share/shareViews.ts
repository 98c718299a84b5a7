import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";

import { type SharedList, ownerViewOf, publicViewOf } from "@packages/domain/share/sharedList";
import type { Language } from "@packages/domain/text/languages";

import { type PagePart, listPage } from "./page/listPage";

/** A language stands for the page in that language. */
export type ViewKind = "public" | "owner" | Language;
export type View = { etag: string; body: string; bytes: number; gzipped?: Uint8Array<ArrayBuffer> };

const PAGE_BYTES_MAX = 15_000;
// Compressed, a row takes about 25 bytes and half its title, and all rows have this much room.
const ROOM_FOR_ROWS = 9000;

const etagOf = (body: string) => `"${hash("sha256", body, "base64url").slice(0, 22)}"`;

export const pageView = (body: string): Required<View> => ({
  etag: `W/${etagOf(body)}`,
  body,
  bytes: Buffer.byteLength(body),
  gzipped: new Uint8Array(gzipSync(body)),
});

/** A first guess, which saves drawing and compressing the whole of a long list. */
function rowsThatMayFit({ items }: SharedList): number {
  const bytes = items.reduce((sum, { title }) => sum + 25 + Buffer.byteLength(title) / 2, 0);
  return Math.floor(items.length * Math.min(1, ROOM_FOR_ROWS / bytes));
}

/** A list that is too long for one quick page comes in parts. The page's script fetches the rest. */
export function listPageView(
  shareId: string,
  list: SharedList,
  language: Language,
  { from = 0, count = rowsThatMayFit(list), ownTick }: Partial<PagePart> = {},
): View {
  const view = pageView(listPage(publicViewOf(shareId, list), language, { from, count, ownTick }));
  const room = PAGE_BYTES_MAX / view.gzipped.length;
  if (room >= 1) return view;
  return listPageView(shareId, list, language, {
    from,
    count: Math.floor(count * room * 0.9),
    ownTick,
  });
}

function render(shareId: string, list: SharedList, kind: ViewKind): View {
  if (kind !== "public" && kind !== "owner") return listPageView(shareId, list, kind);
  const body = JSON.stringify((kind === "owner" ? ownerViewOf : publicViewOf)(shareId, list));
  return { etag: etagOf(body), body, bytes: Buffer.byteLength(body) };
}

// A list is never changed in place, so its views hold for as long as anything refers to it.
const rendered = new WeakMap<SharedList, Partial<Record<ViewKind, View>>>();

export function viewOf(shareId: string, list: SharedList, kind: ViewKind): View {
  const views = rendered.get(list) ?? {};
  views[kind] ??= render(shareId, list, kind);
  rendered.set(list, views);
  return views[kind];
}

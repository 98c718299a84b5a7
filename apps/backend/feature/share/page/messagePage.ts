import { html } from "hono/html";

import { isShareId, listPath } from "@packages/domain/share/shareIdentity";
import type { ShareErrorCode } from "@packages/domain/share/shareProtocol";
import type { Language } from "@packages/domain/text/languages";

import { layout } from "./layout";
import { PAGE_TEXTS } from "./pageTexts";

const MESSAGES = {
  revoked: "revoked",
  unknown_list: "unknown",
  no_secret: "unknown",
  wrong_secret: "unknown",
  malformed: "notTicked",
  unknown_item: "notTicked",
  too_large: "notTicked",
  rate_limited: "busy",
  internal: "busy",
  unavailable: "busy",
} as const satisfies Record<ShareErrorCode, string>;

export const message = ({ title, body }: { title: string; body: string }, action?: unknown) =>
  html`<main class="message"><h1>${title}</h1><p>${body}</p>${action}</main>`;

/** An error, as a browser is shown it. */
export function messagePage(code: ShareErrorCode, shareId: string | null, language: Language) {
  const texts = PAGE_TEXTS[language];
  const kind = MESSAGES[code];
  const label = kind === "notTicked" ? texts.backToList : texts.refresh;
  const action =
    kind !== "revoked" &&
    shareId &&
    isShareId(shareId) &&
    html`<a href="${listPath(shareId)}">${label}</a>`;
  return layout(language, texts[kind].title, message(texts[kind], action));
}

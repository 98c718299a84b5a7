import { html, raw } from "hono/html";

import { listPath } from "@packages/domain/share/shareIdentity";
import type { PublicItem, PublicView } from "@packages/domain/share/shareProtocol";
import type { Language } from "@packages/domain/text/languages";

import { layout, liveScript } from "./layout";
import { message } from "./messagePage";
import { PAGE_TEXTS } from "./pageTexts";
import { progressText } from "./script/progressText";
import type { OwnTick } from "./tickForm";

/** `from` counts the rows, open ones first, that earlier parts of a long list have shown. */
export type PagePart = { from: number; count: number; ownTick?: OwnTick };

const hiddenUnless = (isShown: boolean) => !isShown && raw(" hidden");

function row({ id, title, done }: PublicItem, ownTick?: OwnTick) {
  const doneAction = id === ownTick?.itemId ? ' form="take-back"' : " disabled";
  return html`<li><button role="checkbox" aria-checked="${String(done)}" name="itemId" value="${id}"${done && raw(doneAction)}><span dir="auto">${title}</span></button><small></small></li>`;
}

/** Complete as a form. `script/main.ts` takes the same elements over and keeps them live. */
export function listPage(
  { shareId, name, items }: PublicView,
  language: Language,
  { from, count, ownTick }: PagePart,
) {
  const texts = PAGE_TEXTS[language];
  const path = listPath(shareId);
  const open = items.filter((item) => !item.done);
  const done = items.filter((item) => item.done);
  const part = new Set([...open, ...done].slice(from, from + count));
  const isShown = (item: PublicItem) => part.has(item) || item.id === ownTick?.itemId;
  const moreLink = from + count < items.length ? `${path}?from=${from + count}` : path;
  const hasItems = items.length > 0;
  const progress = progressText(texts.live.progress, items);

  return layout(
    language,
    name,
    html`<main data-path="${path}" data-texts="${JSON.stringify(texts.live)}">
<h1 dir="auto">${name}</h1>
<p class="summary"><span id="count"${hiddenUnless(hasItems)}>${progress}</span><span id="status" role="status"><a href="${path}">${texts.refresh}</a></span></p>
<progress aria-labelledby="count" max="${items.length}" value="${done.length}"${hiddenUnless(hasItems)}></progress>
<div id="empty" class="card"${hiddenUnless(!hasItems)}><strong>${texts.empty.title}</strong><p>${texts.empty.body}</p></div>
<form method="post" action="${path}/ticks">
<ul id="open">${open.filter(isShown).map((item) => row(item))}</ul>
<div id="all-done" class="card"${hiddenUnless(hasItems && open.length === 0)}><strong>${texts.allDone}</strong></div>
<h2${hiddenUnless(done.some(isShown))}>${texts.done}</h2>
<ul id="done">${done.filter(isShown).map((item) => row(item, ownTick))}</ul>
</form>
${part.size < items.length && html`<p id="more"><a href="${moreLink}">${texts.more}</a></p>`}
${ownTick && html`<form id="take-back" method="post" action="${path}/ticks"><input type="hidden" name="takeBack" value="${ownTick.tickId}"></form>`}
<p id="note" role="alert"></p>
</main>
<template id="row">${row({ id: "", title: "", done: false })}</template>
<template id="revoked">${message(texts.revoked)}</template>
${liveScript}`,
  );
}

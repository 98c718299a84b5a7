import { html, raw } from "hono/html";

import { hash } from "node:crypto";

import type { Language } from "@packages/domain/text/languages";

import { hasAsset, readAsset } from "../../../readAsset";
import { compileScript } from "./compileScript";
import { PAGE_TEXTS } from "./pageTexts";

// Everything is inline, so the page needs one request on a weak signal.
const STYLE = readAsset("page.css");
const MARK = `data:image/svg+xml,${encodeURIComponent(readAsset("mark.svg"))}`;
// A built server brings the script compiled. One that runs from source compiles it as it starts.
const SCRIPT = hasAsset("page.js") ? readAsset("page.js") : await compileScript();

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${hash("sha256", SCRIPT, "base64")}'`,
  `style-src 'sha256-${hash("sha256", STYLE, "base64")}'`,
  "img-src data:",
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ");

export type Markup = ReturnType<typeof html>;

export const liveScript = raw(`<script type="module">${SCRIPT}</script>`);

export const layout = (language: Language, title: string, body: Markup) =>
  String(html`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>${title}</title>
<link rel="icon" href="${MARK}">
${raw(`<style>${STYLE}</style>`)}
</head>
<body>
${body}
<footer><img src="${MARK}" alt="" width="22" height="22">${PAGE_TEXTS[language].footer}</footer>
</body>
</html>`);

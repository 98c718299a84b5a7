import type { Language } from "@packages/domain/text/languages";

// `npm run texts` writes this file from each language's outside.json.
import texts from "./texts.json" with { type: "json" };

export const PAGE_TEXTS: Record<Language, typeof texts.en> = texts;

/** What the page's script says. */
export type LiveTexts = typeof texts.en.live;

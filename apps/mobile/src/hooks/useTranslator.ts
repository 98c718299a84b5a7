import { createContext, use } from "react";

import type { Translator } from "@packages/i18n/translator";

export const TranslatorContext = createContext<Translator | null>(null);

export function useTranslator(): Translator {
  const translator = use(TranslatorContext);
  if (!translator) throw new Error("useTranslator needs Presentation above it");
  return translator;
}

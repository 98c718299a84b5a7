import { createContext, use } from "react";

import type { Wording } from "@packages/core/settings/wording";

export const WordingContext = createContext<Wording | null>(null);

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error("useWording needs Presentation above it");
  return wording;
}

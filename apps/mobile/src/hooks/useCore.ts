import { createContext, use } from "react";

import type { OpenCore } from "@packages/core/openCore";

export const CoreContext = createContext<OpenCore | null>(null);

export function useCore(): OpenCore {
  const core = use(CoreContext);
  if (!core) throw new Error("useCore needs an open database above it");
  return core;
}

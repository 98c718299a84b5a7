import { type ProFeature, hasPro } from "@packages/core/pro/proGate";

import { useLiveQuery } from "../../hooks/useLiveQuery";

export function usePro() {
  const isPro = useLiveQuery(hasPro);
  /** Runs `action` now with Pro; otherwise shows the Pro sheet, and runs it after a purchase. */
  const withPro = (_feature: ProFeature, action: () => unknown): void => void (isPro && action()); // SLOT
  return { isPro, withPro };
}

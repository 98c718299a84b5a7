import { type ProFeature, hasPro } from "@packages/core/queries/pro/proGate";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { attempt } from "../../state/failures";
import { openSheet } from "../../state/sheets";
import { ProSheet } from "./ProSheet";

export function usePro() {
  const { store } = useCore();
  const isPro = useLiveQuery(hasPro);
  /** Runs `action` now with Pro; otherwise shows the Pro sheet, and runs it after a purchase. */
  const withPro = (feature: ProFeature, action: () => unknown): void =>
    void attempt(async () =>
      (isPro ?? (await store.read(hasPro)))
        ? action()
        : openSheet(<ProSheet feature={feature} onUnlocked={action} />),
    );
  return { isPro, withPro };
}

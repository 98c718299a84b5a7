import { useEffect, useEffectEvent, useState } from "react";

import { hasPro } from "@packages/core/queries/pro/proGate";
import { askPrice, buyPro, restorePro } from "@packages/core/services/pro/purchase";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";
import { showToast } from "../../state/toast";

type Request = "price" | "buy" | "restore";
type Notice = "pending" | "failed" | "unavailable" | "timeout" | "lateAnswer" | "notFound";

export function usePurchase(onUnlocked?: () => unknown) {
  const core = useCore();
  const { t } = useTranslator();
  const [price, setPrice] = useState<string>();
  const [waitingFor, setWaitingFor] = useState<Request | null>("price");
  const [notice, setNotice] = useState<Notice>();

  const requests: Record<Request, () => Promise<Notice | "purchased" | "cancelled" | undefined>> = {
    async price() {
      const product = await askPrice(core);
      if (typeof product === "string") return product;
      setPrice(product.price);
    },
    async buy() {
      const outcome = await buyPro(core);
      return outcome === "timeout" ? "lateAnswer" : outcome;
    },
    restore: () => restorePro(core),
  };

  async function ask(request: Request): Promise<void> {
    setNotice(undefined);
    setWaitingFor(request);
    await attempt(async () => {
      const answer = await requests[request]();
      if (answer !== "purchased" && answer !== "cancelled") setNotice(answer);
    });
    setWaitingFor(null);
  }

  const start = useEffectEvent(() => void ask("price"));
  useEffect(() => start(), []);

  // The sheet watches the stored purchase, so it also closes on a parent's approval or a late
  // answer from the store.
  const isPro = useLiveQuery(hasPro);
  const finish = useEffectEvent(() => {
    closeSheet();
    showToast({ message: t("pro.unlocked") });
    void attempt(() => onUnlocked?.());
  });
  useEffect(() => {
    if (isPro) finish();
  }, [isPro]);

  return { price, waitingFor, notice, ask };
}

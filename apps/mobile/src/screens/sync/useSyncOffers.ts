import { moveItems, startAfresh } from "@packages/core/commands/sync/syncAgain";
import { readStopped } from "@packages/core/queries/sync/stoppedLinks";
import type { SyncKind } from "@packages/domain/sync/systemItem";

import { type SyncOffer, askAboutSync } from "../../components/sync/askAboutSync";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";

/** Ways to bring back what is out of sync. `target` names where tasks are written, if anywhere. */
export function useSyncOffers(kind: SyncKind, target: string | undefined) {
  const { t } = useTranslator();
  const { store, runner } = useCore();
  const stopped = useLiveQuery(readStopped, kind, useNow().date);
  if (!stopped) return [];

  function offer(name: SyncOffer, message: string, command: typeof moveItems) {
    const names = { from: stopped?.leftIn.join(", "), to: target };
    const label = t(`sync.${name}.action`, names);
    const onPress = () =>
      attempt(async () => {
        if (!(await askAboutSync(t, name, names))) return;
        await store.write((tx) => command(tx, kind));
        await runner.reconcile(["sync"]);
      });
    return { message, action: { label, onPress } };
  }

  const { leftCount, leftIn, keptCount } = stopped;
  const left = t("sync.leftIn", { count: leftCount, name: leftIn.join(", ") });
  return [
    leftCount > 0 ? offer(target ? "move" : "remove", left, moveItems) : [],
    keptCount > 0 ? offer("afresh", t("sync.keptCount", { count: keptCount }), startAfresh) : [],
  ].flat();
}

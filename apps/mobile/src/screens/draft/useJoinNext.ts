import { joinDrafts } from "@packages/core/commands/draft/joinDrafts";
import { useNavigation, useRoute } from "@react-navigation/native";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import type { ScreenProps } from "../../navigation/routes";

type Screen = ScreenProps<"ReviewCapture">;

/** Makes the queue's next picture a page of this draft. Undefined when none is waiting. */
export function useJoinNext() {
  const { store } = useCore();
  const run = useSingleRun();
  const navigation = useNavigation<Screen["navigation"]>();
  const { id, queue } = useRoute<Screen["route"]>().params;
  const nextId = queue?.waiting[0]?.id;
  if (!(id && nextId)) return undefined;

  return () =>
    run(async () => {
      await store.write((tx) => joinDrafts(tx, id, nextId));
      const rest = { total: queue.total - 1, waiting: queue.waiting.slice(1) };
      navigation.setParams({ queue: rest.total > 1 ? rest : undefined });
    });
}

import { listLabel } from "@packages/core/list/listLabel";
import { findList } from "@packages/core/list/listQueries";
import { resumeSharing, shareList, stopSharing } from "@packages/core/share/shareCommands";
import { readListLink } from "@packages/core/share/shareQueries";
import type { Tx } from "@packages/core/store/store";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useWording } from "../../hooks/useWording";
import { confirm } from "../common/confirm";
import { attempt } from "../common/toast";

export function useShareLink(listId: string) {
  const { store, ports } = useCore();
  const { t } = useWording();
  const list = useLiveQuery(findList, listId);
  const link = useLiveQuery(readListLink, listId);
  const run = (command: (tx: Tx, listId: string) => Promise<unknown>) =>
    attempt(() => store.write((tx) => command(tx, listId)));

  return {
    name: list && listLabel(list, t),
    link,
    serverUrl: ports.network.serverUrl,
    share: () => run(shareList),
    resume: () => run(resumeSharing),
    dismiss: () => run(stopSharing),
    async stop() {
      const isConfirmed = await confirm({
        title: t("share.stopTitle"),
        body: t("share.stopBody"),
        confirmLabel: t("share.revoke"),
      });
      if (isConfirmed) await run(stopSharing);
    },
  };
}

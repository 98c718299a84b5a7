import { resumeSharing, shareList, stopSharing } from "@packages/core/commands/share/shareCommands";
import { readListLink } from "@packages/core/queries/share/shareQueries";
import { findList } from "@packages/core/rows/list/listRows";
import type { Tx } from "@packages/core/store/store";
import { listLabel } from "@packages/i18n/listLabel";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { confirm } from "../common/confirm";

export function useShareLink(listId: string) {
  const { store, ports } = useCore();
  const { t } = useTranslator();
  const list = useLiveQuery(findList, listId);
  const link = useLiveQuery(readListLink, listId, useNow());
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

import { useState } from "react";

import { switchSyncOff } from "@packages/core/commands/sync/chooseSync";
import { readSyncStatus } from "@packages/core/queries/sync/syncQueries";
import type { SyncKind } from "@packages/domain/sync/systemItem";

import { usePro } from "../../components/pro/usePro";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePermission } from "../../hooks/usePermission";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { openSheet } from "../../state/sheets";
import { SyncChoiceSheet } from "./SyncChoiceSheet";

export function useSyncCard(kind: SyncKind) {
  const { t } = useTranslator();
  const { store, runner } = useCore();
  const { withPro } = usePro();
  const permission = usePermission(kind);
  const status = useLiveQuery(readSyncStatus, kind);
  const [wasRefused, setWasRefused] = useState(false);
  // Android has no system reminders.
  if (!status || !permission.state || permission.state === "unavailable") return null;

  const choose = () =>
    withPro("sync", async () => {
      if ((await permission.request()) !== "granted") return setWasRefused(true);
      openSheet(<SyncChoiceSheet kind={kind} saved={status.choice} />);
    });
  const syncNow = () => attempt(() => runner.reconcile(["sync"]));
  const notice = (message: string, label: string, onPress: () => void) => ({
    message,
    action: { label, onPress },
  });
  const notices = {
    paused: notice(t("sync.paused"), t("pro.unlock"), () => withPro("sync", syncNow)),
    denied: notice(t(`sync.${kind}.denied`), t("common.openSettings"), permission.openSettings),
    failed: notice(t("sync.failed"), t("common.retry"), syncNow),
    missing: notice(t(`sync.${kind}.missing`), t("sync.chooseAgain"), choose),
  };
  const problem = wasRefused && permission.state !== "granted" ? "denied" : status.problem;

  return {
    ...status,
    notice: problem && notices[problem],
    choose,
    switchTo: (isOn: boolean) =>
      isOn ? choose() : attempt(() => store.write((tx) => switchSyncOff(tx, kind))),
  };
}

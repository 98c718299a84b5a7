import { useEffect, useState } from "react";

import { switchSyncOff } from "@packages/core/commands/sync/chooseSync";
import { readSyncSummary } from "@packages/core/queries/sync/syncQueries";
import type { SyncProgress } from "@packages/core/services/sync/syncReconciler";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { View } from "react-native";

import { Button } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { ProgressBar } from "../../components/common/ProgressBar";
import { Text } from "../../components/common/Text";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";

// Less than this is over before it could be read.
const SHOWN_FROM = 20;

/** "Sync now", or the progress of a large sync. */
export function SyncActivity() {
  const { t } = useTranslator();
  const { store, runner, reconcilers } = useCore();
  const summary = useLiveQuery(readSyncSummary);
  const { run, isBusy } = useSingleRun();
  const [progress, setProgress] = useState<SyncProgress | null>(null);
  useEffect(() => reconcilers.sync.onProgress(setProgress), [reconcilers]);

  if (!summary || summary === "off") return null;
  if (!progress || progress.total < SHOWN_FROM)
    return (
      <Button
        variant="amber"
        icon={RefreshCw}
        label={t("sync.now")}
        isBusy={isBusy}
        onPress={() => run(() => runner.reconcile(["sync"]))}
        className="m-4"
      />
    );

  const { kind, done, total } = progress;
  return (
    <Card className="m-4 gap-3 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="semibold">{t("sync.working")}</Text>
        <Text tone="muted">{t("sync.progress", { done, total })}</Text>
      </View>
      <ProgressBar label={t("sync.working")} percent={Math.round((100 * done) / total)} />
      <Button
        variant="secondary"
        label={t("sync.stop")}
        onPress={() => attempt(() => store.write((tx) => switchSyncOff(tx, kind)))}
      />
    </Card>
  );
}

import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { View } from "react-native";

import { Button } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { ProgressBar } from "../../components/common/ProgressBar";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { useSyncActivity } from "./useSyncActivity";

/** "Sync now", or the progress of a large sync. */
export function SyncActivity() {
  const { t } = useTranslator();
  const { isOn, isBusy, progress, syncNow, stop } = useSyncActivity();

  if (!isOn) return null;
  if (!progress)
    return (
      <Button
        variant="amber"
        icon={RefreshCw}
        label={t("sync.now")}
        isBusy={isBusy}
        onPress={syncNow}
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
      <Button variant="secondary" label={t("sync.stop")} onPress={() => stop(kind)} />
    </Card>
  );
}

import { useKeepAwake } from "expo-keep-awake";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import type { Progress } from "./useBackupJob";

export function BackupProgress({ step, percent, onCancel }: Progress & { onCancel(): void }) {
  const { t } = useTranslator();
  // A locked phone suspends the app, and a large backup takes longer than the screen stays on.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = t(`backup.${step}`);
  return (
    <Card className="w-full gap-3 p-4">
      <View className="flex-row justify-between gap-3">
        <Text weight="semibold" aria-live="polite" className="shrink">
          {label}
        </Text>
        <Text tone="muted">{t("backup.percent", { percent })}</Text>
      </View>
      <ProgressBar label={label} percent={percent} />
      <Text size="detail" tone="muted">
        {t("backup.keepOpen")}
      </Text>
      <Button
        variant="secondary"
        label={t("common.cancel")}
        disabled={percent === 100}
        onPress={onCancel}
      />
    </Card>
  );
}

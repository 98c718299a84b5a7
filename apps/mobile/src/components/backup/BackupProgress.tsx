import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { KeepAwake } from "../common/KeepAwake";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import type { Progress } from "./useBackupJob";

export function BackupProgress({ step, percent, onCancel }: Progress & { onCancel(): void }) {
  const { t } = useTranslator();
  const label = t(`backup.${step}`);
  return (
    <Card className="w-full gap-3 p-4">
      <KeepAwake />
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

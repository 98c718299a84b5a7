import { COUNTED, type Counts } from "@packages/domain/backup/manifest";
import { momentAt } from "@packages/domain/time/timeZone";
import type { Instant } from "@packages/domain/time/wallTime";
import Archive from "lucide-react-native/icons/archive";
import { View } from "react-native";

import { Card } from "../../components/common/Card";
import { Icon } from "../../components/common/Icon";
import { Text } from "../../components/common/Text";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";

type Props = { lastBackupAt: Instant | null; counts: Counts };

export function BackupStatus({ lastBackupAt, counts }: Props) {
  const { t, formats, tag } = useTranslator();
  const now = useNow();
  const last =
    lastBackupAt === null ? null : formats.due(momentAt(lastBackupAt, now.zone), now.date);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-md bg-wash">
          <Icon as={Archive} tone="accent" size={24} />
        </View>
        <View className="flex-1">
          {last && (
            <Text size="detail" tone="muted">
              {t("backup.last")}
            </Text>
          )}
          <Text role="heading" aria-level={2} size="heading" weight="semibold">
            {last ?? t("backup.noneYet")}
          </Text>
        </View>
      </View>
      <Text tone="muted">{t("backup.about")}</Text>
      <View className="flex-row flex-wrap gap-2 border-line border-t pt-3">
        {COUNTED.map((kind) => (
          <View key={kind} accessible className="grow items-center">
            <Text size="heading" weight="semibold">
              {counts[kind].toLocaleString(tag)}
            </Text>
            <Text size="detail" tone="muted">
              {t(`backup.counts.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

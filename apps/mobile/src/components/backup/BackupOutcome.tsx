import { describeFailure } from "@packages/core/lib/refusal";
import type { MadeBackup } from "@packages/core/services/backup/exportBackup";
import { formatBytes } from "@packages/i18n/formatBytes";
import type { Translator } from "@packages/i18n/translator";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Announcement } from "../common/Announcement";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { TextButton } from "../common/TextButton";
import type { Outcome } from "./useBackupJob";

function describeBackup(
  { name, size, missingFiles, database }: MadeBackup,
  { t }: Translator,
): string[] {
  const lines = [`${name} (${formatBytes(size, t)})`];
  if (missingFiles > 0) lines.push(t("backup.missingOnPhone", { count: missingFiles }));
  if (database !== "sound") lines.push(t(`backup.database.${database}`));
  return lines;
}

function describeOutcome(outcome: Outcome, translator: Translator): string[] {
  if (outcome.kind === "made") return describeBackup(outcome.backup, translator);
  if (outcome.kind === "restored") return [translator.t("backup.afterwards")];
  return [describeFailure(outcome.error, translator.t)];
}

/** Stays on the page, unlike a toast: the person may have looked away during a long wait. */
export function BackupOutcome({ outcome }: { outcome: Outcome }) {
  const translator = useTranslator();
  const { t } = translator;
  const needsAttention =
    outcome.kind === "made"
      ? outcome.backup.missingFiles > 0 || outcome.backup.database === "missing"
      : outcome.kind !== "restored";
  return (
    <Card className="w-full flex-row gap-3 p-4">
      <Icon
        as={needsAttention ? TriangleAlert : CircleCheck}
        tone={needsAttention ? "danger" : "done"}
        size={22}
      />
      <View className="flex-1">
        <View role="alert" className="gap-1">
          <Text weight="semibold">
            <Announcement isAlert>{t(`backup.${outcome.kind}`)}</Announcement>
          </Text>
          {describeOutcome(outcome, translator).map((line) => (
            <Text key={line} size="detail" tone="muted">
              {line}
            </Text>
          ))}
        </View>
        {outcome.kind === "made" && outcome.onNotSaved && (
          <TextButton label={t("backup.notSaved")} onPress={outcome.onNotSaved} className="-mb-3" />
        )}
      </View>
    </Card>
  );
}

import { describeFailure, isDiskFull, isRefusal } from "@packages/core/lib/refusal";
import type { Ports } from "@packages/platform/ports";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Share from "lucide-react-native/icons/share";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ScrollView, View } from "react-native";

import { BackupOutcome } from "../components/backup/BackupOutcome";
import { BackupProgress } from "../components/backup/BackupProgress";
import { RestoreQuestion } from "../components/backup/RestoreQuestion";
import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { Screen } from "../components/common/Screen";
import { useTranslator } from "../hooks/useTranslator";
import { Presentation } from "./Presentation";
import { useCrashBackup } from "./useCrashBackup";

type Props = { ports: Ports; error: unknown; onRetry(): void };

function Content({ ports, error, onRetry }: Props) {
  const { t } = useTranslator();
  const { progress, outcome, offer, cancel, startExport, startImport } = useCrashBackup(
    ports,
    onRetry,
  );
  const hasKnownCause = isRefusal(error) || isDiskFull(error);

  if (offer) {
    return (
      <View className="flex-1 pt-6">
        <RestoreQuestion {...offer} />
      </View>
    );
  }
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <EmptyState
        icon={TriangleAlert}
        title={t("launch.failedTitle")}
        body={hasKnownCause ? describeFailure(error, t) : t("launch.failedBody")}
      >
        {outcome && <BackupOutcome outcome={outcome} />}
        {progress ? (
          <BackupProgress {...progress} onCancel={cancel} />
        ) : (
          <View className="w-full gap-3">
            <Button label={t("common.retry")} onPress={onRetry} />
            <Button
              variant="secondary"
              icon={Share}
              label={t("backup.rescue")}
              onPress={startExport}
            />
            {!hasKnownCause && (
              <Button
                variant="secondary"
                icon={ArchiveRestore}
                label={t("backup.import")}
                onPress={startImport}
              />
            )}
          </View>
        )}
      </EmptyState>
    </ScrollView>
  );
}

export const CrashScreen = (props: Props) => (
  <Presentation ports={props.ports} appearance="system" language="system">
    <Screen>
      <Content {...props} />
    </Screen>
  </Presentation>
);

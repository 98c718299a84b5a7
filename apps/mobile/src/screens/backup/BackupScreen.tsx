import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { BackupOutcome } from "../../components/backup/BackupOutcome";
import { BackupProgress } from "../../components/backup/BackupProgress";
import { ImportRow } from "../../components/backup/ImportRow";
import { RestoreQuestion } from "../../components/backup/RestoreQuestion";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { SectionLabel } from "../../components/common/SectionLabel";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { BackupStatus } from "./BackupStatus";
import { DamagedDatabases } from "./DamagedDatabases";
import { useBackup } from "./useBackup";

function Content() {
  const { t } = useTranslator();
  const { counts, lastBackupAt, progress, outcome, offer, cancel, startExport, startImport } =
    useBackup();

  if (!counts || lastBackupAt === undefined) return null;
  if (offer) return <RestoreQuestion {...offer} />;
  return (
    // A new outcome starts the page from the top, where it is shown.
    <ScreenBody key={outcome?.kind}>
      {outcome && <BackupOutcome outcome={outcome} />}
      <BackupStatus lastBackupAt={lastBackupAt} counts={counts} />
      {progress ? (
        <BackupProgress {...progress} onCancel={cancel} />
      ) : (
        <>
          <Button variant="amber" icon={Share} label={t("backup.export")} onPress={startExport} />
          <Text size="detail" tone="muted" className="px-1 text-center">
            {t("backup.privacy")}
          </Text>
          <View>
            <SectionLabel label={t("backup.restoreHeading")} />
            <ImportRow detail={t("backup.importDetail")} onPress={startImport} />
          </View>
          <DamagedDatabases />
        </>
      )}
    </ScreenBody>
  );
}

export function BackupScreen() {
  const { t } = useTranslator();
  return (
    <Screen>
      <StackHeader title={t("backup.title")} />
      <Content />
    </Screen>
  );
}

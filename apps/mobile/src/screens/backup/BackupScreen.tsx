import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { BackupOutcome } from "../../components/backup/BackupOutcome";
import { BackupProgress } from "../../components/backup/BackupProgress";
import { Button } from "../../components/common/Button";
import { Icon } from "../../components/common/Icon";
import { Row, RowCard } from "../../components/common/Row";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { SectionLabel } from "../../components/common/SectionLabel";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { BackupStatus } from "./BackupStatus";
import { RestoreQuestion } from "./RestoreQuestion";
import { useBackup } from "./useBackup";

function Content() {
  const { t } = useTranslator();
  const { counts, lastBackupAt, progress, outcome, offer, cancel, startExport, startImport } =
    useBackup();

  if (!counts || lastBackupAt === undefined) return null;
  if (offer) return <RestoreQuestion {...offer} onPhone={counts} />;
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
            <RowCard>
              <Row
                icon={ArchiveRestore}
                label={t("backup.import")}
                detail={t("backup.importDetail")}
                onPress={startImport}
              >
                <Icon as={ChevronRight} tone="muted" />
              </Row>
            </RowCard>
          </View>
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

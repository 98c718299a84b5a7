import { lastBackupSetting } from "@packages/core/queries/backup/backupHint";
import { momentAt } from "@packages/domain/time/timeZone";
import Archive from "lucide-react-native/icons/archive";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { useNow } from "../../hooks/useNow";
import { useSetting } from "../../hooks/useSetting";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";

export function BackupSettingsRow() {
  const { t, formats } = useTranslator();
  const now = useNow();
  const [lastBackupAt] = useSetting(lastBackupSetting);
  const day = lastBackupAt
    ? formats.day(momentAt(lastBackupAt, now.zone).date, now.date, "short")
    : undefined;
  return (
    <Row
      icon={Archive}
      label={t("backup.title")}
      value={lastBackupAt === null ? t("backup.never") : day}
      onPress={() => openScreen("Backup")}
    >
      <Icon as={ChevronRight} tone="muted" />
    </Row>
  );
}

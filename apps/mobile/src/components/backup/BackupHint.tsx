import { dismissBackupHint, isBackupDue } from "@packages/core/queries/backup/backupHint";
import Archive from "lucide-react-native/icons/archive";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { attempt } from "../../state/failures";
import { Banner } from "../common/Banner";

export function BackupHint() {
  const { t } = useTranslator();
  const { store } = useCore();
  const isDue = useLiveQuery(isBackupDue, useNow().instant);
  if (!isDue) return null;
  return (
    <Banner
      icon={Archive}
      message={t("backup.hint")}
      action={{ label: t("backup.hintAction"), onPress: () => openScreen("Backup") }}
      onDismiss={() => attempt(() => store.write(dismissBackupHint))}
      className="mt-2"
    />
  );
}

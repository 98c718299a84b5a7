import Archive from "lucide-react-native/icons/archive";

import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Banner } from "../common/Banner";
import { useBackupHint } from "./useBackupHint";

export function BackupHint() {
  const { t } = useTranslator();
  const { isDue, dismiss } = useBackupHint();
  if (!isDue) return null;
  return (
    <Banner
      icon={Archive}
      message={t("backup.hint")}
      action={{ label: t("backup.hintAction"), onPress: () => openScreen("Backup") }}
      onDismiss={dismiss}
      className="mt-2"
    />
  );
}

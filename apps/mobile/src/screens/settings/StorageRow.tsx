import { formatBytes } from "@packages/i18n/formatBytes";
import HardDrive from "lucide-react-native/icons/hard-drive";

import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { SheetButtons } from "../../components/common/SheetButtons";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { useStorageUse } from "./useStorageUse";

function StorageSheet() {
  const bytes = useStorageUse();
  const { t } = useTranslator();
  return (
    <Sheet title={t("settings.storage.title")} subtitle={t("settings.storage.deletedHint")}>
      <Rows>
        {(["media", "database", "free"] as const).map((part) => (
          <Row
            key={part}
            label={t(`settings.storage.${part}`)}
            value={bytes && formatBytes(bytes[part], t)}
          />
        ))}
      </Rows>
      <SheetButtons
        label={t("review.deleted")}
        onPress={() => openScreen("RecentlyDeleted")}
        cancel={{ label: t("common.close") }}
      />
    </Sheet>
  );
}

export function StorageRow() {
  const { t } = useTranslator();
  const bytes = useStorageUse();
  return (
    <Row
      icon={HardDrive}
      label={t("settings.storage.title")}
      value={bytes && formatBytes(bytes.media + bytes.database, t)}
      onPress={() => openSheet(<StorageSheet />)}
    />
  );
}

import { formatBytes } from "@packages/i18n/formatBytes";
import HardDrive from "lucide-react-native/icons/hard-drive";

import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { closeSheet, openSheet } from "../common/sheets";
import { useStorageUse } from "./useStorageUse";

function StorageSheet() {
  const bytes = useStorageUse();
  const { t, language } = useWording();
  return (
    <Sheet title={t("settings.storage.title")} subtitle={t("settings.storage.deletedHint")}>
      <Rows>
        {(["media", "database", "free"] as const).map((part) => (
          <Row
            key={part}
            label={t(`settings.storage.${part}`)}
            value={bytes && formatBytes(bytes[part], language)}
          />
        ))}
      </Rows>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("common.close")}
          onPress={closeSheet}
          className="grow"
        />
        <Button
          label={t("review.deleted")}
          onPress={() => openScreen("RecentlyDeleted")}
          className="grow"
        />
      </ButtonRow>
    </Sheet>
  );
}

export function StorageRow() {
  const { t, language } = useWording();
  const bytes = useStorageUse();
  return (
    <Row
      icon={HardDrive}
      label={t("settings.storage.title")}
      value={bytes && formatBytes(bytes.media + bytes.database, language)}
      onPress={() => openSheet(<StorageSheet />)}
    />
  );
}

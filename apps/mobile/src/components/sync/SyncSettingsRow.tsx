import { readSyncSummary } from "@packages/core/queries/sync/syncQueries";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { ProBadge } from "../pro/ProBadge";

export function SyncSettingsRow() {
  const { t } = useTranslator();
  const summary = useLiveQuery(readSyncSummary);
  return (
    <Row
      icon={RefreshCw}
      label={t("sync.title")}
      value={summary && t(`sync.${summary}`)}
      valueTone={summary === "attention" ? "danger" : "muted"}
      onPress={() => openScreen("SyncSettings")}
    >
      <ProBadge />
      <Icon as={ChevronRight} tone="muted" />
    </Row>
  );
}

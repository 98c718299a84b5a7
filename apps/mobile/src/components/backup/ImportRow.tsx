import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "../common/Icon";
import { Row, RowCard } from "../common/Row";

export function ImportRow({ detail, onPress }: { detail: string; onPress(): void }) {
  const { t } = useTranslator();
  return (
    <RowCard>
      <Row icon={ArchiveRestore} label={t("backup.import")} detail={detail} onPress={onPress}>
        <Icon as={ChevronRight} tone="muted" />
      </Row>
    </RowCard>
  );
}

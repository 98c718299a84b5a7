import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { useWording } from "../../hooks/useWording";
import { Icon } from "../common/Icon";
import { Mark } from "../common/Mark";
import { Row, RowCard } from "../common/Row";
import { openSheet } from "../common/sheets";
import { ProSheet } from "./ProSheet";
import { usePro } from "./usePro";

export function ProSettingsCard() {
  const { t } = useWording();
  const { isPro } = usePro();
  return (
    <RowCard>
      <Row
        leading={<Mark size={44} />}
        label={t("pro.name")}
        detail={t(isPro ? "pro.owned" : "pro.offer")}
        onPress={isPro === false ? () => openSheet(<ProSheet />) : undefined}
      >
        <Icon as={isPro ? Check : ChevronRight} tone={isPro ? "done" : "muted"} />
      </Row>
    </RowCard>
  );
}

import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Icon } from "../common/Icon";
import { Logo } from "../common/Logo";
import { Row, RowCard } from "../common/Row";
import { ProSheet } from "./ProSheet";

export function ProSettingsCard({ isPro }: { isPro: boolean }) {
  const { t } = useTranslator();
  return (
    <RowCard>
      <Row
        leading={<Logo size={44} />}
        label={t("pro.name")}
        detail={t(isPro ? "pro.owned" : "pro.offer")}
        onPress={isPro ? undefined : () => openSheet(<ProSheet />)}
      >
        <Icon as={isPro ? Check : ChevronRight} tone={isPro ? "done" : "muted"} />
      </Row>
    </RowCard>
  );
}

import ChevronRight from "lucide-react-native/icons/chevron-right";
import LayoutGrid from "lucide-react-native/icons/layout-grid";

import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { LiveSwitch } from "./LiveSwitch";

export function WidgetSettingsRows() {
  const { t } = useTranslator();
  return (
    <>
      <LiveSwitch />
      <Row
        icon={LayoutGrid}
        label={t("widgets.helpTitle")}
        onPress={() => openScreen("WidgetHelp")}
      >
        <Icon as={ChevronRight} tone="muted" />
      </Row>
    </>
  );
}

import ChevronRight from "lucide-react-native/icons/chevron-right";
import LayoutGrid from "lucide-react-native/icons/layout-grid";

import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";
import { LiveSwitch } from "./LiveSwitch";

export function GlanceSettingsRows() {
  const { t } = useWording();
  return (
    <>
      <LiveSwitch />
      <Row icon={LayoutGrid} label={t("glance.helpTitle")} onPress={() => openScreen("WidgetHelp")}>
        <Icon as={ChevronRight} tone="muted" />
      </Row>
    </>
  );
}

import { readTemplates } from "@packages/core/queries/template/templateQueries";
import CopyPlus from "lucide-react-native/icons/copy-plus";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Row } from "../common/Row";
import { ProBadge } from "../pro/ProBadge";
import { usePro } from "../pro/usePro";

const open = () => openScreen("Templates");

export function TemplatesRow() {
  const { t } = useTranslator();
  const { withPro } = usePro();
  // Templates stay visible after a refund.
  const hasAny = useLiveQuery(readTemplates, 1)?.length === 1;
  return (
    <Row
      icon={CopyPlus}
      label={t("template.title")}
      onPress={hasAny ? open : () => withPro("templates", open)}
    >
      <ProBadge />
    </Row>
  );
}

import { listLabel } from "@packages/core/list/listLabel";
import { requireList } from "@packages/core/list/listQueries";
import { saveListAsTemplate } from "@packages/core/template/templateCommands";
import CopyPlus from "lucide-react-native/icons/copy-plus";

import { useCore } from "../../hooks/useCore";
import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { Row } from "../common/Row";
import { closeAllSheets } from "../common/sheets";
import { showToast } from "../common/toast";
import { ProBadge } from "../pro/ProBadge";
import { usePro } from "../pro/usePro";

export function SaveAsTemplateRow({ listId }: { listId: string }) {
  const { store } = useCore();
  const { t } = useWording();
  const { withPro } = usePro();

  async function save() {
    closeAllSheets();
    const templateId = await store.write(async (tx) =>
      saveListAsTemplate(tx, listId, listLabel(await requireList(tx.db, listId), t)),
    );
    const run = () => openScreen("TemplateEditor", { templateId });
    showToast({ message: t("template.saved"), action: { label: t("common.open"), run } });
  }

  return (
    <Row icon={CopyPlus} label={t("template.saveList")} onPress={() => withPro("templates", save)}>
      <ProBadge />
    </Row>
  );
}

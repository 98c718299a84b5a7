import { saveListAsTemplate } from "@packages/core/commands/template/templateCommands";
import { requireList } from "@packages/core/rows/list/listRows";
import { listLabel } from "@packages/i18n/listLabel";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { closeAllSheets } from "../../state/sheets";
import { showToast } from "../../state/toast";
import { usePro } from "../pro/usePro";

export function useSaveAsTemplate(listId: string) {
  const { store } = useCore();
  const { t } = useTranslator();
  const { withPro } = usePro();

  async function save() {
    closeAllSheets();
    const { templateId, leavesOutFiles } = await store.write(async (tx) =>
      saveListAsTemplate(tx, listId, listLabel(await requireList(tx.db, listId), t)),
    );
    const run = () => openScreen("TemplateEditor", { templateId });
    const message = t(leavesOutFiles ? "template.savedWithoutFiles" : "template.saved");
    showToast({ message, action: { label: t("common.open"), run } });
  }

  return () => withPro("templates", save);
}

import {
  deleteTemplate,
  removeTemplateItem,
  renameTemplate,
  saveTemplateItems,
} from "@packages/core/commands/template/templateCommands";
import { readTemplateDetail } from "@packages/core/queries/template/templateQueries";
import type { TemplateItem, TemplateItemDraft } from "@packages/domain/template/templateSchema";

import { confirm } from "../../components/common/confirm";
import { useSavedText } from "../../components/common/useSavedText";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { showUndo } from "../../state/toast";

export function useTemplateEditor(id: string, onDeleted: () => void) {
  const { store } = useCore();
  const { t } = useTranslator();
  const template = useLiveQuery(readTemplateDetail, id);
  const name = useSavedText(template?.name ?? "", (text) =>
    store.write((tx) => renameTemplate(tx, id, text)),
  );

  const saveItems = (items: TemplateItemDraft[]) =>
    store.write((tx) => saveTemplateItems(tx, id, items));

  async function removeItem(item: TemplateItem) {
    await store.write((tx) => removeTemplateItem(tx, id, item.id));
    showUndo(t("template.itemRemoved", { title: item.title }), () => saveItems([item]));
  }

  async function askAndDelete() {
    const isConfirmed = await confirm({
      title: t("template.deleteTitle"),
      body: t("template.deleteBody", { name: template?.name }),
      confirmLabel: t("common.delete"),
    });
    if (!isConfirmed) return;
    await store.write((tx) => deleteTemplate(tx, id));
    onDeleted();
  }

  return {
    template,
    name,
    removeItem,
    saveItem: (item: TemplateItem) => saveItems([item]),
    askAndDelete: () => attempt(askAndDelete),
  };
}

import type { ReactNode } from "react";

import type { ListDetail } from "@packages/core/queries/list/listQueries";
import { listLabel } from "@packages/i18n/listLabel";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";

import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { ExportListRow } from "../../components/import/TaskFileRows";
import { ListEditorSheet } from "../../components/list/ListEditorSheet";
import { SaveAsTemplateRow } from "../../components/template/SaveAsTemplateRow";
import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd, openSheet } from "../../state/sheets";
import { DeleteListSheet } from "./DeleteListSheet";

const goOnTo = (sheet: ReactNode) => closeAnd(() => openSheet(sheet));

export function ListMenuSheet({ list, onLeave }: { list: ListDetail; onLeave(): void }) {
  const { t } = useTranslator();
  return (
    <Sheet title={t("task.more")} subtitle={listLabel(list, t)}>
      <Rows>
        <Row
          icon={Pencil}
          label={t(list.isInbox ? "lists.recolor" : "lists.renameOrRecolor")}
          onPress={goOnTo(<ListEditorSheet list={list} />)}
        />
        <SaveAsTemplateRow listId={list.id} />
        <ExportListRow listId={list.id} />
        {!list.isInbox && (
          <Row
            icon={Trash}
            label={t("lists.delete")}
            isDestructive
            onPress={goOnTo(<DeleteListSheet list={list} onLeave={onLeave} />)}
          />
        )}
      </Rows>
    </Sheet>
  );
}

import type { ReactNode } from "react";

import type { ListDetail } from "@packages/core/queries/list/listQueries";
import { listLabel } from "@packages/i18n/listLabel";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";

import { useTranslator } from "../../hooks/useTranslator";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { closeSheet, openSheet } from "../common/sheets";
import { SaveAsTemplateRow } from "../template/SaveAsTemplateRow";
import { DeleteListSheet } from "./DeleteListSheet";
import { ListEditorSheet } from "./ListEditorSheet";

const goOnTo = (sheet: ReactNode) => () => {
  closeSheet();
  openSheet(sheet);
};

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

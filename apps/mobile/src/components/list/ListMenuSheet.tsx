import type { ReactNode } from "react";

import { listLabel } from "@packages/core/list/listLabel";
import type { ListDetail } from "@packages/core/list/listQueries";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";

import { useWording } from "../../hooks/useWording";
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
  const { t } = useWording();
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

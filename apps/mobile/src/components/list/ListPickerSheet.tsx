import { readLists } from "@packages/core/rows/list/listRows";
import { listLabel } from "@packages/i18n/listLabel";
import Plus from "lucide-react-native/icons/plus";

import { useIsShared } from "../../hooks/useIsShared";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet, openSheet } from "../../state/sheets";
import { ChoiceRow } from "../common/ChoiceRow";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { ListDot } from "./ListDot";
import { ListEditorSheet } from "./ListEditorSheet";

export type ListChoice = { listId: string; onChange(listId: string): void };

export function ListPickerSheet({ listId, onChange }: ListChoice) {
  const { t } = useTranslator();
  const isShared = useIsShared();
  const choose = (id: string) => {
    closeSheet();
    onChange(id);
  };
  const create = () => {
    closeSheet();
    openSheet(<ListEditorSheet onCreated={onChange} />);
  };
  return (
    <Sheet title={t("task.list")}>
      <Rows>
        {useLiveQuery(readLists)?.map((list) => (
          <ChoiceRow
            key={list.id}
            leading={<ListDot colorHex={list.colorHex} />}
            label={listLabel(list, t)}
            detail={isShared(list.id) ? t("share.sharedList") : undefined}
            isChosen={list.id === listId}
            onPress={() => choose(list.id)}
          />
        ))}
        <Row icon={Plus} label={t("lists.new")} onPress={create} />
      </Rows>
    </Sheet>
  );
}

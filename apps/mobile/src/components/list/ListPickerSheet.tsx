import { listLabel } from "@packages/core/list/listLabel";
import { readLists } from "@packages/core/list/listQueries";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useWording } from "../../hooks/useWording";
import { ChoiceRow } from "../common/ChoiceRow";
import { Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { closeSheet } from "../common/sheets";
import { ListDot } from "./ListDot";

export type ListChoice = { listId: string; onChange(listId: string): void };

export function ListPickerSheet({ listId, onChange }: ListChoice) {
  const { t } = useWording();
  const choose = (id: string) => {
    closeSheet();
    onChange(id);
  };
  return (
    <Sheet title={t("task.list")}>
      <Rows>
        {useLiveQuery(readLists)?.map((list) => (
          <ChoiceRow
            key={list.id}
            leading={<ListDot colorHex={list.colorHex} />}
            label={listLabel(list, t)}
            isChosen={list.id === listId}
            onPress={() => choose(list.id)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}

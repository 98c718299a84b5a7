import { readLists } from "@packages/core/rows/list/listRows";
import type { List } from "@packages/core/rows/list/listTables";
import { listLabel } from "@packages/i18n/listLabel";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { useIsShared } from "../../hooks/useIsShared";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd, openSheet } from "../../state/sheets";
import { ChoiceRow } from "../common/ChoiceRow";
import { LongList } from "../common/LongList";
import { Row, Rows } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { useSheetRoom } from "../common/useSheetRoom";
import { ListDot } from "./ListDot";
import { ListEditorSheet } from "./ListEditorSheet";

const ROW_HEIGHT = 51;

export type ListChoice = { listId?: string; onChange(listId: string): void };

export function ListPickerSheet({ listId, onChange }: ListChoice) {
  const { t } = useTranslator();
  const isShared = useIsShared();
  const lists = useLiveQuery(readLists) ?? [];
  const height = useSheetRoom(2 * ROW_HEIGHT);

  const create = closeAnd(() => openSheet(<ListEditorSheet onCreated={onChange} />));
  const row = (list: List) => (
    <ChoiceRow
      key={list.id}
      leading={<ListDot colorHex={list.colorHex} />}
      label={listLabel(list, t)}
      detail={isShared(list.id) ? t("share.sharedList") : undefined}
      isChosen={list.id === listId}
      onPress={closeAnd(() => onChange(list.id))}
    />
  );
  return (
    <Sheet title={t("task.list")}>
      <Rows>
        {lists.length * ROW_HEIGHT <= height ? (
          lists.map(row)
        ) : (
          <View style={{ height }}>
            <LongList
              data={lists}
              keyExtractor={(list) => list.id}
              renderItem={({ item }) => row(item)}
              renderScrollComponent={ScrollView}
              contentContainerStyle={undefined}
            />
          </View>
        )}
        <Row icon={Plus} label={t("lists.new")} onPress={create} />
      </Rows>
    </Sheet>
  );
}

import { readLists } from "@packages/core/rows/list/listRows";
import { listLabel } from "@packages/i18n/listLabel";
import ListIcon from "lucide-react-native/icons/list";
import { View } from "react-native";

import { useIsShared } from "../../hooks/useIsShared";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Row } from "../common/Row";
import { Text } from "../common/Text";
import { ListDot } from "./ListDot";
import { type ListChoice, ListPickerSheet } from "./ListPickerSheet";

/** Shows which list a task or a draft is in, and changes it. */
export function ListRow({
  listId,
  onChange,
  readOnly,
  isAsLastTime,
}: Required<ListChoice> & { readOnly?: boolean; isAsLastTime?: boolean }) {
  const { t } = useTranslator();
  const isShared = useIsShared();
  const list = useLiveQuery(readLists)?.find((each) => each.id === listId);
  const pick = () => openSheet(<ListPickerSheet listId={listId} onChange={onChange} />);
  return (
    <Row
      icon={ListIcon}
      label={t("task.list")}
      detail={isShared(listId) ? t("share.sharedList") : undefined}
      onPress={readOnly ? undefined : pick}
      value={
        list && (
          <View className="max-w-full flex-row items-center gap-1.5">
            <ListDot colorHex={list.colorHex} />
            <Text tone="muted" numberOfLines={1} className="shrink">
              {isAsLastTime
                ? t("page.asLastTime", { list: listLabel(list, t) })
                : listLabel(list, t)}
            </Text>
          </View>
        )
      }
    />
  );
}

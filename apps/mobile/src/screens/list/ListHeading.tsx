import type { List } from "@packages/core/rows/list/listTables";
import { listLabel } from "@packages/i18n/listLabel";
import { View } from "react-native";

import { Text } from "../../components/common/Text";
import { ListBadge } from "../../components/list/ListBadge";
import { ShareStatus } from "../../components/share/ShareStatus";
import { useTranslator } from "../../hooks/useTranslator";

const LONG_NAME = 14;

export function ListHeading({ list }: { list: List }) {
  const { t } = useTranslator();
  const name = listLabel(list, t);
  return (
    <View className="flex-row items-center gap-3 px-1">
      <ListBadge list={list} />
      <View className="flex-1">
        <Text
          role="heading"
          size={name.length > LONG_NAME ? "heading" : "title"}
          weight="bold"
          numberOfLines={3}
        >
          {name}
        </Text>
        <ShareStatus listId={list.id} />
      </View>
    </View>
  );
}

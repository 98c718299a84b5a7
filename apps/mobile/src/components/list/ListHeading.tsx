import { listLabel } from "@packages/core/list/listLabel";
import type { List } from "@packages/core/list/listTables";
import { View } from "react-native";

import { useWording } from "../../hooks/useWording";
import { Text } from "../common/Text";
import { ShareStatus } from "../share/ShareStatus";
import { ListBadge } from "./ListBadge";

export function ListHeading({ list }: { list: List }) {
  const { t } = useWording();
  return (
    <View className="flex-row items-center gap-3 px-1">
      <ListBadge list={list} />
      <View className="flex-1">
        <Text
          role="heading"
          size="title"
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {listLabel(list, t)}
        </Text>
        <ShareStatus listId={list.id} />
      </View>
    </View>
  );
}

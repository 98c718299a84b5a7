import type { List } from "@packages/core/rows/list/listTables";
import type { TemplateItem } from "@packages/domain/template/templateSchema";
import { listLabel } from "@packages/i18n/listLabel";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { Card } from "../../components/common/Card";
import { Icon } from "../../components/common/Icon";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { ListDot } from "../../components/list/ListDot";
import { useTranslator } from "../../hooks/useTranslator";

type Props = { item: TemplateItem & { list: List }; onPress(): void };

export function ItemCard({ item: { title, list, offsetDays, time }, onPress }: Props) {
  const { t, formats } = useTranslator();
  const day = offsetDays === null ? t("due.none") : t("template.after", { count: offsetDays });
  return (
    <Card className="mb-2">
      <Tap onPress={onPress} className="flex-row items-center gap-2 py-3 pr-3 pl-4">
        <View className="flex-1">
          <Text weight="medium" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <ListDot colorHex={list.colorHex} />
            <Text size="detail" tone="muted" className="shrink">
              {listLabel(list, t)} · {day}
              {time && `, ${formats.time(time)}`}
            </Text>
          </View>
        </View>
        <Icon as={ChevronRight} tone="muted" />
      </Tap>
    </Card>
  );
}

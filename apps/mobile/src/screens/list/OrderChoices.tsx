import type { ListDetail } from "@packages/core/queries/list/listQueries";
import { TASK_ORDERS } from "@packages/domain/list/builtIns";
import type { TaskOrder } from "@packages/domain/list/listSchema";
import { View } from "react-native";

import { Chip, Chips } from "../../components/common/Chip";
import { SectionLabel } from "../../components/common/SectionLabel";
import { useTranslator } from "../../hooks/useTranslator";

export function OrderChoices({
  list,
  onChange,
}: {
  list: ListDetail;
  onChange(order: TaskOrder): void;
}) {
  const { t } = useTranslator();
  return (
    <View className="flex-row flex-wrap items-center justify-between pt-1 pb-2">
      <SectionLabel label={t("today.toDo", { count: list.openCount })} />
      <Chips role="radiogroup" aria-label={t("lists.order")} className="max-w-full">
        {TASK_ORDERS.map((order) => (
          <Chip
            key={order}
            label={t(`lists.orders.${order}`)}
            isChosen={order === list.taskOrder}
            onPress={() => onChange(order)}
          />
        ))}
      </Chips>
    </View>
  );
}

import { listLabel } from "@packages/core/list/listLabel";
import type { Moment } from "@packages/domain/time/timeZone";
import Camera from "lucide-react-native/icons/camera";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { useWording } from "../../hooks/useWording";
import { openScreen } from "../../navigation/routes";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Icon } from "../common/Icon";
import { SectionLabel } from "../common/SectionLabel";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { ListDot } from "../list/ListDot";
import { TaskRow } from "../task/TaskRow";
import { OverdueHeading } from "./OverdueHeading";
import type { TodayItem } from "./todayItems";

export function TodayEntry({ item, now }: { item: TodayItem; now: Moment }) {
  const { t } = useWording();
  switch (item.kind) {
    case "task":
      return <TaskRow task={item.task} now={now} isUnderItsDay={item.isUnderItsDay} />;
    case "day":
      return item.day === "overdue" ? (
        <OverdueHeading />
      ) : (
        <SectionLabel label={t(`common.${item.day}`)} />
      );
    case "list":
      return (
        <SectionLabel
          label={listLabel(item.list, t)}
          leading={<ListDot colorHex={item.list.colorHex} />}
        />
      );
    case "more":
      return (
        <Tap
          onPress={() => openScreen("ListDetail", { listId: item.list.id })}
          className="flex-row items-center gap-1 px-1"
        >
          <Text size="detail" weight="semibold" tone="accent" className="shrink">
            {t("today.more", { count: item.count, list: listLabel(item.list, t) })}
          </Text>
          <Icon as={ChevronRight} tone="accent" size={16} />
        </Tap>
      );
    case "nothingDue":
      return (
        <View className={item.isAlone ? "pt-20" : ""}>
          <EmptyState title={t("today.emptyTitle")} body={t("today.emptyBody")}>
            <Button
              variant="amber"
              icon={Camera}
              label={t("capture.open")}
              onPress={() => openScreen("Capture")}
            />
          </EmptyState>
        </View>
      );
  }
}

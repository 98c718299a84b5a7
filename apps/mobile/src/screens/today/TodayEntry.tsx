import type { Moment } from "@packages/domain/time/timeZone";
import { listLabel } from "@packages/i18n/listLabel";
import Camera from "lucide-react-native/icons/camera";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { Icon } from "../../components/common/Icon";
import { SectionLabel } from "../../components/common/SectionLabel";
import { TextButton } from "../../components/common/TextButton";
import { ListDot } from "../../components/list/ListDot";
import { TaskRow } from "../../components/task/TaskRow";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { OverdueHeading } from "./OverdueHeading";
import type { TodayItem } from "./todayItems";

export function TodayEntry({ item, now }: { item: TodayItem; now: Moment }) {
  const { t } = useTranslator();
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
        <TextButton
          label={t("today.more", { count: item.count, list: listLabel(item.list, t) })}
          onPress={() => openScreen("ListDetail", { listId: item.list.id })}
          className="px-1"
        >
          <Icon as={ChevronRight} tone="accent" size={16} />
        </TextButton>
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

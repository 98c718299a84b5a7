import { memo } from "react";

import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import ListChecks from "lucide-react-native/icons/list-checks";
import Sun from "lucide-react-native/icons/sun";
import { View } from "react-native";

import { Icon } from "../components/common/Icon";
import { Tap } from "../components/common/Tap";
import { Text } from "../components/common/Text";
import { useIsTyping } from "../hooks/useIsTyping";
import { useTranslator } from "../hooks/useTranslator";
import { type TabRoutes, openScreen } from "../navigation/routes";
import { useCalendarDay } from "../state/calendarDay";
import { useSelection } from "../state/selection";

const ICONS = { Today: Sun, Lists: ListChecks, Calendar: CalendarDays, Review: Images };

type TabProps = Pick<BottomTabBarProps, "navigation"> & {
  name: keyof TabRoutes;
  isCurrent: boolean;
};

// Memoised, because the navigator draws its bar twice for each change of tab.
const TabButton = memo(function TabButton({ name, isCurrent, navigation }: TabProps) {
  const { t } = useTranslator();
  const tone = isCurrent ? "accent" : "muted";
  return (
    <Tap
      role="tab"
      aria-selected={isCurrent}
      onPress={() => navigation.navigate(name)}
      className="flex-1 items-center gap-0.5 pt-2 pb-2.5"
    >
      <View
        className={`h-8 w-14 items-center justify-center overflow-hidden rounded-full ${isCurrent ? "bg-wash" : ""}`}
      >
        <Icon as={ICONS[name]} tone={tone} size={22} />
      </View>
      <Text
        size="caption"
        weight={isCurrent ? "semibold" : "medium"}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Tap>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslator();
  const isTyping = useIsTyping();
  const isSelecting = useSelection(({ screenId }) => screenId !== null && navigation.isFocused());
  const current = state.routes[state.index]?.name;
  const openCamera = () =>
    openScreen("Capture", current === "Calendar" ? useCalendarDay.getState() : undefined);

  const tab = (name: keyof TabRoutes) => (
    <TabButton name={name} isCurrent={current === name} navigation={navigation} />
  );

  if (isTyping || isSelecting) return null;
  return (
    <View
      className="items-center border-line border-t bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row px-1">
        {tab("Today")}
        {tab("Lists")}
        <View className="w-16" />
        {tab("Calendar")}
        {tab("Review")}
      </View>
      <Tap
        aria-label={t("capture.open")}
        onPress={openCamera}
        className="absolute -top-3 h-15 w-15 items-center justify-center rounded-full bg-amber shadow-raised"
      >
        <Icon as={Camera} tone="on-amber" size={26} />
      </Tap>
    </View>
  );
}

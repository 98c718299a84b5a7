import { type ReactNode, use } from "react";

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsTyping } from "../../hooks/useIsTyping";

/** The page: clear of the notch and the home bar, and no wider than is good to read. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isTyping = useIsTyping();
  return (
    <View
      className="flex-1 items-center bg-page"
      style={{
        paddingTop: top,
        paddingBottom: isAboveTabBar || isTyping ? 0 : bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View className="w-full max-w-content flex-1">{children}</View>
    </View>
  );
}

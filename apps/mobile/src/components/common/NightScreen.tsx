import type { ReactNode } from "react";

import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslator } from "../../hooks/useTranslator";
import { Theme } from "../../theme/Theme";
import { IconButton } from "./IconButton";

/** A black page with a close button, for the camera and for photos. */
export function NightScreen({ actions, children }: { actions?: ReactNode; children: ReactNode }) {
  const { t } = useTranslator();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <Theme scheme="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <View className="flex-1 bg-night" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center justify-between p-2">
          <IconButton icon={X} label={t("common.close")} onPress={() => navigation.goBack()} />
          <View className="flex-row items-center">{actions}</View>
        </View>
        {children}
      </View>
    </Theme>
  );
}
